import { MINUTE_MS } from '../calendar/duration';
import { MAX_BALANCE_INDEX } from './balanceIndex';
import { RATES, UNITS_PER_POINT } from './rates';

/** How far the target lies above an index that is already at or above the floor. */
const TARGET_STEP = 10;

export interface Recovery {
  /** Minutes of screen-off that reach `targetIndex`. */
  minutes: number;
  targetIndex: number;
}

/** `restedMs` is the length of the running screen-off span, or 0. Returns null at 99. */
export function estimateRecovery(
  balanceIndex: number,
  floor: number,
  restedMs: number,
): Recovery | null {
  if (balanceIndex === MAX_BALANCE_INDEX) return null;
  const targetIndex =
    balanceIndex < floor ? floor : Math.min(MAX_BALANCE_INDEX, balanceIndex + TARGET_STEP);

  const { initial, sustained, thresholdMs } = RATES.rest;
  const missingUnits = (targetIndex - balanceIndex) * UNITS_PER_POINT;
  const initialMs = Math.min(Math.max(0, thresholdMs - restedMs), missingUnits / initial);
  const sustainedMs = (missingUnits - initialMs * initial) / sustained;
  return { minutes: Math.ceil((initialMs + sustainedMs) / MINUTE_MS), targetIndex };
}
