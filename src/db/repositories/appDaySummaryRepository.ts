import type { AppDaySummary } from '../../domain/calendar/daySummary';
import type { TimeRange } from '../../domain/calendar/duration';
import type { LocalDate } from '../../domain/calendar/localDate';
import type { SqlConnection } from '../../services/Database';
import { selectEntities } from '../table';
import { TABLES } from '../tables';
import { buildSessionOverlap, buildSessionOverlapMs } from './sessionOverlap';

type AppTotal = Omit<AppDaySummary, 'date'>;

/** Replaces the per-app totals of `date` with those of the sessions in `range`. */
export async function rebuildAppDaySummaries(
  sql: SqlConnection,
  date: LocalDate,
  range: TimeRange,
): Promise<void> {
  await sql.execute('DELETE FROM app_day_summaries WHERE date = ?', [date]);
  await sql.execute(
    `INSERT INTO app_day_summaries (date, packageId, durationMs)
     SELECT ?3, packageId, sum(${buildSessionOverlapMs('?1', '?2')}) FROM sessions
     WHERE ${buildSessionOverlap('?1', '?2')} GROUP BY packageId`,
    [range.startMs, range.endMs, date],
  );
}

/** Returns each app's total from `firstDate` through `lastDate`, most used first. */
export function listAppTotals(
  sql: SqlConnection,
  firstDate: LocalDate,
  lastDate: LocalDate,
): Promise<AppTotal[]> {
  return sql.selectRows<AppTotal>(
    `SELECT packageId, sum(durationMs) AS durationMs FROM app_day_summaries
     WHERE date BETWEEN ? AND ? GROUP BY packageId ORDER BY 2 DESC, packageId`,
    [firstDate, lastDate],
  );
}

/** Returns the rows of `packageIds` from `firstDate` through `lastDate`. */
export function listAppDaySummaries(
  sql: SqlConnection,
  packageIds: readonly string[],
  firstDate: LocalDate,
  lastDate: LocalDate,
): Promise<AppDaySummary[]> {
  return selectEntities(
    sql,
    TABLES.appDaySummaries,
    'WHERE date BETWEEN ? AND ? AND packageId IN (SELECT value FROM json_each(?))',
    [firstDate, lastDate, JSON.stringify(packageIds)],
  );
}
