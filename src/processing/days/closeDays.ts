import { listClosedDays, saveDaySummary } from '../../db/repositories/daySummaryRepository';
import type { TrackedState } from '../../domain/appState';
import { getDayEndMs } from '../../domain/calendar/dayRanges';
import {
  addDays,
  getDateStartMs,
  getWeekStart,
  toLocalDate,
  type TimeZone,
} from '../../domain/calendar/localDate';
import { rateDay } from '../../domain/streak/rateDay';
import type { OpenDay } from '../../domain/usage/tracking';
import type { SqlConnection } from '../../services/Database';
import { generateWeeklyReport } from './generateWeeklyReport';
import { pruneHistory } from './pruneHistory';
import { updateOpenDay } from './updateOpenDay';

/** Returns the day that holds `instantMs`: its local date, or the next date that is not closed. */
export async function findDayAt(
  sql: SqlConnection,
  timeZone: TimeZone,
  instantMs: number,
): Promise<OpenDay> {
  let date = toLocalDate(instantMs, timeZone);
  const closedDays = await listClosedDays(sql, addDays(date, -1));
  const endTimesMs = new Map(closedDays.map((day) => [day.date, day.endMs]));
  while (endTimesMs.has(date)) date = addDays(date, 1);

  const previousEndMs = endTimesMs.get(addDays(date, -1)) ?? getDateStartMs(date, timeZone);
  return { date, startMs: Math.min(instantMs, previousEndMs) };
}

async function closeOpenDay(
  sql: SqlConnection,
  timeZone: TimeZone,
  state: TrackedState,
): Promise<TrackedState> {
  const day = await updateOpenDay(sql, timeZone, state, state.tracking.openDay.startMs);
  if (!day) return state;
  const { status, streak } = rateDay(day, state.streak, state.settings.onboardedAtMs);
  await saveDaySummary(sql, { ...day, status, closed: true });
  await pruneHistory(sql, timeZone, day.endMs);
  return { ...state, streak };
}

/** Closes, in order, each day that has ended by `untilMs`, and reports each finished week. */
export async function closeElapsedDays(
  sql: SqlConnection,
  timeZone: TimeZone,
  initialState: TrackedState,
  untilMs: number,
): Promise<TrackedState> {
  let state = initialState;
  let endMs = getDayEndMs(state.tracking.openDay, timeZone);
  while (endMs <= untilMs) {
    const weekStart = getWeekStart(state.tracking.openDay.date);
    state = await closeOpenDay(sql, timeZone, state);

    // The days between the last run and `untilMs` lie in a gap and have no summary.
    const isGapNext = endMs > state.tracking.lastProcessedAtMs;
    const { date, startMs } = await findDayAt(sql, timeZone, isGapNext ? untilMs : endMs);
    const openDay = { date, startMs: isGapNext ? Math.max(startMs, endMs) : endMs };
    if (getWeekStart(date) !== weekStart) {
      await generateWeeklyReport(sql, timeZone, weekStart, state.settings.onboardedAtMs);
    }

    state = { ...state, tracking: { ...state.tracking, openDay } };
    endMs = getDayEndMs(openDay, timeZone);
  }
  return state;
}
