import { buildRingArcPath, getRingPoint } from '../../src/theme/ringGeometry';

describe('getRingPoint', () => {
  it('puts the middle index at the top', () => {
    expect(getRingPoint(50, 100)).toEqual({ x: 0, y: -100 });
  });

  it('puts the lowest and highest index 132 degrees to either side of the top', () => {
    expect([getRingPoint(1, 100), getRingPoint(99, 100)]).toEqual([
      { x: -74.31, y: 66.91 },
      { x: 74.31, y: 66.91 },
    ]);
  });
});

describe('buildRingArcPath', () => {
  it('takes the small arc up to 180 degrees', () => {
    expect(buildRingArcPath(67, 100)).toContain('A100 100 0 0 1');
  });

  it('takes the large arc beyond 180 degrees', () => {
    expect(buildRingArcPath(68, 100)).toContain('A100 100 0 1 1');
  });

  it('gives the lowest index a non-zero length', () => {
    expect(buildRingArcPath(1, 100)).toBe('M-74.31 66.91A100 100 0 0 1 -74.47 66.74');
  });
});
