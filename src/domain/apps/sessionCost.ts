import { computeSpanUnits, UNITS_PER_POINT } from '../balance/rates';
import { MINUTE_MS } from '../calendar/duration';
import type { Grade } from './appGrade';

/** Returns the whole index points that one unbroken session of `minutes` costs. */
export function estimateSessionCost(grade: Grade, minutes: number): number {
  const endMs = minutes * MINUTE_MS;
  const units = computeSpanUnits({ startMs: 0, endMs, activity: grade, packageId: null }, 0, endMs);
  return Math.round(Math.abs(units) / UNITS_PER_POINT);
}
