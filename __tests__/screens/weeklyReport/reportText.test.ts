import {
  formatDailyComparison,
  formatDayStatuses,
} from '../../../src/screens/weeklyReport/reportText';

describe('formatDailyComparison', () => {
  const week = { dayCount: 7, screenMin: 700 };

  it.each([
    [null, '1 h 40 min a day'],
    [{ dayCount: 2, screenMin: 270 }, '35 min less a day'],
    [{ dayCount: 1, screenMin: 100 }, 'Still 1 h 40 min a day'],
  ])('compares with %j', (previousWeek, expectedText) => {
    expect(formatDailyComparison(week, previousWeek, 'screenMin', 'en')).toBe(expectedText);
  });

  it('does not say "Still 0 min"', () => {
    const emptyWeek = { dayCount: 7, managedMin: 0 };
    expect(formatDailyComparison(emptyWeek, emptyWeek, 'managedMin', 'en')).toBe(
      'Under 1 min a day',
    );
  });
});

describe('formatDayStatuses', () => {
  it('names the weekdays that were not goal days', () => {
    const statuses = [null, 'met', 'met', 'met', 'shielded', 'missed', 'missed'];
    const days = statuses.map((status) => ({ summary: status && { status } }));
    expect(formatDayStatuses(days, 'en')).toBe(
      '3 goal days. A shield covered Friday. Missed on Saturday and Sunday.',
    );
  });
});
