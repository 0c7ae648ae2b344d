import {
  getDailyChange,
  getIndexChange,
  isFirstMostBalanced,
} from '../../../src/domain/statistics/weekComparison';

describe('getIndexChange', () => {
  it('equals the difference of the two displayed averages', () => {
    expect(getIndexChange({ avgIndex: 82.5, prevAvgIndex: 82.4 })).toBe(1);
  });

  it('is null without a previous week', () => {
    expect(getIndexChange({ avgIndex: 82.5, prevAvgIndex: null })).toBeNull();
  });
});

describe('getDailyChange', () => {
  it('finds a full week lighter than a partial week with a lower total', () => {
    const week = { dayCount: 7, screenMin: 700 };
    expect(getDailyChange(week, { dayCount: 2, screenMin: 260 }, 'screenMin')).toBe(-30);
  });
});

describe('isFirstMostBalanced', () => {
  it.each([
    [[83, 80, 74], true],
    [[83.4, 82.6], false],
    [[83], false],
  ])('for the averages %j is %s', (averages, expectedResult) => {
    expect(isFirstMostBalanced(averages.map((avgIndex) => ({ avgIndex })))).toBe(expectedResult);
  });
});
