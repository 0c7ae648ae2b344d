import type { AppDriver } from '../support/AppDriver';
import { defineScreenshots } from '../support/defineScreenshots';

const openSettings = (app: AppDriver) => app.tapKeys('settings:title');
const openBugReport = (app: AppDriver) => app.tapKeys('settings:title', 'bugReport:title');
const openLicenses = (app: AppDriver) => app.tapKeys('settings:title', 'licenses:title');

async function writeBugReport(app: AppDriver) {
  await openBugReport(app);
  const description = {
    en: 'The widget still showed last night’s number after I restarted my phone.',
    ko: '휴대폰을 다시 켰는데 위젯에 어젯밤 숫자가 그대로 보여요.',
  };
  await app.page.getByRole('textbox').fill(description[app.language]);
}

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
  'bug-report': { arrange: writeBugReport },
  'bug-report-empty': {
    async arrange(app) {
      await openBugReport(app);
      await app.tapKeys('bugReport:details.title', 'bugReport:share');
    },
  },
  'bug-report-discard': {
    async arrange(app) {
      await writeBugReport(app);
      await app.tapKeys('common:back');
    },
  },
  licenses: { arrange: openLicenses },
  'license-text': {
    async arrange(app) {
      await openLicenses(app);
      await app.tap('@react-navigation/core');
    },
  },
});
