import { MINUTE_MS } from '../../src/domain/calendar/duration';
import {
  buildBarPath,
  buildHatchPath,
  buildIndexAreaPath,
  buildIndexLinePath,
  buildPolylinePath,
  createIndexScale,
  createLinearScale,
  listAxisTicks,
} from '../../src/theme/chartGeometry';

const scaleX = createLinearScale([0, MINUTE_MS], [0, 1]);
const scaleY = (value: number) => value;

function createSamples(values: (number | null)[]) {
  return values.flatMap((value, minuteIndex) =>
    value === null ? [] : [{ minuteMs: minuteIndex * MINUTE_MS, value }],
  );
}

describe('createIndexScale', () => {
  it('puts 99 at the top and 1 at the bottom', () => {
    expect([99, 50, 1].map(createIndexScale(10, 206))).toEqual([10, 108, 206]);
  });
});

describe('listAxisTicks', () => {
  it.each([
    [0, 'count', [0, 1]],
    [80, 'count', [0, 20, 40, 60, 80]],
    [81, 'count', [0, 25, 50, 75, 100]],
    [60, 'minutes', [0, 15, 30, 45, 60]],
    [215, 'minutes', [0, 60, 120, 180, 240]],
    [8000, 'count', [0, 2000, 4000, 6000, 8000]],
  ] as const)('covers %d %s with round values', (maxValue, unit, expectedTicks) => {
    expect(listAxisTicks(maxValue, unit)).toEqual(expectedTicks);
  });
});

describe('buildIndexLinePath', () => {
  it('breaks the line at a minute without a sample', () => {
    const samples = createSamples([80, 79, null, 78]);
    expect(buildIndexLinePath(samples, scaleX, scaleY)).toBe('M0 80L1 80L2 79M3 78L4 78');
  });

  it('omits the inner vertices of a flat part', () => {
    const samples = createSamples([98, 99, 99, 99, 99]);
    expect(buildIndexLinePath(samples, scaleX, scaleY)).toBe('M0 98L1 98L2 99L5 99');
  });

  it('is empty without samples', () => {
    expect(buildIndexLinePath([], scaleX, scaleY)).toBe('');
  });
});

describe('buildIndexAreaPath', () => {
  it('closes each run at the value 1', () => {
    expect(buildIndexAreaPath(createSamples([80, null, 78]), scaleX, scaleY)).toBe(
      'M0 1L0 80L1 80L1 1ZM2 1L2 78L3 78L3 1Z',
    );
  });
});

describe('buildBarPath', () => {
  it('limits the radius to the height of a low bar', () => {
    expect(buildBarPath({ x: 0, width: 10, topY: 18, bottomY: 20 }, 6)).toBe(
      'M0 20L0 20A2 2 0 0 1 2 18L8 18A2 2 0 0 1 10 20L10 20Z',
    );
  });
});

describe('buildHatchPath', () => {
  it('cuts each line at the edges of the box', () => {
    expect(buildHatchPath({ x: 0, width: 4, topY: 0, bottomY: 10 }, 6)).toBe('M0 6L4 2M2 10L4 8');
  });
});

describe('buildPolylinePath', () => {
  it('breaks the line at a null point', () => {
    const points = [{ x: 0, y: 1 }, { x: 1, y: 2 }, null, { x: 3, y: 4 }];
    expect(buildPolylinePath(points)).toBe('M0 1L1 2M3 4');
  });
});
