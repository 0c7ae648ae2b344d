import type { DayStatus, DaySummary } from '../calendar/daySummary';
import { HOUR_MS, MINUTE_MS } from '../calendar/duration';
import { getDayLimits, listBrokenGoals } from '../goals/brokenGoals';
import { applyGoalDay, applyMissedDay, type Streak } from './streak';

/** The length of the day on which daylight saving ends. Only travel makes a day longer. */
const MAX_RATED_DAY_MS = 25 * HOUR_MS;

type UnratedCause = 'beforeOnboarding' | 'onboardingDay' | 'longDay' | 'insufficientData';

/** Returns why the finished `day` counts neither for nor against the streak, or null. */
export function getUnratedCause(
  day: DaySummary,
  onboardedAtMs: number | null,
): UnratedCause | null {
  if (onboardedAtMs === null || day.endMs <= onboardedAtMs) return 'beforeOnboarding';
  const lengthMs = day.endMs - day.startMs;
  if (listBrokenGoals(day, getDayLimits(day)).length === 0) {
    return day.sampleCount * MINUTE_MS < lengthMs / 2 ? 'insufficientData' : null;
  }
  if (day.startMs <= onboardedAtMs) return 'onboardingDay';
  return lengthMs > MAX_RATED_DAY_MS ? 'longDay' : null;
}

/** Returns the status of the finished `day` and the streak after it. */
export function rateDay(
  day: DaySummary,
  streak: Streak,
  onboardedAtMs: number | null,
): { status: DayStatus; streak: Streak } {
  if (getUnratedCause(day, onboardedAtMs)) return { status: 'unrated', streak };
  if (listBrokenGoals(day, getDayLimits(day)).length === 0) {
    return { status: 'met', streak: applyGoalDay(streak) };
  }
  return { status: streak.shields > 0 ? 'shielded' : 'missed', streak: applyMissedDay(streak) };
}
