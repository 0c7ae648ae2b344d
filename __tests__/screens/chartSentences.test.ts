import { addDays } from '../../src/domain/calendar/localDate';
import { formatTrendSentence } from '../../src/screens/appTrend/appTrendView';
import {
  formatDailyComparison,
  formatDayStatuses,
} from '../../src/screens/weeklyReport/reportText';
import {
  formatListSentence,
  formatReportSubtitle,
} from '../../src/screens/weeklyReports/reportListText';

describe('formatTrendSentence', () => {
  it.each([
    [null, null, 'Clips has taken <em>3 min</em> so far today.'],
    [50, null, 'Clips has taken <em>50 min</em> a day lately.'],
    [50, 55, 'Clips took <em>50 min</em> a day over the last 7 full days, down from 55 min.'],
    [50, 0, 'Clips took <em>50 min</em> a day over the last 7 full days, up from 0 min.'],
  ])(
    'describes averages of %p after %p',
    (recentWeekAverageMin, previousWeekAverageMin, expectedText) => {
      const trend = { isUsed: true, todayMin: 3, recentWeekAverageMin, previousWeekAverageMin };
      expect(formatTrendSentence({ app: { label: 'Clips' }, trend }, 'en')).toBe(expectedText);
    },
  );
});

describe('formatListSentence', () => {
  const reports = Array.from({ length: 12 }, (_, weeksAgo) => ({
    weekStart: addDays('2027-01-04', -7 * weeksAgo),
    avgIndex: 90 - weeksAgo,
  }));
  const formatSentence = (list) =>
    formatListSentence({ reports, currentWeekStart: '2027-01-11', ...list }, reports[0], 'en');

  it('says "so far" when it has compared every report', () => {
    expect(formatSentence({ hasMore: false })).toMatch(/most balanced<\/em> so far/);
  });

  it('names the weeks compared when older reports exist', () => {
    expect(formatSentence({ hasMore: true })).toMatch(/most balanced<\/em> in 12 weeks/);
  });

  it('does not call an older report last week', () => {
    expect(formatSentence({ currentWeekStart: '2027-02-01' })).toMatch(/in your latest report/);
  });
});

describe('formatReportSubtitle', () => {
  it('gives the change and the days of a partial week', () => {
    const report = { daysMet: 1, dayCount: 3, avgIndex: 74, prevAvgIndex: 79 };
    expect(formatReportSubtitle(report, 'en')).toBe('1 goal day · down 5 · 3 days of data');
  });
});

describe('formatDailyComparison', () => {
  const week = { dayCount: 7, screenMin: 700 };

  it.each([
    [null, '1 h 40 min a day'],
    [{ dayCount: 2, screenMin: 270 }, '35 min less a day'],
    [{ dayCount: 1, screenMin: 100 }, 'Still 1 h 40 min a day'],
  ])('compares with %j', (previousWeek, expectedText) => {
    expect(formatDailyComparison(week, previousWeek, 'screenMin', 'en')).toBe(expectedText);
  });
});

describe('formatDayStatuses', () => {
  it('names the weekdays that were not goal days', () => {
    const statuses = [null, 'met', 'met', 'met', 'shielded', 'missed', 'missed'];
    const days = statuses.map((status) => ({ summary: status && { status } }));
    expect(formatDayStatuses(days, 'en')).toBe(
      '3 goal days. A shield covered Friday. Missed on Saturday, Sunday.',
    );
  });
});
