import { GRADES } from '../apps/appGrade';
import { measureAppliedChanges, roundChange, type AppliedChange } from '../balance/appliedChanges';
import type { IndexSample } from '../balance/indexSample';
import type { ActivitySpan } from '../balance/rates';
import { listHourRanges } from '../calendar/dayRanges';
import { floorToMinute, measureOverlapMs, MINUTE_MS, type TimeRange } from '../calendar/duration';
import { toLocalMoment, type TimeZone } from '../calendar/localDate';
import type { Gap, GapCause } from '../usage/usageRecords';

/** About 2 dp of a 24-hour axis on a phone: the thinnest span that can be seen. */
const BUCKET_MS = 10 * MINUTE_MS;
/** Under a half, because a run of short sessions would otherwise be shaded as rest. */
const MIN_USE_SHARE = 0.3;
const LARGEST_CHANGE_COUNT = 5;
const TIME_TICK_HOURS = 6;

export type Activity = ActivitySpan['activity'];
type Durations = Record<Activity, number>;

const NO_DURATIONS: Durations = { essential: 0, neutral: 0, managed: 0, rest: 0 };

/** The records of `range`, which holds whole minutes. Each list is in time order. */
export interface IndexTimeline {
  range: TimeRange;
  samples: IndexSample[];
  /** Uncut, so the first can start before `range`. */
  spans: ActivitySpan[];
  gaps: Gap[];
}

interface ShadedSpan extends TimeRange {
  activity: Activity;
  samples: IndexSample[];
}

export type MinuteDetail =
  /** `span` fills most of the minute; null when the screen was on with no session. */
  | { kind: 'sample'; value: number; span: ActivitySpan | null }
  /** `cause` is null before the first record. */
  | { kind: 'gap'; cause: GapCause | null };

function getBucketStartMs(instantMs: number): number {
  return Math.floor(instantMs / BUCKET_MS) * BUCKET_MS;
}

/** Returns the milliseconds of each activity in each bucket, by the bucket's start. */
function measureBuckets({ range, spans }: IndexTimeline): Map<number, Durations> {
  const durationsByBucket = new Map<number, Durations>();
  for (const span of spans) {
    const firstBucketMs = getBucketStartMs(Math.max(span.startMs, range.startMs));
    for (let bucketMs = firstBucketMs; bucketMs < span.endMs; bucketMs += BUCKET_MS) {
      const durations = durationsByBucket.get(bucketMs) ?? { ...NO_DURATIONS };
      durations[span.activity] += measureOverlapMs(span, bucketMs, bucketMs + BUCKET_MS);
      durationsByBucket.set(bucketMs, durations);
    }
  }
  return durationsByBucket;
}

/** Returns the most used grade, or rest when use has less than `MIN_USE_SHARE` of the time. */
function getShownActivity(durations: Durations): Activity {
  const useMs = GRADES.reduce((sum, grade) => sum + durations[grade], 0);
  if (useMs < MIN_USE_SHARE * (useMs + durations.rest)) return 'rest';
  return GRADES.reduce((top, grade) => (durations[grade] >= durations[top] ? grade : top));
}

/** Merges the spans that are too thin to see into their surroundings. No result crosses a gap. */
export function listShadedSpans(timeline: IndexTimeline): ShadedSpan[] {
  const durationsByBucket = measureBuckets(timeline);
  const shadedSpans: ShadedSpan[] = [];
  for (const sample of timeline.samples) {
    const durations = durationsByBucket.get(getBucketStartMs(sample.minuteMs));
    if (!durations) continue;
    const activity = getShownActivity(durations);
    const endMs = sample.minuteMs + MINUTE_MS;
    const previous = shadedSpans.at(-1);
    if (previous?.activity === activity && previous.endMs === sample.minuteMs) {
      previous.endMs = endMs;
      previous.samples.push(sample);
    } else {
      shadedSpans.push({ activity, startMs: sample.minuteMs, endMs, samples: [sample] });
    }
  }
  return shadedSpans;
}

/** Returns the runs of minutes that have no sample. */
export function listMissingRanges({ range, samples }: IndexTimeline): TimeRange[] {
  const missingRanges: TimeRange[] = [];
  let startMs = range.startMs;
  for (const endMs of [...samples.map((sample) => sample.minuteMs), range.endMs]) {
    if (endMs > startMs) missingRanges.push({ startMs, endMs });
    startMs = endMs + MINUTE_MS;
  }
  return missingRanges;
}

function findLargestOverlap<Range extends TimeRange>(
  ranges: readonly Range[],
  minuteMs: number,
): Range | null {
  const measureMs = (range: Range): number =>
    measureOverlapMs(range, minuteMs, minuteMs + MINUTE_MS);
  const overlapping = ranges.filter((range) => measureMs(range) > 0);
  return overlapping.sort((first, second) => measureMs(second) - measureMs(first))[0] ?? null;
}

export function getMinuteDetail(timeline: IndexTimeline, minuteMs: number): MinuteDetail {
  const sample = timeline.samples.find((candidate) => candidate.minuteMs === minuteMs);
  return sample
    ? { kind: 'sample', value: sample.value, span: findLargestOverlap(timeline.spans, minuteMs) }
    : { kind: 'gap', cause: findLargestOverlap(timeline.gaps, minuteMs)?.cause ?? null };
}

/** Rounds up or down to match the index values around `span`, as the chart and Home show them. */
function roundSpanChange(
  span: AppliedChange,
  valuesByMinuteMs: ReadonlyMap<number, number>,
): number {
  const before = valuesByMinuteMs.get(floorToMinute(span.startMs) - MINUTE_MS);
  const after = valuesByMinuteMs.get(floorToMinute(span.endMs - MINUTE_MS / 2));
  const rounded = roundChange(span.change);
  if (rounded === 0 || before === undefined || after === undefined) return rounded;
  return Math.abs(after - before - span.change) < 1 ? after - before : rounded;
}

/** Ranks the spans by rounded, and then by exact, applied change. No `change` is 0. */
export function listLargestChanges({ spans, samples }: IndexTimeline): {
  drops: AppliedChange[];
  rises: AppliedChange[];
} {
  const valuesByMinuteMs = new Map(samples.map(({ minuteMs, value }) => [minuteMs, value]));
  const compareMagnitudes = (first: AppliedChange, second: AppliedChange): number =>
    Math.abs(second.change) - Math.abs(first.change);
  const ranked = measureAppliedChanges(spans, samples)
    .sort(compareMagnitudes)
    .map((span) => ({ ...span, change: roundSpanChange(span, valuesByMinuteMs) }))
    .sort(compareMagnitudes);
  return {
    drops: ranked.filter(({ change }) => change < 0).slice(0, LARGEST_CHANGE_COUNT),
    rises: ranked.filter(({ change }) => change > 0).slice(0, LARGEST_CHANGE_COUNT),
  };
}

/** Returns the instants in `range` at which the local time is 00:00, 06:00, 12:00 or 18:00. */
export function listTimeTicks(range: TimeRange, timeZone: TimeZone): number[] {
  const firstHourMs = range.startMs - toLocalMoment(range.startMs, timeZone).minute() * MINUTE_MS;
  return listHourRanges({ startMs: firstHourMs, endMs: range.endMs }, timeZone)
    .filter(({ startMs, hour }) => startMs >= range.startMs && hour % TIME_TICK_HOURS === 0)
    .map(({ startMs }) => startMs);
}
