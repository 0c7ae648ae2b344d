import type { AppDriver } from '../support/AppDriver';
import { dragChart, openStatistics } from '../support/charts';
import { defineScreenshots } from '../support/defineScreenshots';
import { createQueryStates } from '../support/queryStates';

const openView = (view: string, metric: string) => (app: AppDriver) =>
  app.tapKeys('home:statistics', `statistics:view.${view}`, `statistics:metric.${metric}`);

defineScreenshots('statistics', {
  'hourly-index': { scenario: 'recent-gap', isFullHeight: true, arrange: openStatistics },
  'hourly-screen': { arrange: openView('hourly', 'screenMin') },
  'daily-managed': {
    async arrange(app) {
      await openView('daily', 'managedMin')(app);
      await dragChart(app, 0.8);
    },
  },
  'daily-index': { arrange: openView('daily', 'avgIndex') },
  'weekday-unlocks': { arrange: openView('weekday', 'unlocks') },
  'first-day': {
    scenario: 'first-day',
    isFullHeight: true,
    arrange: openView('daily', 'screenMin'),
  },
  'first-day-weekday': { scenario: 'first-day', arrange: openView('weekday', 'avgIndex') },
  'extreme-values': {
    scenario: 'extreme-values',
    isFullHeight: true,
    arrange: openView('daily', 'unlocks'),
  },
  'first-week': {
    scenario: 'first-day',
    async arrange(app) {
      await openView('weekday', 'screenMin')(app);
      await app.turnScreenOff(12 * 60);
    },
  },
  empty: {
    async arrange(app) {
      await openStatistics(app);
      await app.setPermission('usageAccess', false);
      await app.turnScreenOff(31 * 24 * 60);
    },
  },
  ...createQueryStates(openStatistics),
});
