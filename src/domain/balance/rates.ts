import type { Grade } from '../apps/appGrade';
import { measureOverlapMs, MINUTE_MS, type TimeRange } from '../calendar/duration';
import type { Session, UsageEvent } from '../usage/usageRecords';

/**
 * The simulation counts in integer units of (hundredths of a point per minute) × milliseconds, so
 * that its result does not depend on the order of additions.
 */
export const UNITS_PER_POINT = 100 * MINUTE_MS;

/** Rates in hundredths of a point per minute, before and after `thresholdMs` of one span. */
interface Rate {
  initial: number;
  sustained: number;
  thresholdMs: number;
}

const LONG_SESSION_MS = 20 * MINUTE_MS;

export const RATES: Record<Grade | 'rest', Rate> = {
  managed: { initial: -25, sustained: -40, thresholdMs: LONG_SESSION_MS },
  neutral: { initial: -10, sustained: -16, thresholdMs: LONG_SESSION_MS },
  essential: { initial: 0, sustained: 0, thresholdMs: LONG_SESSION_MS },
  rest: { initial: 20, sustained: 35, thresholdMs: 30 * MINUTE_MS },
};

/** A session or a screen-off span. */
export interface ActivitySpan extends TimeRange {
  activity: Grade | 'rest';
  /** Null for rest. */
  packageId: string | null;
}

/** Returns `sessions` and the screen-off spans among `events`, in time order. */
export function listActivitySpans(
  sessions: readonly Session[],
  events: readonly UsageEvent[],
): ActivitySpan[] {
  const useSpans = sessions.map(({ startMs, endMs, grade, packageId }): ActivitySpan => ({
    startMs,
    endMs,
    activity: grade,
    packageId,
  }));
  const restSpans = events
    .filter((event) => event.kind === 'screenOff')
    .map(({ startMs, endMs }): ActivitySpan => ({
      startMs,
      endMs,
      activity: 'rest',
      packageId: null,
    }));
  return [...useSpans, ...restSpans].sort((first, second) => first.startMs - second.startMs);
}

/** Returns the unclamped change, in units, that `span` causes within `[fromMs, toMs)`. */
export function computeSpanUnits(span: ActivitySpan, fromMs: number, toMs: number): number {
  const rate = RATES[span.activity];
  const thresholdAtMs = span.startMs + rate.thresholdMs;
  const initialMs = measureOverlapMs(span, fromMs, Math.min(toMs, thresholdAtMs));
  const sustainedMs = measureOverlapMs(span, Math.max(fromMs, thresholdAtMs), toMs);
  return rate.initial * initialMs + rate.sustained * sustainedMs;
}
