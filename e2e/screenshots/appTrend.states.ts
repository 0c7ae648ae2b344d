import type { AppDriver } from '../support/AppDriver';
import { defineScreenshots } from '../support/defineScreenshots';
import { createQueryStates } from '../support/queryStates';

const openPicker = (app: AppDriver) => app.tapKeys('home:statistics', 'statistics:apps.findApp');

async function openTopApps(app: AppDriver) {
  await app.tapKeys('home:statistics');
  await app.getControl(/^YouTube/).waitFor();
}

async function searchApps(app: AppDriver, searchText: string) {
  await openPicker(app);
  await app.page.getByRole('textbox').fill(searchText);
}

const openApp = (label: RegExp) => async (app: AppDriver) => {
  await openPicker(app);
  await app.tap(label);
};

defineScreenshots('appTrend', {
  default: { isFullHeight: true, arrange: openApp(/^YouTube, .*30/) },
  picker: { arrange: openPicker },
  'no-match': { arrange: (app) => searchApps(app, 'zzz') },
  'first-day': { scenario: 'first-day', arrange: openApp(/^YouTube, .*30/) },
  unused: {
    scenario: 'first-day',
    async arrange(app) {
      const label = { en: 'TikTok', ko: '틱톡' }[app.language];
      await searchApps(app, label);
      await app.tap(label);
    },
  },
  'extreme-values': {
    scenario: 'extreme-values',
    isFullHeight: true,
    arrange: openApp(/^(Wonderful|환상의).*30/),
  },
  ...createQueryStates((app) => app.tap(/^YouTube/), openTopApps),
});
