import type { DaySummary } from '../calendar/daySummary';

export interface PeriodTotals extends Pick<
  DaySummary,
  'minIndex' | 'screenMin' | 'managedMin' | 'unlocks'
> {
  /** The number of days that have data. */
  dayCount: number;
  /** The mean of the days' samples. */
  avgIndex: number;
  daysMet: number;
}

/** Returns null without `days`. */
export function summarizeDays(days: readonly DaySummary[]): PeriodTotals | null {
  if (days.length === 0) return null;
  const sumDays = (getValue: (day: DaySummary) => number): number =>
    days.reduce((sum, day) => sum + getValue(day), 0);
  const indexSum = sumDays((day) => Math.round(day.avgIndex * day.sampleCount));
  return {
    dayCount: days.length,
    avgIndex: indexSum / sumDays((day) => day.sampleCount),
    minIndex: Math.min(...days.map((day) => day.minIndex)),
    screenMin: sumDays((day) => day.screenMin),
    managedMin: sumDays((day) => day.managedMin),
    unlocks: sumDays((day) => day.unlocks),
    daysMet: days.filter((day) => day.status === 'met').length,
  };
}
