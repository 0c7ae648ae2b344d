import type { AppDriver } from '../support/AppDriver';
import { defineScreenshots } from '../support/defineScreenshots';

const openSettings = (app: AppDriver) => app.tapKeys('settings:title');

defineScreenshots('settings', {
  default: { isFullHeight: true, arrange: openSettings },
  restricted: {
    scenario: 'access-revoked',
    isFullHeight: true,
    async arrange(app) {
      await app.setPermission('notifications', false);
      await app.setPermission('overlay', false);
      await app.page.evaluate(() => window.preview!.phone.setBatteryRestricted(true));
      await openSettings(app);
    },
  },
});
