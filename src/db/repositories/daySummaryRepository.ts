import type { DaySummary } from '../../domain/calendar/daySummary';
import { getWeekEnd, type LocalDate } from '../../domain/calendar/localDate';
import type { TodayTotals } from '../../domain/status';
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

/** Returns the date of the oldest summary; null when there is none. */
export async function findFirstDate(sql: SqlConnection): Promise<LocalDate | null> {
  const [row] = await sql.selectRows<{ date: LocalDate }>(
    'SELECT date FROM day_summaries ORDER BY date LIMIT 1',
  );
  return row?.date ?? null;
}

/** Returns the closed days from `firstDate` on, oldest first. */
export function listClosedDays(sql: SqlConnection, firstDate: LocalDate): Promise<DaySummary[]> {
  return selectEntities(sql, TABLES.daySummaries, 'WHERE date >= ? AND closed ORDER BY date', [
    firstDate,
  ]);
}

interface TodayProgress {
  /** Null before the day's first completed minute. */
  totals: TodayTotals | null;
  /** The minutes with data in the newest 30 summaries. */
  recentSampleCount: number;
}

/** One statement, because the service reads this every minute. */
export async function loadTodayProgress(
  sql: SqlConnection,
  date: LocalDate,
): Promise<TodayProgress> {
  const [row] = await sql.selectRows<{ totals: string | null; recentSampleCount: number | null }>(
    `SELECT sum(sampleCount) AS recentSampleCount,
       (SELECT json_object('date', date, 'startIndex', startIndex, 'minIndex', minIndex,
          'screenMin', screenMin, 'managedMin', managedMin, 'unlocks', unlocks, 'checks', checks)
        FROM day_summaries WHERE date = ?) AS totals
     FROM (SELECT sampleCount FROM day_summaries ORDER BY date DESC LIMIT 30)`,
    [date],
  );
  return {
    totals: JSON.parse(row?.totals ?? 'null'),
    recentSampleCount: row?.recentSampleCount ?? 0,
  };
}

/** Deletes the day, hour and per-app totals of the open day `date`. */
export async function deleteOpenDay(sql: SqlConnection, date: LocalDate): Promise<void> {
  for (const table of [TABLES.daySummaries, TABLES.hourSummaries, TABLES.appDaySummaries]) {
    await sql.execute(`DELETE FROM ${table.name} WHERE date = ?`, [date]);
  }
}

export function listWeekDays(sql: SqlConnection, weekStart: LocalDate): Promise<DaySummary[]> {
  return listDaySummaries(sql, weekStart, getWeekEnd(weekStart));
}
