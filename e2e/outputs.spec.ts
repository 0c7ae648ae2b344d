import { PackageId } from '../dev/scenarios/sampleApps';
import { expect, test } from './support/test';

test('with the app closed, a long session reaches the notification, the widgets and the edge', async ({
  app,
}) => {
  const { page } = app;
  const notifications = page.getByRole('list', { name: 'Notifications' }).getByRole('listitem');
  await app.open({ view: 'outputs', scenario: 'fully-rested' });
  await expect(page.getByRole('img', { name: 'Dorong index 99, Balanced' })).toHaveCount(3);

  await app.runApp(PackageId.TIKTOK, 125);

  await expect(notifications).toHaveText([
    /TikTok 125 min in a row/,
    /Managed time passed 120 min/,
  ]);
  await expect(page.getByRole('img', { name: 'TikTok 125 min in a row' })).toHaveCount(2);
  await expect(app.getText(/\d+ min over/)).toBeVisible();
  // At 30 minutes, and then every 15.
  expect(await page.evaluate(() => window.preview!.phone.services.edgeLight.glows.length)).toBe(7);
});
