import { z } from 'zod';
import { SECOND_MS } from '../calendar/duration';
import { instantSchema, packageIdSchema } from '../fieldSchemas';
import { EventType, type AndroidEvent } from './androidEvent';

/** A stop this soon after the top activity resumed belongs to an earlier instance of its class. */
const STALE_STOP_WINDOW_MS = 10 * SECOND_MS;

/** The resumed activities; the last one is the top. */
export const activityStackSchema = z.array(
  z.object({
    packageId: packageIdSchema,
    className: z.string().nullable(),
    resumedAtMs: instantSchema,
  }),
);
type ActivityStack = z.infer<typeof activityStackSchema>;

/** Applies an ACTIVITY_RESUMED, ACTIVITY_PAUSED or ACTIVITY_STOPPED `event`. */
export function applyActivityEvent(stack: ActivityStack, event: AndroidEvent): ActivityStack {
  const { packageId, className, timestampMs, eventType } = event;
  const isEventActivity = (activity: ActivityStack[number]): boolean =>
    activity.packageId === packageId && activity.className === className;

  const top = stack.at(-1);
  const isStaleStop =
    eventType === EventType.ACTIVITY_STOPPED &&
    top !== undefined &&
    isEventActivity(top) &&
    timestampMs - top.resumedAtMs < STALE_STOP_WINDOW_MS;
  if (isStaleStop) return stack;

  const otherActivities = stack.filter((activity) => !isEventActivity(activity));
  return eventType === EventType.ACTIVITY_RESUMED
    ? [...otherActivities, { packageId, className, resumedAtMs: timestampMs }]
    : otherActivities;
}
