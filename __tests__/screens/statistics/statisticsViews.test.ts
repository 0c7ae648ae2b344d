import { addDays } from '../../../src/domain/calendar/localDate';
import { stripEmphasis } from '../../../src/i18n/markup';
import { buildStatisticsView } from '../../../src/screens/statistics/statisticsViews';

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
