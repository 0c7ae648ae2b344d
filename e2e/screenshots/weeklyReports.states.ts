import type { AppDriver } from '../support/AppDriver';
import { openReports } from '../support/charts';
import { defineScreenshots } from '../support/defineScreenshots';

const openWeek = (week: RegExp) => async (app: AppDriver) => {
  await openReports(app);
  await app.tap(week);
};

defineScreenshots('weeklyReports', {
  list: { arrange: openReports },
  'list-across-years': { time: '2027-01-21', arrange: openReports },
  report: { isFullHeight: true, arrange: openWeek(/^(2–8 March|3월 2일)/) },
  'partial-week': { isFullHeight: true, arrange: openWeek(/^(9–15 February|2월 9일)/) },
  empty: { scenario: 'first-day', arrange: openReports },
});
