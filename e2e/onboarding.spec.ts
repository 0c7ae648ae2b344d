import { expect, test } from './support/test';

test('a fresh install goes through onboarding to Home', async ({ app, page }) => {
  page.on('dialog', (dialog) => dialog.accept());
  await app.open({ scenario: 'fresh-install' });

  await app.tap('Get started');
  await expect(app.getControl('Continue')).toBeDisabled();
  await app.tap('Open usage access');
  await app.tap('Continue');
  await app.tap('Allow notifications');
  await app.tap('Continue');
  await app.tap('Skip');
  await app.tap('Increase Unlocks');
  await app.tap('Start with these goals');

  await expect(app.getControl(/^Index \d+, Balanced/)).toBeVisible();
  await expect(app.getText('/81')).toBeVisible();
  await app.reload();
  await expect(app.getControl('Hatches in 3 goal days')).toBeVisible();
});

test('a lost key is erased after confirmation, and onboarding starts', async ({ app }) => {
  await app.open({ scenario: 'lost-key' });

  await app.tap('Erase and start over');
  await app.tap('Erase everything');

  await expect(app.getControl('Get started')).toBeVisible();
});
