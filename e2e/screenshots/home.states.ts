import { PackageId } from '../../dev/scenarios/sampleApps';
import type { AppDriver } from '../support/AppDriver';
import { defineScreenshots } from '../support/defineScreenshots';

async function failNextRefresh({ page }: AppDriver) {
  await page.evaluate(() => {
    const { usageSource, appLifecycle } = window.preview!.phone.services;
    usageSource.queryEvents = () => Promise.reject(new Error('database or disk is full'));
    appLifecycle.setForeground(true);
  });
}

defineScreenshots('home', {
  balanced: {},
  drifting: { scenario: 'drifting' },
  'time-to-rest': { scenario: 'heavy-evening' },
  'fully-rested': { scenario: 'fully-rested' },
  building: { scenario: 'first-day' },
  'access-revoked': { scenario: 'access-revoked' },
  'carried-over': { scenario: 'heavy-evening', arrange: (app) => app.turnScreenOff(60) },
  'extreme-values': { scenario: 'extreme-values', isFullHeight: true },
  elder: {
    async arrange(app) {
      await app.turnScreenOff(75 * 24 * 60);
      await app.tapKeys('streak:celebration.dismiss');
      await app.runApp(PackageId.TIKTOK, 130);
    },
  },
  'disk-full': { arrange: failNextRefresh },
});
