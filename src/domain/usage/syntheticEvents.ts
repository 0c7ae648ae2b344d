import { z } from 'zod';
import { gradeSchema } from '../apps/appGrade';
import { SECOND_MS } from '../calendar/duration';
import { instantSchema, packageIdSchema } from '../fieldSchemas';
import { EventType, type AndroidEvent } from './androidEvent';

/** Events this close before DEVICE_STARTUP belong to the boot. */
export const BOOT_WINDOW_MS = 5 * SECOND_MS;

/** The type of the event that ends an app's running session when its grade changes. */
export const GRADE_CHANGED = -1;

export const gradeChangeSchema = z.object({
  packageId: packageIdSchema,
  previousGrade: gradeSchema,
  changedAtMs: instantSchema,
});
type GradeChange = z.infer<typeof gradeChangeSchema>;

/** Keeps Android's order and raises each timestamp that is lower than an earlier one. */
export function enforceTimeOrder(events: readonly AndroidEvent[]): AndroidEvent[] {
  let latestMs = 0;
  return events.map((event) => {
    latestMs = Math.max(latestMs, event.timestampMs);
    return event.timestampMs === latestMs ? event : { ...event, timestampMs: latestMs };
  });
}

/** Returns the number of time-ordered `events` at or before `instantMs`. */
export function countEventsThrough(events: readonly AndroidEvent[], instantMs: number): number {
  let low = 0;
  let high = events.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if ((events[middle]?.timestampMs ?? Infinity) <= instantMs) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Returns the time-ordered `events` that lie in `(afterMs, throughMs]`. */
export function sliceEvents(
  events: readonly AndroidEvent[],
  afterMs: number,
  throughMs: number,
): AndroidEvent[] {
  return events.slice(countEventsThrough(events, afterMs), countEventsThrough(events, throughMs));
}

/** Places each of `additions` after the `events` that have the same or an earlier timestamp. */
function mergeEvents(events: AndroidEvent[], additions: readonly AndroidEvent[]): AndroidEvent[] {
  const merged = events.slice();
  for (const addition of additions) {
    merged.splice(countEventsThrough(merged, addition.timestampMs), 0, addition);
  }
  return merged;
}

/**
 * A power loss logs no DEVICE_SHUTDOWN, so each boot gets one at the last earlier instant when the
 * phone was on: an event, or one of `poweredTimesMs`.
 */
export function addAssumedShutdowns(
  events: AndroidEvent[],
  poweredTimesMs: readonly number[],
): AndroidEvent[] {
  const shutdowns = events
    .filter((event) => event.eventType === EventType.DEVICE_STARTUP)
    .flatMap((startup) => {
      const bootStartMs = startup.timestampMs - BOOT_WINDOW_MS;
      const lastEvent = events[countEventsThrough(events, bootStartMs - 1) - 1];
      const earlierTimesMs = [lastEvent?.timestampMs ?? Infinity, ...poweredTimesMs].filter(
        (instantMs) => instantMs < bootStartMs,
      );
      if (earlierTimesMs.length === 0) return [];
      const timestampMs = Math.max(...earlierTimesMs);
      return [{ ...startup, eventType: EventType.DEVICE_SHUTDOWN, timestampMs }];
    });
  return mergeEvents(events, shutdowns);
}

export function addGradeChanges(
  events: AndroidEvent[],
  gradeChanges: readonly GradeChange[],
): AndroidEvent[] {
  return mergeEvents(
    events,
    gradeChanges.map(({ packageId, changedAtMs }) => ({
      timestampMs: changedAtMs,
      eventType: GRADE_CHANGED,
      packageId,
      className: null,
    })),
  );
}
