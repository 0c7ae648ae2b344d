import type { AppDriver } from '../support/AppDriver';
import { openReports } from '../support/charts';
import { defineScreenshots } from '../support/defineScreenshots';
import { createQueryStates } from '../support/queryStates';

const LATEST_WEEK = /^(9–15 March|3월 9일)/;

const openWeek = (week: RegExp) => async (app: AppDriver) => {
  await openReports(app);
  await app.tap(week);
};

async function showWeeks(app: AppDriver) {
  await openReports(app);
  await app.getControl(LATEST_WEEK).waitFor();
}

defineScreenshots('weeklyReport', {
  default: { isFullHeight: true, arrange: openWeek(/^(16–22 February|2월 16일)/) },
  'partial-week': { isFullHeight: true, arrange: openWeek(/^(9–15 February|2월 9일)/) },
  'extreme-values': {
    scenario: 'extreme-values',
    isFullHeight: true,
    async arrange(app) {
      await app.turnScreenOff(4 * 24 * 60);
      await openWeek(/^(16–22 March|3월 16일)/)(app);
    },
  },
  ...createQueryStates((app) => app.tap(LATEST_WEEK), showWeeks),
});
