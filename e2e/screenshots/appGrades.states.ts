import type { AppDriver } from '../support/AppDriver';
import { defineScreenshots } from '../support/defineScreenshots';
import { createQueryStates } from '../support/queryStates';

const openAppGrades = (app: AppDriver) => app.tapKeys('home:goals.title', 'appGrades:title');

async function searchApps(app: AppDriver, query: string) {
  await openAppGrades(app);
  await app.page.getByRole('textbox', { name: app.translate('appGrades:search') }).fill(query);
}

async function regradeInstagram(app: AppDriver) {
  await openAppGrades(app);
  await app.tap('Instagram');
  await app.tap(`${app.translate('grade.neutral')},`);
  await app.page.getByRole('dialog').waitFor({ state: 'hidden' });
}

defineScreenshots('appGrades', {
  default: { arrange: openAppGrades },
  regraded: { arrange: regradeInstagram },
  picker: {
    async arrange(app) {
      await regradeInstagram(app);
      await app.tap('Instagram');
    },
  },
  'no-match': { arrange: (app) => searchApps(app, 'zzz') },
  'extreme-values': { scenario: 'extreme-values', arrange: openAppGrades },
  ...createQueryStates(openAppGrades),
});
