import { floorToMinute, type TimeRange } from '../../domain/calendar/duration';
import type { LocalDate } from '../../domain/calendar/localDate';
import type { SqlConnection } from '../../services/Database';
import { TABLES } from '../tables';

const RANGE_TABLES = [TABLES.usageEvents, TABLES.sessions, TABLES.gaps];

/** Deletes the detailed history that ended before `cutoffMs`, which lies on `cutoffDate`. */
export async function deleteHistoryBefore(
  sql: SqlConnection,
  cutoffMs: number,
  cutoffDate: LocalDate,
): Promise<void> {
  for (const table of RANGE_TABLES) {
    await sql.execute(`DELETE FROM ${table.name} WHERE endMs < ?`, [cutoffMs]);
  }
  await sql.execute('DELETE FROM index_samples WHERE minuteMs < ?', [cutoffMs]);
  for (const table of [TABLES.hourSummaries, TABLES.goalNotices]) {
    await sql.execute(`DELETE FROM ${table.name} WHERE date < ?`, [cutoffDate]);
  }
}

/** Deletes the records that start in `range`, and cuts those that reach into it. */
export async function deleteHistoryInRange(sql: SqlConnection, range: TimeRange): Promise<void> {
  const { startMs, endMs } = range;
  for (const table of RANGE_TABLES) {
    await sql.execute(`DELETE FROM ${table.name} WHERE startMs BETWEEN ? AND ?`, [startMs, endMs]);
    await sql.execute(`UPDATE ${table.name} SET endMs = ?1 WHERE startMs < ?1 AND endMs > ?1`, [
      startMs,
    ]);
  }
  await sql.execute('DELETE FROM index_samples WHERE minuteMs >= ? AND minuteMs < ?', [
    floorToMinute(startMs),
    endMs,
  ]);
}
