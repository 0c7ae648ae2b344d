import { DAY_MS } from '../../domain/calendar/duration';
import type { AndroidEvent } from '../../domain/usage/androidEvent';
import { enforceTimeOrder } from '../../domain/usage/syntheticEvents';
import type { UsageSource } from '../../services/UsageSource';

/** Android keeps about ten days, so whatever is older than this fits in the first page. */
const MAX_PAGE_COUNT = 14;

/**
 * Returns the events of `[fromMs, toMs)` in time order, or null when a query fails. It reads a day
 * at a time, because the JavaScript thread is blocked while it receives a query's rows.
 */
export async function readEvents(
  usageSource: UsageSource,
  fromMs: number,
  toMs: number,
): Promise<AndroidEvent[] | null> {
  const pageCount = Math.min(MAX_PAGE_COUNT, Math.max(1, Math.round((toMs - fromMs) / DAY_MS)));
  let events: AndroidEvent[] = [];
  let pageStartMs = fromMs;
  for (let laterPageCount = pageCount - 1; laterPageCount >= 0; laterPageCount -= 1) {
    const pageEndMs = toMs - laterPageCount * DAY_MS;
    const page = await usageSource.queryEvents(pageStartMs, pageEndMs);
    if (!page) return null;
    events = events.concat(enforceTimeOrder(page));
    pageStartMs = pageEndMs;
  }
  return events;
}
