import { VERSION_1_BACKUP, VERSION_1_PASSWORD } from '../../__tests__/fixtures/version1';
import type { AppDriver } from '../support/AppDriver';
import { chooseFile, fillField, fillNewPassword, submitPassword } from '../support/backupSteps';
import { defineScreenshots } from '../support/defineScreenshots';

const openImport = (app: AppDriver) =>
  app.tapKeys('settings:title', 'backup:title', 'backup:import.tab');

const waitForKey = (app: AppDriver, key: string) => app.getText(app.translate(key)).waitFor();

async function submitBackup(app: AppDriver, password: string, expectedKey: string) {
  await openImport(app);
  await chooseFile(app, 'dorong-2027-01-11.backup', VERSION_1_BACKUP);
  await submitPassword(app, password);
  await waitForKey(app, expectedKey);
}

defineScreenshots('backup', {
  export: { scenario: 'first-day', arrange: fillNewPassword },
  'export-mismatch': {
    scenario: 'first-day',
    async arrange(app) {
      await fillNewPassword(app);
      await fillField(app, 'backup:password.again', 'test');
      await app.tapKeys('backup:export.action');
    },
  },
  destination: {
    async arrange(app) {
      await fillNewPassword(app);
      await app.tapKeys('backup:export.action');
      await waitForKey(app, 'backup:destination.title');
    },
  },
  restore: { scenario: 'fresh-install', arrange: (app) => app.tapKeys('backup:restore.action') },
  damaged: {
    scenario: 'first-day',
    async arrange(app) {
      await openImport(app);
      await chooseFile(
        app,
        'KakaoTalk_20270111_dorong-2027-01-11 (1).backup',
        VERSION_1_BACKUP.subarray(0, -1),
      );
      await waitForKey(app, 'backup:import.failure.damaged');
    },
  },
  'wrong-password': {
    scenario: 'first-day',
    arrange: (app) => submitBackup(app, 'wrong', 'backup:import.failure.wrongPassword'),
  },
  confirmation: {
    scenario: 'first-day',
    arrange: (app) => submitBackup(app, VERSION_1_PASSWORD, 'backup:confirm.title'),
  },
  deletion: {
    scenario: 'first-day',
    arrange: (app) => app.tapKeys('settings:title', 'backup:delete.action'),
  },
});
