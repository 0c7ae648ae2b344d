import type { AppDriver } from '../support/AppDriver';
import { defineScreenshots } from '../support/defineScreenshots';

const openLicenses = (app: AppDriver) => app.tapKeys('settings:title', 'licenses:title');

defineScreenshots('licenses', {
  default: { arrange: openLicenses },
  'license-text': {
    async arrange(app) {
      await openLicenses(app);
      await app.tap('@react-navigation/core');
    },
  },
});
