import { formatTrendSentence } from '../../../src/screens/appTrend/appTrendView';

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
