import type { AppDriver } from '../support/AppDriver';
import { openReports, openStatistics } from '../support/charts';
import { defineScreenshots } from '../support/defineScreenshots';
import { createQueryStates } from '../support/queryStates';

async function showReportsLink(app: AppDriver) {
  await openStatistics(app);
  await app.getControl(app.translate('reports:title')).waitFor();
}

defineScreenshots('weeklyReports', {
  default: { arrange: openReports },
  'across-years': { time: '2027-01-21', arrange: openReports },
  empty: { scenario: 'first-day', arrange: openReports },
  ...createQueryStates((app) => app.tapKeys('reports:title'), showReportsLink),
});
