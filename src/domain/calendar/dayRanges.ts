import type { OpenDay } from '../usage/tracking';
import { HOUR_MS, type TimeRange } from './duration';
import { getDateEndMs, toLocalMoment, type TimeZone } from './localDate';

export interface HourRange extends TimeRange {
  /** The local hour, 0–23. */
  hour: number;
}

/** Returns the midnight that ends `day` in the current time zone. */
export function getDayEndMs(day: OpenDay, timeZone: TimeZone): number {
  return Math.max(day.startMs, getDateEndMs(day.date, timeZone));
}

/** Returns the start of the elapsed hour of `day` that holds `instantMs`. */
export function getHourStartMs(day: OpenDay, instantMs: number): number {
  return day.startMs + Math.max(0, Math.floor((instantMs - day.startMs) / HOUR_MS)) * HOUR_MS;
}

/** Splits `range` into hours from its start. The last hour can be shorter. */
export function listHourRanges(range: TimeRange, timeZone: TimeZone): HourRange[] {
  const hourRanges: HourRange[] = [];
  for (let startMs = range.startMs; startMs < range.endMs; startMs += HOUR_MS) {
    const endMs = Math.min(startMs + HOUR_MS, range.endMs);
    hourRanges.push({ startMs, endMs, hour: toLocalMoment(startMs, timeZone).hour() });
  }
  return hourRanges;
}
