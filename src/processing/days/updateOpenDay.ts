import { rebuildAppDaySummaries } from '../../db/repositories/appDaySummaryRepository';
import { deleteOpenDay, saveDaySummary } from '../../db/repositories/daySummaryRepository';
import {
  deleteHourSummaries,
  saveHourSummaries,
  sumHourSummaries,
} from '../../db/repositories/hourSummaryRepository';
import type { TrackedState } from '../../domain/appState';
import { getDayEndMs, getHourStartMs, listHourRanges } from '../../domain/calendar/dayRanges';
import type { DaySummary } from '../../domain/calendar/daySummary';
import { roundToMinutes } from '../../domain/calendar/duration';
import type { TimeZone } from '../../domain/calendar/localDate';
import type { SqlConnection } from '../../services/Database';

/**
 * Stores the totals of the open day, whose records have changed from `changedFromMs` on. Returns
 * null, and stores nothing, when the day has no sample.
 */
export async function updateOpenDay(
  sql: SqlConnection,
  timeZone: TimeZone,
  { tracking, goals }: TrackedState,
  changedFromMs: number,
): Promise<DaySummary | null> {
  const { openDay } = tracking;
  const { date, startMs } = openDay;
  const endMs = getDayEndMs(openDay, timeZone);
  const dataEndMs = Math.min(endMs, tracking.lastProcessedAtMs);

  const hoursStartMs = getHourStartMs(openDay, changedFromMs);
  const hourRanges = listHourRanges({ startMs: hoursStartMs, endMs: dataEndMs }, timeZone);
  // Only an interruption or the day's close can shorten the day, and both recompute all of it.
  if (changedFromMs <= startMs) await deleteHourSummaries(sql, date);
  await saveHourSummaries(sql, date, hourRanges);
  const totals = await sumHourSummaries(sql, openDay);
  if (!totals) {
    await deleteOpenDay(sql, date);
    return null;
  }

  const day: DaySummary = {
    date,
    startMs,
    endMs,
    sampleCount: totals.sampleCount,
    startIndex: totals.startIndex,
    minIndex: totals.minIndex,
    avgIndex: totals.indexSum / totals.sampleCount,
    screenMin: roundToMinutes(totals.screenMs),
    managedMin: roundToMinutes(totals.managedMs),
    unlocks: totals.unlocks,
    checks: totals.checks,
    goalFloor: goals.floor,
    goalManagedMin: goals.managedMin,
    goalUnlocks: goals.unlocks,
    status: 'open',
    closed: false,
  };
  await saveDaySummary(sql, day);
  await rebuildAppDaySummaries(sql, date, { startMs, endMs: dataEndMs });
  return day;
}
