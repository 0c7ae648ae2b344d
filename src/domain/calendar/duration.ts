export const MINUTES_PER_HOUR = 60;
export const HOURS_PER_DAY = 24;
export const MINUTES_PER_DAY = HOURS_PER_DAY * MINUTES_PER_HOUR;
export const DAYS_PER_WEEK = 7;

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = MINUTES_PER_HOUR * MINUTE_MS;
export const DAY_MS = HOURS_PER_DAY * HOUR_MS;

/** The half-open range `[startMs, endMs)` of epoch milliseconds. */
export interface TimeRange {
  startMs: number;
  endMs: number;
}

export function floorToMinute(instantMs: number): number {
  return Math.floor(instantMs / MINUTE_MS) * MINUTE_MS;
}

export function roundToMinutes(durationMs: number): number {
  return Math.round(durationMs / MINUTE_MS);
}

export function measureOverlapMs(range: TimeRange, startMs: number, endMs: number): number {
  return Math.max(0, Math.min(range.endMs, endMs) - Math.max(range.startMs, startMs));
}
