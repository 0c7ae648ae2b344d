import { MAX_BALANCE_INDEX, MIN_BALANCE_INDEX } from '../domain/balance/balanceIndex';
import type { IndexSample } from '../domain/balance/indexSample';
import { MINUTE_MS } from '../domain/calendar/duration';

export type Scale = (value: number) => number;
type Interval = readonly [start: number, end: number];
type LineSample = Pick<IndexSample, 'minuteMs' | 'value'>;

export interface Box {
  x: number;
  width: number;
  topY: number;
  bottomY: number;
}

const MAX_TICK_INTERVALS = 4;
const COUNT_STEPS = [1, 2, 5, 10, 20, 25, 50, 100, 200, 250, 500, 1000];
const MINUTE_STEPS = [1, 2, 5, 10, 15, 30, 60, 120, 180, 240, 360, 720];

/** Maps `domain` onto `range`, without clamping. Swapping the two gives the inverse. */
export function createLinearScale(domain: Interval, range: Interval): Scale {
  const slope = (range[1] - range[0]) / (domain[1] - domain[0]);
  return (value) => range[0] + (value - domain[0]) * slope;
}

/** Returns the fixed 1–99 axis, with 99 at `topY`. */
export function createIndexScale(topY: number, bottomY: number): Scale {
  return createLinearScale([MIN_BALANCE_INDEX, MAX_BALANCE_INDEX], [bottomY, topY]);
}

/** Returns round values from 0 through the first that is at least `maxValue`. */
export function listAxisTicks(maxValue: number, unit: 'count' | 'minutes'): number[] {
  const minStep = maxValue / MAX_TICK_INTERVALS;
  const steps = unit === 'count' ? COUNT_STEPS : MINUTE_STEPS;
  const step = steps.find((candidate) => candidate >= minStep) ?? Math.ceil(minStep);
  const intervalCount = Math.max(1, Math.ceil(maxValue / step));
  return Array.from({ length: intervalCount + 1 }, (_, tickIndex) => tickIndex * step);
}

function formatPoint(x: number, y: number): string {
  return `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`;
}

/** Returns the SVG path through `points`, broken at each null. */
export function buildPolylinePath(points: readonly ({ x: number; y: number } | null)[]): string {
  return points
    .map((point, pointIndex) =>
      point ? `${points[pointIndex - 1] ? 'L' : 'M'}${formatPoint(point.x, point.y)}` : '',
    )
    .join('');
}

/** Splits `samples`, which are in time order, at each minute that has no sample. */
function splitAtGaps(samples: readonly LineSample[]): LineSample[][] {
  const runs: LineSample[][] = [];
  samples.forEach((sample, sampleIndex) => {
    if (samples[sampleIndex - 1]?.minuteMs !== sample.minuteMs - MINUTE_MS) runs.push([]);
    runs.at(-1)?.push(sample);
  });
  return runs;
}

/** Returns the vertices of `run`. A value holds at its minute's end; a flat part needs no more. */
function listVertices(run: readonly LineSample[], scaleX: Scale, scaleY: Scale): string[] {
  return run.flatMap(({ minuteMs, value }, sampleIndex) => {
    if (run[sampleIndex - 1]?.value === value && run[sampleIndex + 1]?.value === value) return [];
    const end = formatPoint(scaleX(minuteMs + MINUTE_MS), scaleY(value));
    return sampleIndex === 0 ? [formatPoint(scaleX(minuteMs), scaleY(value)), end] : [end];
  });
}

/** Returns the SVG path of the index over time, broken at each gap. `scaleX` takes epoch ms. */
export function buildIndexLinePath(
  samples: readonly LineSample[],
  scaleX: Scale,
  scaleY: Scale,
): string {
  return splitAtGaps(samples)
    .map((run) => `M${listVertices(run, scaleX, scaleY).join('L')}`)
    .join('');
}

/** Returns the SVG path of the area between the index line and the value 1. */
export function buildIndexAreaPath(
  samples: readonly LineSample[],
  scaleX: Scale,
  scaleY: Scale,
): string {
  const baselineY = scaleY(MIN_BALANCE_INDEX);
  return splitAtGaps(samples)
    .map((run) => {
      const startMs = run[0]?.minuteMs ?? 0;
      const start = formatPoint(scaleX(startMs), baselineY);
      const end = formatPoint(scaleX(startMs + run.length * MINUTE_MS), baselineY);
      return `M${[start, ...listVertices(run, scaleX, scaleY), end].join('L')}Z`;
    })
    .join('');
}

/** Returns the SVG path of a bar that stands on `bottomY` and has a rounded top. */
export function buildBarPath(bar: Box, maxRadius: number): string {
  const { x, width, topY, bottomY } = bar;
  const radius = Math.min(maxRadius, width / 2, bottomY - topY);
  const arc = `A${formatPoint(radius, radius)} 0 0 1 `;
  return (
    `M${formatPoint(x, bottomY)}L${formatPoint(x, topY + radius)}` +
    `${arc}${formatPoint(x + radius, topY)}L${formatPoint(x + width - radius, topY)}` +
    `${arc}${formatPoint(x + width, topY + radius)}L${formatPoint(x + width, bottomY)}Z`
  );
}

/** Returns the SVG path of 45° lines that fill `box`. Boxes at one height share their lines. */
export function buildHatchPath(box: Box, spacing: number): string {
  const { x, width, topY, bottomY } = box;
  const lines: string[] = [];
  // Each line holds the points whose coordinates add up to `sum`.
  const firstSum = (Math.floor((x + topY) / spacing) + 1) * spacing;
  for (let sum = firstSum; sum < x + width + bottomY; sum += spacing) {
    const startX = Math.max(x, sum - bottomY);
    const endX = Math.min(x + width, sum - topY);
    lines.push(`M${formatPoint(startX, sum - startX)}L${formatPoint(endX, sum - endX)}`);
  }
  return lines.join('');
}
