import { deleteOpenDay } from '../../db/repositories/daySummaryRepository';
import { saveGap } from '../../db/repositories/gapRepository';
import { deleteHistoryInRange } from '../../db/repositories/historyRepository';
import type { TrackedState } from '../../domain/appState';
import type { TimeZone } from '../../domain/calendar/localDate';
import type { Interruption } from '../../domain/usage/interruptions';
import { resumeTrackingAt } from '../../domain/usage/tracking';
import type { SqlConnection } from '../../services/Database';
import { closeElapsedDays, findDayAt } from '../days/closeDays';

/** Replaces the open day with the day that holds `instantMs` under the changed clock. */
async function reopenDayAt(
  sql: SqlConnection,
  timeZone: TimeZone,
  state: TrackedState,
  instantMs: number,
): Promise<TrackedState> {
  await deleteOpenDay(sql, state.tracking.openDay.date);
  const openDay = await findDayAt(sql, timeZone, instantMs);
  return { ...state, tracking: { ...state.tracking, openDay } };
}

/** Drops the open day's data after `nowMs`. Closed days keep theirs. */
async function rewindTimeline(
  sql: SqlConnection,
  timeZone: TimeZone,
  state: TrackedState,
  nowMs: number,
): Promise<TrackedState> {
  const { openDay, lastProcessedAtMs } = state.tracking;
  await deleteHistoryInRange(sql, {
    startMs: Math.max(nowMs, openDay.startMs),
    endMs: lastProcessedAtMs,
  });
  // An onboarding dated in the future would leave every day until then unrated.
  const { onboardedAtMs } = state.settings;
  const settings = {
    ...state.settings,
    onboardedAtMs: onboardedAtMs === null ? null : Math.min(onboardedAtMs, nowMs),
  };
  const rewound = { ...state, settings };
  return nowMs < openDay.startMs ? reopenDayAt(sql, timeZone, rewound, nowMs) : rewound;
}

/** Ends the timeline at the last run, and returns the state that records again from `resumeMs`. */
export async function applyInterruption(
  sql: SqlConnection,
  timeZone: TimeZone,
  state: TrackedState,
  { cause, resumeMs }: Interruption,
): Promise<TrackedState> {
  let nextState: TrackedState;
  if (cause === 'clockSetBack') {
    nextState = await rewindTimeline(sql, timeZone, state, resumeMs);
  } else {
    const startMs = state.tracking.pausedSinceMs ?? state.tracking.lastProcessedAtMs;
    await saveGap(sql, { startMs, endMs: resumeMs, cause });
    nextState = await closeElapsedDays(sql, timeZone, state, resumeMs);
    // A day that opened under a clock set back must not span the closed days that were skipped.
    if (cause === 'clockChange') nextState = await reopenDayAt(sql, timeZone, nextState, resumeMs);
  }
  return { ...nextState, tracking: resumeTrackingAt(nextState.tracking, resumeMs) };
}
