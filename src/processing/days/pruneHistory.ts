import { listGaps } from '../../db/repositories/gapRepository';
import { deleteHistoryBefore } from '../../db/repositories/historyRepository';
import { DAY_MS } from '../../domain/calendar/duration';
import { toLocalDate, type TimeZone } from '../../domain/calendar/localDate';
import type { SqlConnection } from '../../services/Database';

const RETENTION_MS = 35 * DAY_MS;

/**
 * Keeps the detailed history of the 35 days before `closedDayEndMs`. Time that a clock change
 * skipped does not count, so a wrong clock erases nothing.
 */
export async function pruneHistory(
  sql: SqlConnection,
  timeZone: TimeZone,
  closedDayEndMs: number,
): Promise<void> {
  const retained = { startMs: closedDayEndMs - RETENTION_MS, endMs: closedDayEndMs };
  const skippedMs = (await listGaps(sql, retained))
    .filter((gap) => gap.cause === 'clockChange')
    .reduce((sum, gap) => sum + gap.endMs - gap.startMs, 0);
  const cutoffMs = retained.startMs - skippedMs;
  await deleteHistoryBefore(sql, cutoffMs, toLocalDate(cutoffMs, timeZone));
}
