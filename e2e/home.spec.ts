import { PackageId } from '../dev/scenarios/sampleApps';
import type { AppDriver } from './support/AppDriver';
import { expect, test } from './support/test';

async function readBalanceIndex(app: AppDriver) {
  return Number(
    await app
      .getControl(/^Index \d+/)
      .getByText(/^\d+$/)
      .last()
      .textContent(),
  );
}

test('30 minutes in a managed app lower the ring by about 9 and name the app', async ({ app }) => {
  await app.open({ scenario: 'fully-rested' });
  await expect.poll(() => readBalanceIndex(app)).toBe(99);

  await app.runApp(PackageId.TIKTOK, 30);

  await expect(app.getText('TikTok 30 min in a row: −9')).toBeVisible();
  await expect.poll(() => readBalanceIndex(app)).toBe(90);
});

test('revoked access pauses Home until it is turned on again', async ({ app, page }) => {
  page.on('dialog', (dialog) => dialog.accept());
  await app.open({ scenario: 'access-revoked' });
  await expect(app.getText('No data since 13:20')).toBeVisible();

  await app.tap('Turn on usage access');

  await expect(app.getControl(/^Index \d+/)).toBeVisible();
});
