import type { AppDriver } from './support/AppDriver';
import { BACKUP_PASSWORD, chooseFile, exportBackup, submitPassword } from './support/backupSteps';
import { expect, test } from './support/test';

async function finishOnboarding(app: AppDriver) {
  for (const permission of ['usageAccess', 'notifications', 'overlay'] as const) {
    await app.setPermission(permission, true);
    await app.tapKeys('onboarding:continue');
  }
  await app.tapKeys('onboarding:goals.finish');
}

test('moves the streak to a new phone through a renamed file', async ({ app }) => {
  await app.open();
  const streakLabel = await app.getControl(/streak/i).getAttribute('aria-label');
  const backup = await exportBackup(app);
  await expect(app.getText('Backup saved')).toBeVisible();

  await app.open({ scenario: 'fresh-install' });
  await app.tap('Restore from a backup');
  await chooseFile(app, 'photo.jpg', backup);
  await submitPassword(app, 'wrong');
  await expect(app.getText('Password incorrect')).toBeVisible();
  await submitPassword(app, BACKUP_PASSWORD);
  await expect(app.getText('days of history, from')).toBeVisible();
  await app.tap('Replace all data');
  await expect(app.getText('Backup restored')).toBeVisible();
  await finishOnboarding(app);

  await expect(app.getControl(streakLabel!)).toBeVisible();
});

test('restores a backup after the key is lost', async ({ app }) => {
  await app.open();
  const backup = await exportBackup(app);

  await app.open({ scenario: 'lost-key' });
  await app.tap('Restore from a backup');
  await chooseFile(app, 'dorong.backup', backup);
  await submitPassword(app, BACKUP_PASSWORD);
  await app.tap('Replace all data');
  await expect(app.getText('Backup restored')).toBeVisible();
  await finishOnboarding(app);

  await expect(app.getControl('Settings')).toBeVisible();
  await expect(app.getText('Building your index')).toBeHidden();
});

test('starts with no history after deleting all data', async ({ app }) => {
  await app.open();
  await app.tapKeys('settings:title', 'backup:delete.action', 'backup:delete.confirm');
  await expect(app.getText('All data deleted')).toBeVisible();

  await app.reload();
  await app.tap('Get started');
  await finishOnboarding(app);

  await expect(app.getText('Building your index')).toBeVisible();
});
