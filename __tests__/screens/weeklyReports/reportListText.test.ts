import { addDays } from '../../../src/domain/calendar/localDate';
import {
  formatListSentence,
  formatReportSubtitle,
} from '../../../src/screens/weeklyReports/reportListText';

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
