import { z } from 'zod';
import { averageIndexSchema, balanceIndexSchema } from '../balance/balanceIndex';
import { countSchema, instantSchema, packageIdSchema } from '../fieldSchemas';
import { goalValuesSchema } from '../goals/goals';
import { localDateSchema } from './localDate';

/** A day with at least one sample. A closed summary never changes. */
export const daySummarySchema = z.object({
  date: localDateSchema,
  startMs: instantSchema,
  endMs: instantSchema,
  /** The number of minutes that have data. */
  sampleCount: z.int().min(1),
  /** The value of the minute before `startMs`; null when that minute has no sample. */
  startIndex: balanceIndexSchema.nullable(),
  minIndex: balanceIndexSchema,
  avgIndex: averageIndexSchema,
  screenMin: countSchema,
  managedMin: countSchema,
  unlocks: countSchema,
  checks: countSchema,
  goalFloor: goalValuesSchema.shape.floor,
  goalManagedMin: goalValuesSchema.shape.managedMin,
  goalUnlocks: goalValuesSchema.shape.unlocks,
  status: z.enum(['open', 'met', 'missed', 'shielded', 'unrated']),
  closed: z.boolean(),
});
export type DaySummary = z.infer<typeof daySummarySchema>;
export type DayStatus = DaySummary['status'];

/** Exact totals of one elapsed hour of a day. A long day can hold the same `hour` twice. */
export const hourSummarySchema = z.object({
  date: localDateSchema,
  startMs: instantSchema,
  /** The local hour, 0–23. */
  hour: z.int().min(0).max(23),
  sampleCount: countSchema,
  indexSum: countSchema,
  /** Null when `sampleCount` is 0. */
  minIndex: balanceIndexSchema.nullable(),
  screenMs: countSchema,
  managedMs: countSchema,
  unlocks: countSchema,
  checks: countSchema,
});
export type HourSummary = z.infer<typeof hourSummarySchema>;

export const appDaySummarySchema = z.object({
  date: localDateSchema,
  packageId: packageIdSchema,
  durationMs: countSchema,
});
export type AppDaySummary = z.infer<typeof appDaySummarySchema>;
