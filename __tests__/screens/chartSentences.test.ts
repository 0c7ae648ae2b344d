import { addDays } from '../../src/domain/calendar/localDate';
import { stripEmphasis } from '../../src/i18n/markup';
import { formatTrendSentence } from '../../src/screens/appTrend/appTrendView';
import { formatTimelineSentence } from '../../src/screens/indexDetail/formatTimelineSentence';
import { buildStatisticsView } from '../../src/screens/statistics/statisticsViews';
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
    [50, 55, 'Clips took <em>50 min</em> a day over the past 7 days, down from 55 min.'],
    [50, 0, 'Clips took <em>50 min</em> a day over the past 7 days, up from under 1 min.'],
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

describe('formatTimelineSentence', () => {
  it.each([
    [[99, 53], false, 'Your index is 53, down from a high of 99.'],
    [[53, 99], false, 'Your index is 99, up from a low of 53.'],
    [[99, 53, 70], false, 'Your index is 70, after a low of 53 and a high of 99.'],
    [[99, 53], true, 'Before the pause, your index ranged from 53 to 99.'],
    [[80, 80], false, 'Your index has stayed at 80.'],
  ])('describes %j when isPaused is %p', (values, isPaused, expectedText) => {
    expect(stripEmphasis(formatTimelineSentence(values, isPaused, 'en'))).toBe(expectedText);
  });
});

describe('the sentence of Statistics', () => {
  it.each([
    ['hourly', [0], 'No unlocks so far today.'],
    ['hourly', [1], 'You have unlocked your phone once so far today.'],
    ['daily', [9, 1], 'You unlocked your phone 9 times yesterday.'],
    ['daily', [8, 4, 1], 'You unlocked your phone 6 times a day over the last 2 days.'],
    ['daily', [0, 0, 1], 'You unlocked your phone less than once a day over the last 2 days.'],
    ['weekday', [8, 4, 1], 'You unlock most on Mondays, about 8 times.'],
    ['weekday', [8, 8, 2, 1], 'You unlocked your phone 6 times a day over the last 3 days.'],
  ] as const)(
    'in the %s view, describes daily unlocks of %j',
    (viewName, unlockCounts, expectedText) => {
      const days = unlockCounts.map((unlocks, dayIndex) => {
        const date = addDays('2027-01-04', dayIndex);
        return { date, summary: { date, unlocks, closed: dayIndex < unlockCounts.length - 1 } };
      });
      const statistics = { days, limits: { unlocks: 80 }, todayHours: [], pastHours: [] };
      const { sentence } = buildStatisticsView(viewName, {
        statistics,
        metric: 'unlocks',
        currentHour: 9,
        language: 'en',
      });
      expect(stripEmphasis(sentence)).toBe(expectedText);
    },
  );
});
