import { floorToMinute, MINUTE_MS } from '../calendar/duration';
import type { IndexSample } from './indexSample';
import { computeSpanUnits, UNITS_PER_POINT, type ActivitySpan } from './rates';

export interface AppliedChange extends ActivitySpan {
  /** The span's share, in points, of what the index really moved after clamping. */
  change: number;
}

export type AppliedSample = Pick<IndexSample, 'minuteMs' | 'delta' | 'appliedDelta'>;

/** Attributes the applied change of `samples`, which are in time order, to `spans`. */
export function measureAppliedChanges(
  spans: readonly ActivitySpan[],
  samples: readonly AppliedSample[],
): AppliedChange[] {
  const samplesByMinute = new Map(samples.map((sample) => [sample.minuteMs, sample]));
  const firstSampleMs = samples[0]?.minuteMs ?? Infinity;

  return spans.map((span) => {
    let appliedUnits = 0;
    const firstMinuteMs = Math.max(firstSampleMs, floorToMinute(span.startMs));
    for (let minuteMs = firstMinuteMs; minuteMs < span.endMs; minuteMs += MINUTE_MS) {
      const sample = samplesByMinute.get(minuteMs);
      if (!sample) continue;
      const appliedShare = sample.delta === 0 ? 1 : sample.appliedDelta / sample.delta;
      appliedUnits += appliedShare * computeSpanUnits(span, minuteMs, minuteMs + MINUTE_MS);
    }
    return { ...span, change: appliedUnits / UNITS_PER_POINT };
  });
}

/** Rounds half away from zero, so that a drop and a rise of one size show the same figure. */
export function roundChange(change: number): number {
  const magnitude = Math.round(Math.abs(change));
  return change < 0 && magnitude > 0 ? -magnitude : magnitude;
}
