import type { WeeklyReport } from '../../domain/reports/weeklyReport';
import type { SqlConnection } from '../../services/Database';
import { saveEntities } from '../table';
import { TABLES } from '../tables';

export function saveWeeklyReport(sql: SqlConnection, report: WeeklyReport): Promise<void> {
  return saveEntities(sql, TABLES.weeklyReports, [report]);
}
