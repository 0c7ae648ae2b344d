import { z } from 'zod';
import { gradeSchema } from '../apps/appGrade';
import { instantSchema, packageIdSchema } from '../fieldSchemas';

const timeRangeSchema = z.object({ startMs: instantSchema, endMs: instantSchema });

/** A foreground span, a screen-on or screen-off span, or an unlock (`startMs` equals `endMs`). */
export const usageEventSchema = timeRangeSchema.extend({
  kind: z.enum(['foreground', 'screenOn', 'screenOff', 'unlock']),
  /** Null unless `kind` is `foreground`. */
  packageId: packageIdSchema.nullable(),
});
export type UsageEvent = z.infer<typeof usageEventSchema>;

export const sessionSchema = timeRangeSchema.extend({
  packageId: packageIdSchema,
  grade: gradeSchema,
  isCheck: z.boolean(),
});
export type Session = z.infer<typeof sessionSchema>;

/** Explains a range without samples. */
export const gapSchema = timeRangeSchema.extend({
  cause: z.enum(['accessRevoked', 'historyExpired', 'restore', 'clockChange']),
});
export type Gap = z.infer<typeof gapSchema>;
export type GapCause = Gap['cause'];
