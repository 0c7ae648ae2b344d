import { DAY_MS, MINUTE_MS } from '../calendar/duration';

export const SPARKLINE_STEP_MS = 5 * MINUTE_MS;
export const SPARKLINE_POINT_COUNT = DAY_MS / SPARKLINE_STEP_MS;

/** The index at each step of 24 hours, oldest first; null where there is no sample. */
export type Sparkline = (number | null)[];
