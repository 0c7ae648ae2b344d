import type { DaySummary } from '../../domain/calendar/daySummary';
import type { LocalDate } from '../../domain/calendar/localDate';
import type { SqlConnection } from '../../services/Database';
import { saveEntities, selectEntities } from '../table';
import { TABLES } from '../tables';

export function saveDaySummary(sql: SqlConnection, day: DaySummary): Promise<void> {
  return saveEntities(sql, TABLES.daySummaries, [day]);
}

/** Returns the summaries from `firstDate` through `lastDate`, oldest first. */
export function listDaySummaries(
  sql: SqlConnection,
  firstDate: LocalDate,
  lastDate: LocalDate,
): Promise<DaySummary[]> {
  return selectEntities(sql, TABLES.daySummaries, 'WHERE date BETWEEN ? AND ? ORDER BY date', [
    firstDate,
    lastDate,
  ]);
}

/** Returns the closed days from `firstDate` on, oldest first. */
export function listClosedDays(sql: SqlConnection, firstDate: LocalDate): Promise<DaySummary[]> {
  return selectEntities(sql, TABLES.daySummaries, 'WHERE date >= ? AND closed ORDER BY date', [
    firstDate,
  ]);
}

/** Returns the newest `dayCount` summaries through `lastDate`, newest first. */
export function listLatestDays(
  sql: SqlConnection,
  lastDate: LocalDate,
  dayCount: number,
): Promise<DaySummary[]> {
  return selectEntities(sql, TABLES.daySummaries, 'WHERE date <= ? ORDER BY date DESC LIMIT ?', [
    lastDate,
    dayCount,
  ]);
}

/** Deletes the day, hour and per-app totals of the open day `date`. */
export async function deleteOpenDay(sql: SqlConnection, date: LocalDate): Promise<void> {
  for (const table of [TABLES.daySummaries, TABLES.hourSummaries, TABLES.appDaySummaries]) {
    await sql.execute(`DELETE FROM ${table.name} WHERE date = ?`, [date]);
  }
}
