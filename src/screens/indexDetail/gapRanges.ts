import { MINUTE_MS, type TimeRange } from '../../domain/calendar/duration';
import {
  getMinuteDetail,
  listMissingRanges,
  type IndexTimeline,
} from '../../domain/statistics/indexTimeline';

/** Returns the ranges to hatch. The time before the first record is not a gap. */
export function listGapRanges(timeline: IndexTimeline): TimeRange[] {
  return listMissingRanges(timeline).filter(({ startMs, endMs }) => {
    const detail = getMinuteDetail(timeline, endMs - MINUTE_MS);
    const hasCause = detail.kind === 'gap' && detail.cause !== null;
    return hasCause || startMs > timeline.range.startMs;
  });
}
