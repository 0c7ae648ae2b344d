import { loadAppState } from '../db/repositories/appStateRepository';
import { loadTodayProgress } from '../db/repositories/daySummaryRepository';
import { findLastSampleValue, listSampleFigures } from '../db/repositories/sampleRepository';
import { findLongestRestMs, loadLabeledSpans } from '../db/repositories/usageRepository';
import type { AppState } from '../domain/appState';
import {
  INITIAL_BALANCE_INDEX,
  MAX_BALANCE_INDEX,
  WINDOW_MINUTES,
} from '../domain/balance/balanceIndex';
import { computeReason, type LastHour, type Reason } from '../domain/balance/reason';
import { estimateRecovery } from '../domain/balance/recovery';
import {
  DAY_MS,
  floorToMinute,
  HOUR_MS,
  MINUTE_MS,
  MINUTES_PER_HOUR,
  roundToMinutes,
} from '../domain/calendar/duration';
import type { Goals } from '../domain/goals/goals';
import type { Reading, Status, TodayTotals } from '../domain/status';
import type { OpenDay, Tracking } from '../domain/usage/tracking';
import type { SqlConnection } from '../services/Database';

async function loadReason(
  sql: SqlConnection,
  openDay: OpenDay,
  balanceIndex: number,
  hour: LastHour,
): Promise<Reason> {
  if (balanceIndex === MAX_BALANCE_INDEX) {
    const restMs = await findLongestRestMs(sql, { startMs: openDay.startMs, endMs: hour.nowMs });
    return { kind: 'fullyRested', longestRestMin: roundToMinutes(restMs) };
  }
  return computeReason(balanceIndex, hour);
}

/** Before the day's first completed minute, the current index is the one it started with. */
function createEmptyTotals({ date }: OpenDay, balanceIndex: number): TodayTotals {
  const counts = { screenMin: 0, managedMin: 0, unlocks: 0, checks: 0 };
  return { date, startIndex: balanceIndex, minIndex: balanceIndex, ...counts };
}

async function loadReading(sql: SqlConnection, tracking: Tracking, goals: Goals): Promise<Reading> {
  const { lastProcessedAtMs: nowMs, openDay } = tracking;
  const endMs = floorToMinute(nowMs);
  const hourStartMs = endMs - HOUR_MS;

  // One minute more than the hour, for the value that the hour started from.
  const samples = await listSampleFigures(sql, { startMs: hourStartMs - MINUTE_MS, endMs });
  const balanceIndex =
    samples.at(-1)?.value ??
    (await findLastSampleValue(sql, { startMs: endMs - DAY_MS, endMs })) ??
    INITIAL_BALANCE_INDEX;
  const hourChange = balanceIndex - (samples[0]?.value ?? balanceIndex);

  const labeledSpans = await loadLabeledSpans(sql, { startMs: hourStartMs, endMs: nowMs });
  const runningSpan = labeledSpans.spans.find((span) => span.endMs === nowMs) ?? null;
  const restedMs = runningSpan?.activity === 'rest' ? nowMs - runningSpan.startMs : 0;
  const { totals, recentSampleCount: dataMinutes } = await loadTodayProgress(sql, openDay.date);

  return {
    balanceIndex,
    hourChange,
    reason: await loadReason(sql, openDay, balanceIndex, {
      nowMs,
      hourChange,
      samples: samples.filter(({ minuteMs }) => minuteMs >= hourStartMs),
      ...labeledSpans,
    }),
    recovery: estimateRecovery(balanceIndex, goals.floor, restedMs),
    buildingHours: dataMinutes < WINDOW_MINUTES ? Math.floor(dataMinutes / MINUTES_PER_HOUR) : null,
    today: totals ?? createEmptyTotals(openDay, balanceIndex),
    runningSpan,
  };
}

export async function loadStatusForState(
  sql: SqlConnection,
  { settings, goals, streak, tracking }: AppState,
): Promise<Status> {
  return {
    settings,
    goals,
    streak,
    lastProcessedAtMs: tracking?.lastProcessedAtMs ?? null,
    pausedSinceMs: tracking?.pausedSinceMs ?? null,
    reading: tracking && (await loadReading(sql, tracking, goals)),
  };
}

export async function loadStatus(sql: SqlConnection): Promise<Status> {
  return loadStatusForState(sql, await loadAppState(sql));
}
