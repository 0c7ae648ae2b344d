import { DAY_MS, MINUTE_MS } from '../calendar/duration';
import { isScreenEvent, type AndroidEvent } from './androidEvent';
import type { Tracking, Uptime } from './tracking';
import type { GapCause } from './usageRecords';

/** A larger difference between wall-clock time and uptime is a clock change. */
const CLOCK_DRIFT_LIMIT_MS = 2 * MINUTE_MS;

/** How far before a gap's end events are read, to learn what is on the screen there. */
const PRIMING_LOOKBACK_MS = DAY_MS;

/** A break in the timeline, after which recording starts again at `resumeMs`. */
export interface Interruption {
  cause: GapCause | 'clockSetBack';
  resumeMs: number;
}

export interface RunConditions {
  nowMs: number;
  uptime: Uptime;
  hasAccess: boolean;
}

/** Returns how far the wall clock was set forward since the last run, or 0. */
function measureForwardJumpMs(tracking: Tracking, { nowMs, uptime }: RunConditions): number {
  if (tracking.uptime?.bootCount !== uptime.bootCount) return 0;
  const elapsedMs = uptime.elapsedMs - tracking.uptime.elapsedMs;
  const jumpMs = nowMs - tracking.lastProcessedAtMs - elapsedMs;
  return elapsedMs >= 0 && jumpMs > CLOCK_DRIFT_LIMIT_MS ? jumpMs : 0;
}

/** Returns the interruption that is known before any event is read. */
export function findInterruption(tracking: Tracking, run: RunConditions): Interruption | null {
  if (run.nowMs < tracking.lastProcessedAtMs) return { cause: 'clockSetBack', resumeMs: run.nowMs };
  if (!run.hasAccess || tracking.pausedSinceMs !== null) {
    return { cause: 'accessRevoked', resumeMs: run.nowMs };
  }
  // Android moves its log with the clock, so the unread events now follow the jump.
  const jumpMs = measureForwardJumpMs(tracking, run);
  return jumpMs > 0
    ? { cause: 'clockChange', resumeMs: tracking.lastProcessedAtMs + jumpMs }
    : null;
}

export function getPrimingStartMs(resumeMs: number): number {
  return Math.max(0, resumeMs - PRIMING_LOOKBACK_MS);
}

/** After a day without a run, returns the known event that Android's log must still hold. */
function getExpiryProbeMs(tracking: Tracking, nowMs: number): number | null {
  const isStale = nowMs - tracking.lastProcessedAtMs > DAY_MS;
  return isStale ? (tracking.parser?.lastScreenEventMs ?? null) : null;
}

/** Returns the instant from which an uninterrupted run reads events. */
export function getQueryStartMs(tracking: Tracking, nowMs: number): number {
  if (!tracking.parser) return getPrimingStartMs(tracking.checkpointMs);
  return getExpiryProbeMs(tracking, nowMs) ?? tracking.checkpointMs;
}

/** `events` are the result of the query from `getQueryStartMs`. */
export function findExpiredHistory(
  tracking: Tracking,
  events: readonly AndroidEvent[],
  nowMs: number,
): Interruption | null {
  if (getExpiryProbeMs(tracking, nowMs) === null) return null;
  if ((events[0]?.timestampMs ?? Infinity) <= tracking.lastProcessedAtMs) return null;
  return { cause: 'historyExpired', resumeMs: events.find(isScreenEvent)?.timestampMs ?? nowMs };
}
