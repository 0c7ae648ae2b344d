import type { LocalDate } from '../../domain/calendar/localDate';
import type { ReportSummary, WeeklyReport } from '../../domain/reports/weeklyReport';
import type { SqlConnection } from '../../services/Database';
import { saveEntities, selectEntities } from '../table';
import { TABLES } from '../tables';

export function saveWeeklyReport(sql: SqlConnection, report: WeeklyReport): Promise<void> {
  return saveEntities(sql, TABLES.weeklyReports, [report]);
}

/** Returns at most `limit` reports, newest first. */
export function listNewestReports(sql: SqlConnection, limit: number): Promise<ReportSummary[]> {
  return sql.selectRows(
    `SELECT weekStart, dayCount, avgIndex, daysMet, prevAvgIndex FROM weekly_reports
     ORDER BY weekStart DESC LIMIT ?`,
    [limit],
  );
}

export async function findWeeklyReport(
  sql: SqlConnection,
  weekStart: LocalDate,
): Promise<WeeklyReport | null> {
  const [report] = await selectEntities(sql, TABLES.weeklyReports, 'WHERE weekStart = ?', [
    weekStart,
  ]);
  return report ?? null;
}
