import { z } from 'zod';
import { averageIndexSchema, balanceIndexSchema } from '../balance/balanceIndex';
import { DAYS_PER_WEEK } from '../calendar/duration';
import { localDateSchema } from '../calendar/localDate';
import { countSchema, packageIdSchema } from '../fieldSchemas';

export const TOP_APP_COUNT = 3;

export const weeklyReportSchema = z.object({
  /** The number of days that have data. */
  dayCount: z.int().min(1).max(DAYS_PER_WEEK),
  /** The mean of the week's samples. */
  avgIndex: averageIndexSchema,
  minIndex: balanceIndexSchema,
  screenMin: countSchema,
  managedMin: countSchema,
  unlocks: countSchema,
  daysMet: countSchema.max(DAYS_PER_WEEK),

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
