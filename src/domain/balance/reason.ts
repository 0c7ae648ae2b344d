import { HOUR_MS, measureOverlapMs, roundToMinutes } from '../calendar/duration';
import {
  measureAppliedChanges,
  roundChange,
  type AppliedChange,
  type AppliedSample,
} from './appliedChanges';
import { MIN_BALANCE_INDEX } from './balanceIndex';
import type { ActivitySpan } from './rates';

/** Why the index moved over the last 60 minutes. `change` is a non-zero integer. */
export type Reason =
  | { kind: 'use'; appLabel: string; minutes: number; isContinuous: boolean; change: number }
  | { kind: 'rest'; minutes: number; isContinuous: boolean; change: number }
  /** The index is 99. `longestRestMin` counts only the time since midnight. */
  | { kind: 'fullyRested'; longestRestMin: number }
  /** The index is 1 during or after use. */
  | { kind: 'atMinimum'; appLabel: string }
  /** The index moved only because minutes left the 24-hour window. */
  | { kind: 'windowShift'; change: number }
  /** No minute of the last hour has a sample. */
  | { kind: 'noData' }
  | { kind: 'steady' };

export interface LastHour {
  nowMs: number;
  /** The change of the displayed index over these minutes. */
  hourChange: number;
  /** The samples of the last 60 completed minutes, in time order. */
  samples: readonly AppliedSample[];
  /** The spans that overlap those minutes, uncut. */
  spans: readonly ActivitySpan[];
  labelsByPackageId: ReadonlyMap<string, string>;
}

/** The rounding of two index values and of a change puts the figures less than this far apart. */
const ROUNDING_TOLERANCE = 2;

/** One app's sessions, or all rest when `packageId` is null. */
interface Contributor {
  packageId: string | null;
  change: number;
  /** The whole length of a single span; otherwise the time within the last hour. */
  minutes: number;
  isContinuous: boolean;
  hasDominantSession: boolean;
}

function summarizeContributor(spans: readonly AppliedChange[], hour: LastHour): Contributor {
  const measureInHourMs = (span: ActivitySpan): number =>
    measureOverlapMs(span, hour.nowMs - HOUR_MS, hour.nowMs);
  const isContinuous = spans.length === 1;
  const durationMs = spans.reduce(
    (sum, span) => sum + (isContinuous ? span.endMs - span.startMs : measureInHourMs(span)),
    0,
  );
  return {
    packageId: spans[0]?.packageId ?? null,
    change: spans.reduce((sum, span) => sum + span.change, 0),
    minutes: Math.max(1, roundToMinutes(durationMs)),
    isContinuous,
    hasDominantSession: spans.some(
      (span) =>
        span.activity === 'managed' &&
        roundToMinutes(measureInHourMs(span)) >= hour.samples.length / 2,
    ),
  };
}

function listContributors(hour: LastHour): Contributor[] {
  const countedSpans = hour.spans.filter((span) => span.activity !== 'essential');
  const spansByPackageId = new Map<string | null, AppliedChange[]>();
  for (const span of measureAppliedChanges(countedSpans, hour.samples)) {
    spansByPackageId.set(span.packageId, [...(spansByPackageId.get(span.packageId) ?? []), span]);
  }
  return [...spansByPackageId.values()].map((spans) => summarizeContributor(spans, hour));
}

/** True when `change` and `hourChange` do not point in opposite directions and differ by rounding. */
function matchesHourChange(change: number, hourChange: number): boolean {
  return change * hourChange >= 0 && Math.abs(change - hourChange) < ROUNDING_TOLERANCE;
}

function selectContributor(
  contributors: readonly Contributor[],
  hourChange: number,
): Contributor | undefined {
  const ranked = [...contributors].sort(
    (first, second) => Math.abs(second.change) - Math.abs(first.change),
  );
  const candidates = ranked.filter(({ change }) => roundChange(change) !== 0);
  return (
    candidates.find(({ hasDominantSession }) => hasDominantSession) ??
    candidates[0] ??
    // Less than half a point can still move the rounded index.
    ranked.find(({ change }) => change !== 0 && matchesHourChange(change, hourChange))
  );
}

/** Home shows this figure under `hourChange`, so the two are equal when there is one cause. */
function getDisplayedChange(
  { change }: Contributor,
  contributors: readonly Contributor[],
  hourChange: number,
): number {
  const totalChange = contributors.reduce((sum, contributor) => sum + contributor.change, 0);
  const isOnlyCause = roundChange(totalChange - change) === 0;
  if (isOnlyCause && matchesHourChange(change, hourChange)) return hourChange;
  return roundChange(change) || Math.sign(hourChange);
}

/** Explains a `balanceIndex` under 99. */
export function computeReason(balanceIndex: number, hour: LastHour): Reason {
  if (hour.samples.length === 0) return { kind: 'noData' };
  const getLabel = (packageId: string): string =>
    hour.labelsByPackageId.get(packageId) ?? packageId;
  const contributors = listContributors(hour);

  if (balanceIndex === MIN_BALANCE_INDEX) {
    const [mostUsedApp] = contributors
      .filter(({ packageId }) => packageId !== null)
      .sort((first, second) => second.minutes - first.minutes);
    if (mostUsedApp?.packageId)
      return { kind: 'atMinimum', appLabel: getLabel(mostUsedApp.packageId) };
  }

  const { hourChange } = hour;
  const mainContributor = selectContributor(contributors, hourChange);
  const change = mainContributor
    ? getDisplayedChange(mainContributor, contributors, hourChange)
    : hourChange;
  if (change === 0) return { kind: 'steady' };
  if (!mainContributor) return { kind: 'windowShift', change };

  const { packageId, minutes, isContinuous } = mainContributor;
  const figures = { minutes, isContinuous, change };
  return packageId === null
    ? { kind: 'rest', ...figures }
    : { kind: 'use', appLabel: getLabel(packageId), ...figures };
}
