import { z } from 'zod';
import { averageIndexSchema, balanceIndexSchema } from '../balance/balanceIndex';
import type { DaySummary } from '../calendar/daySummary';
import { localDateSchema } from '../calendar/localDate';
import { countSchema, packageIdSchema } from '../fieldSchemas';

export const DAYS_PER_WEEK = 7;
export const TOP_APP_COUNT = 3;

const weekTotalsSchema = z.object({
  /** The number of days that have data. */
  dayCount: z.int().min(1).max(DAYS_PER_WEEK),
  /** The mean of the week's samples. */
  avgIndex: averageIndexSchema,
  minIndex: balanceIndexSchema,
  screenMin: countSchema,
  managedMin: countSchema,
  unlocks: countSchema,
  daysMet: countSchema.max(DAYS_PER_WEEK),
});
export type WeekTotals = z.infer<typeof weekTotalsSchema>;

export const weeklyReportSchema = weekTotalsSchema.extend({
  /** A Monday. */
  weekStart: localDateSchema,
  topApps: z
    .array(z.object({ packageId: packageIdSchema, minutes: countSchema }))
    .max(TOP_APP_COUNT),
  /** Null when the week before has no data. */
  prevAvgIndex: averageIndexSchema.nullable(),
});
export type WeeklyReport = z.infer<typeof weeklyReportSchema>;

/** What the list of reports shows of each. */
export type ReportSummary = Pick<
  WeeklyReport,
  'weekStart' | 'dayCount' | 'avgIndex' | 'daysMet' | 'prevAvgIndex'
>;

/** Sums the `days` of one week. Returns null when there are none. */
export function summarizeWeek(days: readonly DaySummary[]): WeekTotals | null {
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
