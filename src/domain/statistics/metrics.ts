import type { DaySummary, HourSummary } from '../calendar/daySummary';
import { DAYS_PER_WEEK, HOURS_PER_DAY, MINUTE_MS } from '../calendar/duration';
import { getWeekdayIndex } from '../calendar/localDate';
import { summarizeDays } from './periodTotals';

export const METRICS = ['avgIndex', 'managedMin', 'screenMin', 'unlocks'] as const;
export type Metric = (typeof METRICS)[number];

/** The sums of one local hour over a range of dates. */
export interface HourTotals extends Omit<HourSummary, 'date' | 'startMs' | 'minIndex' | 'checks'> {
  /** The number of dates on which the hour has a sample. */
  dayCount: number;
}

/** Returns the rounded daily mean; for the index, the mean of all samples. Null without `days`. */
export function averageDays(days: readonly DaySummary[], metric: Metric): number | null {
  const totals = summarizeDays(days);
  if (!totals) return null;
  return Math.round(metric === 'avgIndex' ? totals.avgIndex : totals[metric] / totals.dayCount);
}

/** Returns seven averages, Monday first. */
export function averageByWeekday(days: readonly DaySummary[], metric: Metric): (number | null)[] {
  const weekdayIndexes = days.map((day) => getWeekdayIndex(day.date));
  return Array.from({ length: DAYS_PER_WEEK }, (_, weekdayIndex) =>
    averageDays(
      days.filter((_day, dayIndex) => weekdayIndexes[dayIndex] === weekdayIndex),
      metric,
    ),
  );
}

function averageHour(totals: HourTotals, metric: Metric): number | null {
  if (metric === 'avgIndex') {
    return totals.sampleCount === 0 ? null : totals.indexSum / totals.sampleCount;
  }
  const sum = {
    managedMin: totals.managedMs / MINUTE_MS,
    screenMin: totals.screenMs / MINUTE_MS,
    unlocks: totals.unlocks,
  }[metric];
  // An hour can hold an unlock before its first minute is complete.
  if (totals.dayCount === 0) return sum === 0 ? null : sum;
  return sum / totals.dayCount;
}

/** Returns 24 unrounded daily means, from hour 0. An hour without data is null. */
export function averageByHour(hours: readonly HourTotals[], metric: Metric): (number | null)[] {
  return Array.from({ length: HOURS_PER_DAY }, (_, hour) => {
    const totals = hours.find((candidate) => candidate.hour === hour);
    return totals ? averageHour(totals, metric) : null;
  });
}

/** Returns the index of the largest value; null when it is tied or is the only value. */
export function findPeakIndex(values: readonly (number | null)[]): number | null {
  const knownValues = values.filter((value) => value !== null);
  const peakValue = Math.max(...knownValues);
  const peakCount = knownValues.filter((value) => value === peakValue).length;
  return knownValues.length > 1 && peakCount === 1 ? values.indexOf(peakValue) : null;
}
