import { MINUTE_MS } from '../../../src/domain/calendar/duration';
import { listDates } from '../../../src/domain/calendar/localDate';
import { buildAppTrend } from '../../../src/domain/statistics/appTrend';

/** The last of `dailyMinutes` is the open day; null is a date without data. */
function buildTrend(dailyMinutes: (number | null)[]) {
  const dates = listDates('2027-01-01', dailyMinutes.length);
  const period = dates.map((date, dayIndex) => ({
    date,
    summary: dailyMinutes[dayIndex] === null ? null : { closed: dayIndex < dates.length - 1 },
  }));
  const appDays = dates
    .map((date, dayIndex) => ({ date, durationMs: (dailyMinutes[dayIndex] ?? 0) * MINUTE_MS }))
    .filter(({ durationMs }) => durationMs > 0);
  return buildAppTrend(period, appDays);
}

describe('buildAppTrend', () => {
  it('tells a day without use from a day without data', () => {
    expect(buildTrend([0, null, 5]).days.map(({ minutes }) => minutes)).toEqual([0, null, 5]);
  });

  it('averages the closed days that have data', () => {
    expect(buildTrend([60, 0, null, 500]).averageMin).toBe(30);
  });

  it('has no average on the first day', () => {
    expect(buildTrend([null, 12])).toMatchObject({ todayMin: 12, averageMin: null });
  });

  it('does not compare with a week that has data on only three days', () => {
    expect(buildTrend([5, 5, 5, ...Array(7).fill(50), 3]).previousWeekAverageMin).toBeNull();
  });

  it('compares the seven days before today with the seven before those', () => {
    const trend = buildTrend([900, ...Array(7).fill(55), ...Array(7).fill(50), 3]);
    expect(trend).toMatchObject({ recentWeekAverageMin: 50, previousWeekAverageMin: 55 });
  });
});
