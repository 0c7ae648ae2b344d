import type { AppDriver } from '../support/AppDriver';
import { dragChart, openIndexDetail } from '../support/charts';
import { defineScreenshots } from '../support/defineScreenshots';
import { createQueryStates } from '../support/queryStates';

const openAndDragTo = (fraction: number) => async (app: AppDriver) => {
  await openIndexDetail(app);
  await dragChart(app, fraction);
};

defineScreenshots('indexDetail', {
  default: { scenario: 'drifting', isFullHeight: true, arrange: openIndexDetail },
  scrubbing: { scenario: 'drifting', arrange: openAndDragTo(0.83) },
  gap: { scenario: 'recent-gap', arrange: openAndDragTo(0.66) },
  'first-day': { scenario: 'first-day', arrange: openIndexDetail },
  'extreme-values': { scenario: 'extreme-values', isFullHeight: true, arrange: openAndDragTo(0.8) },
  empty: {
    async arrange(app) {
      await openIndexDetail(app);
      await app.setPermission('usageAccess', false);
      await app.turnScreenOff(25 * 60);
    },
  },
  ...createQueryStates(openIndexDetail),
});
