import type { AppDriver } from '../support/AppDriver';
import { defineScreenshots } from '../support/defineScreenshots';

const openBugReport = (app: AppDriver) => app.tapKeys('settings:title', 'bugReport:title');

async function writeBugReport(app: AppDriver) {
  await openBugReport(app);
  const description = {
    en: 'The widget still showed last night’s number after I restarted my phone.',
    ko: '휴대폰을 다시 켰는데 위젯에 어젯밤 숫자가 그대로 보여요.',
  };
  await app.page.getByRole('textbox').fill(description[app.language]);
}

defineScreenshots('bugReport', {
  default: { arrange: writeBugReport },
  invalid: {
    async arrange(app) {
      await openBugReport(app);
      await app.tapKeys('bugReport:details.title', 'bugReport:share');
    },
  },
  'unsaved-edits': {
    async arrange(app) {
      await writeBugReport(app);
      await app.tapKeys('common:back');
    },
  },
});
