import { expect, test } from './support/test';

test.beforeEach(async ({ app }) => {
  await app.open();
  await app.tap('Settings');
});

test('keeps the chosen theme and language after a restart', async ({ app }) => {
  await app.tap('Dark');
  await app.tap('Korean');
  await expect(app.getControl('한국어')).toBeChecked();

  await app.reload();
  await app.tap('설정');

  await expect(app.getControl('다크')).toBeChecked();
});

test('enables the status-bar switch once notifications are allowed', async ({ app, page }) => {
  await app.setPermission('notifications', false);
  await expect(app.getControl('Index in the status bar')).toBeDisabled();

  page.once('dialog', (dialog) => dialog.accept());
  await app.tap('Notifications, Off');

  await expect(app.getControl('Index in the status bar')).toBeEnabled();
  await expect(app.getControl('Index in the status bar')).toBeChecked();
});

test('shares a bug report, and asks before discarding its text', async ({ app, page }) => {
  await app.tap('Report a bug');
  await page.getByRole('textbox').fill('The widget is stale.');
  await app.tap('Share report');
  await expect
    .poll(() => page.evaluate(() => window.preview!.phone.services.documents.sharedTexts))
    .toEqual([expect.stringMatching(/^The widget is stale\.\n\nDorong \d/)]);

  await app.tap('Back');
  await app.tap('Discard');

  await expect(app.getText('Appearance')).toBeVisible();
});

test('shows the text of a license', async ({ app }) => {
  await app.tap('Open-source licenses');
  await app.tap('@react-navigation/core');

  await expect(app.getText('Permission is hereby granted')).toBeVisible();
});
