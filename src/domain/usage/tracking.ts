import { z } from 'zod';
import { MINUTE_MS } from '../calendar/duration';
import { localDateSchema } from '../calendar/localDate';
import { countSchema, instantSchema } from '../fieldSchemas';
import { parserStateSchema } from './parserState';
import { gradeChangeSchema } from './syntheticEvents';

/** Each run derives this much again, because events arrive late and spans merge. */
export const PROVISIONAL_MS = 2 * MINUTE_MS;

const uptimeSchema = z.object({ bootCount: z.int(), elapsedMs: countSchema });
export type Uptime = z.infer<typeof uptimeSchema>;

const openDaySchema = z.object({ date: localDateSchema, startMs: instantSchema });
export type OpenDay = z.infer<typeof openDaySchema>;

/** Where the next run resumes. */
export const trackingSchema = z.object({
  lastProcessedAtMs: instantSchema,
  /** The uptime at `lastProcessedAtMs`; null when it came from another phone. */
  uptime: uptimeSchema.nullable(),
  /** Records through this instant are final. */
  checkpointMs: instantSchema,
  /** The state after the events at or before `checkpointMs`; null directly after a gap. */
  parser: parserStateSchema.nullable(),
  /** The grade changes after `checkpointMs`, oldest first. */
  gradeChanges: z.array(gradeChangeSchema),
  /** While usage access is revoked, the time of the last run that had it. */
  pausedSinceMs: instantSchema.nullable(),
  openDay: openDaySchema,
});
export type Tracking = z.infer<typeof trackingSchema>;

/** Returns `tracking` set to record again from `resumeMs`, with no span carried over. */
export function resumeTrackingAt(tracking: Tracking, resumeMs: number): Tracking {
  return {
    ...tracking,
    lastProcessedAtMs: resumeMs,
    checkpointMs: resumeMs,
    parser: null,
    gradeChanges: [],
  };
}
