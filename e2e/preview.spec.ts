import { expect, test } from './support/test';

test.use({ viewport: { width: 1200, height: 900 } });

test('the control panel passes time, and the phone survives a reload', async ({ app }) => {
  const { page } = app;
  const phoneFrame = page.frameLocator('iframe');
  await page.goto('/?scenario=fully-rested&time=2026-03-19T11:30');

  await page.getByRole('button', { name: 'Use the app' }).click({ timeout: 60_000 });
  await expect(phoneFrame.getByText('TikTok 30 min in a row')).toBeVisible();
  await app.reload();

  await expect(page.getByText('Thu 19 Mar, 12:00')).toBeVisible();
  await expect(phoneFrame.getByText('TikTok 30 min in a row')).toBeVisible();
});
