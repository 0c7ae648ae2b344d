import type { AppDriver } from '../support/AppDriver';
import { dragChart, openStatistics } from '../support/charts';
import { defineScreenshots } from '../support/defineScreenshots';

const openView = (view: string, metric: string) => (app: AppDriver) =>
  app.tapKeys('home:statistics', `statistics:view.${view}`, `statistics:metric.${metric}`);

async function openWithRead(app: AppDriver, outcome: 'pending' | 'failing') {
  await app.getControl(app.translate('home:statistics')).waitFor();
  await app.page.evaluate((isFailing) => {
    const { database } = window.preview!.phone.services;
    const { read } = database;
    database.read = (operation) => {
      if (operation.name !== 'loadStatistics') return read(operation);
      return isFailing ? Promise.reject(new Error('disk I/O error')) : new Promise(() => {});
    };
  }, outcome === 'failing');
  await openStatistics(app);
}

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
  loading: { arrange: (app) => openWithRead(app, 'pending') },
  error: { arrange: (app) => openWithRead(app, 'failing') },
  empty: {
    async arrange(app) {
      await openStatistics(app);
      await app.setPermission('usageAccess', false);
      await app.turnScreenOff(31 * 24 * 60);
    },
  },
});
