export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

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
