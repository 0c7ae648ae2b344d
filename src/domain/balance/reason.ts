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
  /** The index is 99. `longestRestMin` is 0 when no rest has ended or is running today. */
  | { kind: 'fullyRested'; longestRestMin: number }
  /** The index is 1 during use. */
  | { kind: 'atMinimum'; appLabel: string }
  | { kind: 'steady' };

export interface LastHour {
  nowMs: number;
  /** The samples of the last 60 completed minutes, in time order. */
  samples: readonly AppliedSample[];
  /** The spans that overlap those minutes, uncut. */
  spans: readonly ActivitySpan[];
  labelsByPackageId: ReadonlyMap<string, string>;
}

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
    minutes: roundToMinutes(durationMs),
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

/** Explains a `balanceIndex` under 99. */
export function explainLastHour(balanceIndex: number, hour: LastHour): Reason {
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

  const candidates = contributors
    .filter(({ change }) => roundChange(change) !== 0)
    .sort((first, second) => Math.abs(second.change) - Math.abs(first.change));
  const winner = candidates.find(({ hasDominantSession }) => hasDominantSession) ?? candidates[0];
  if (!winner) return { kind: 'steady' };

  const { packageId, minutes, isContinuous } = winner;
  const figures = { minutes, isContinuous, change: roundChange(winner.change) };
  return packageId === null
    ? { kind: 'rest', ...figures }
    : { kind: 'use', appLabel: getLabel(packageId), ...figures };
}
