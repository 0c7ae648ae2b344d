import type { AppDaySummary } from '../calendar/daySummary';
import { DAYS_PER_WEEK, roundToMinutes } from '../calendar/duration';
import type { LocalDate } from '../calendar/localDate';
import { listClosedSummaries, type PeriodDay } from './period';

/** A week with fewer days of data is no basis for a comparison. */
const MIN_COMPARED_DAY_COUNT = 4;

/** An average is the rounded mean of the closed days that have data, or null without any. */
export interface AppTrend {
  /** `minutes` is null for a date without data, and 0 for one on which the app was not used. */
  days: { date: LocalDate; minutes: number | null }[];
  isUsed: boolean;
  todayMin: number;
  maxMin: number;
  averageMin: number | null;
  /** The seven dates before today. */
  recentWeekAverageMin: number | null;
  /** The seven dates before those; null unless most of them have data. */
  previousWeekAverageMin: number | null;
}

/** `period` ends today. `appDays` are the rows of one app. */
export function buildAppTrend(
  period: readonly PeriodDay[],
  appDays: readonly AppDaySummary[],
): AppTrend {
  const durationsByDate = new Map(appDays.map(({ date, durationMs }) => [date, durationMs]));
  const getDurationMs = (date: LocalDate): number => durationsByDate.get(date) ?? 0;
  const averageClosedDays = (days: readonly PeriodDay[]): number | null => {
    const closedDays = days.filter(({ summary }) => summary?.closed);
    const totalMs = closedDays.reduce((sum, { date }) => sum + getDurationMs(date), 0);
    return closedDays.length === 0 ? null : roundToMinutes(totalMs / closedDays.length);
  };

  const days = period.map(({ date, summary }) => ({
    date,
    minutes: summary && roundToMinutes(getDurationMs(date)),
  }));
  const pastDays = period.slice(0, -1);
  const previousWeek = pastDays.slice(-2 * DAYS_PER_WEEK, -DAYS_PER_WEEK);
  const isComparable = listClosedSummaries(previousWeek).length >= MIN_COMPARED_DAY_COUNT;
  return {
    days,
    isUsed: appDays.length > 0,
    todayMin: days.at(-1)?.minutes ?? 0,
    maxMin: Math.max(0, ...days.map(({ minutes }) => minutes ?? 0)),
    averageMin: averageClosedDays(period),
    recentWeekAverageMin: averageClosedDays(pastDays.slice(-DAYS_PER_WEEK)),
    previousWeekAverageMin: isComparable ? averageClosedDays(previousWeek) : null,
  };
}
