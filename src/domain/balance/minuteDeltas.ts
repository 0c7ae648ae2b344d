import { floorToMinute, MINUTE_MS } from '../calendar/duration';
import type { Cause } from './indexSample';
import { computeSpanUnits, RATES, type ActivitySpan } from './rates';

export interface MinuteDelta {
  minuteMs: number;
  units: number;
  cause: Cause;
  packageId: string | null;
}

type Contribution = Omit<MinuteDelta, 'minuteMs'>;

const NO_CONTRIBUTION: Contribution = { units: 0, cause: 'none', packageId: null };

function getCause(span: ActivitySpan, minuteMs: number): Cause {
  if (span.activity !== 'rest') return span.activity === 'managed' ? 'managedUse' : 'neutralUse';
  const midpointMs = (minuteMs + Math.min(minuteMs + MINUTE_MS, span.endMs)) / 2;
  return midpointMs - span.startMs >= RATES.rest.thresholdMs ? 'deepRest' : 'rest';
}

function summarizeMinute(minuteMs: number, contributions: readonly Contribution[]): MinuteDelta {
  let units = 0;
  let largest = NO_CONTRIBUTION;
  for (const contribution of contributions) {
    units += contribution.units;
    if (Math.abs(contribution.units) > Math.abs(largest.units)) largest = contribution;
  }
  return { minuteMs, units, cause: largest.cause, packageId: largest.packageId };
}

/** Returns one delta for each minute of `[fromMs, toMs)`; both bounds are whole minutes. */
export function computeMinuteDeltas(
  spans: readonly ActivitySpan[],
  fromMs: number,
  toMs: number,
): MinuteDelta[] {
  const minuteCount = Math.max(0, (toMs - fromMs) / MINUTE_MS);
  const contributionsByMinute = Array.from({ length: minuteCount }, (): Contribution[] => []);

  for (const span of spans) {
    if (span.activity === 'essential') continue;
    const firstMinuteMs = Math.max(fromMs, floorToMinute(span.startMs));
    for (let minuteMs = firstMinuteMs; minuteMs < span.endMs; minuteMs += MINUTE_MS) {
      const contributions = contributionsByMinute[(minuteMs - fromMs) / MINUTE_MS];
      if (!contributions) break;
      const units = computeSpanUnits(span, minuteMs, minuteMs + MINUTE_MS);
      const existing = contributions.find(({ packageId }) => packageId === span.packageId);
      if (existing) existing.units += units;
      else
        contributions.push({ units, cause: getCause(span, minuteMs), packageId: span.packageId });
    }
  }

  return contributionsByMinute.map((contributions, minuteIndex) =>
    summarizeMinute(fromMs + minuteIndex * MINUTE_MS, contributions),
  );
}
