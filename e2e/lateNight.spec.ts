import { PackageId } from '../dev/scenarios/sampleApps';
import { openIndexDetail } from './support/charts';
import { expect, test } from './support/test';

test('a binge past midnight is carried over, and every screen shows one recovery', async ({
  app,
}) => {
  await app.open({ scenario: 'first-day', time: '2026-03-19T20:00' });

  await app.runApp(PackageId.TIKTOK, 270);
  await expect(app.getText('Your index is at its lowest after TikTok.')).toBeVisible();
  await expect(app.getText('Carried over from last night')).toBeVisible();

  await app.turnScreenOff(45);
  await expect(app.getControl('Index 12, Time to rest, +11 in the last hour')).toBeVisible();
  await expect(app.getText('Screen off for 45 min: +11')).toBeVisible();

  await openIndexDetail(app);
  await expect(app.page.getByLabel('Deep rest, 00:30 · 45 min, +11')).toBeVisible();
});
