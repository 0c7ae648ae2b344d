import { MINUTE_MS } from '../../../src/domain/calendar/duration';
import {
  averageByHour,
  averageByWeekday,
  averageDays,
  findPeakIndex,
} from '../../../src/domain/statistics/metrics';

describe('averageDays', () => {
  it('weights the index of each day by its minutes of data', () => {
    const days = [
      { avgIndex: 90, sampleCount: 1440 },
      { avgIndex: 10, sampleCount: 160 },
    ];
    expect(averageDays(days, 'avgIndex')).toBe(82);
  });

  it('is null without days', () => {
    expect(averageDays([], 'unlocks')).toBeNull();
  });
});

describe('averageByWeekday', () => {
  it('starts on Monday and leaves a weekday without data null', () => {
    const days = [
      { date: '2027-01-04', unlocks: 40 },
      { date: '2027-01-10', unlocks: 0 },
      { date: '2027-01-11', unlocks: 60 },
    ];
    expect(averageByWeekday(days, 'unlocks')).toEqual([50, null, null, null, null, null, 0]);
  });
});

describe('averageByHour', () => {
  const emptyHour = { hour: 0, dayCount: 0, sampleCount: 0, screenMs: 0, managedMs: 0, unlocks: 0 };

  it('divides by the days on which the hour has data', () => {
    const hours = [{ ...emptyHour, dayCount: 4, sampleCount: 240, screenMs: 50 * MINUTE_MS }];
    expect(averageByHour(hours, 'screenMin')[0]).toBe(12.5);
  });

  it.each(['avgIndex', 'screenMin', 'unlocks'])('gives no %s for an hour in a gap', (metric) => {
    expect(averageByHour([emptyHour], metric)).toEqual(Array(24).fill(null));
  });

  it('keeps an unlock from before the first completed minute of the hour', () => {
    expect(averageByHour([{ ...emptyHour, unlocks: 1 }], 'unlocks')[0]).toBe(1);
  });
});

describe('findPeakIndex', () => {
  it('skips missing values', () => {
    expect(findPeakIndex([null, 3, 7, 5])).toBe(2);
  });

  it('is null when the largest value is tied', () => {
    expect(findPeakIndex([99, null, 80, 99])).toBeNull();
  });
});
