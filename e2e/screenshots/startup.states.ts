import type { AppDriver } from '../support/AppDriver';
import { defineScreenshots } from '../support/defineScreenshots';

async function causeRenderError(app: AppDriver) {
  await app.getControl(app.translate('home:goals.title')).waitFor();
  await app.page.evaluate(() => {
    window.preview!.phone.services.database.read = () => Promise.resolve({} as never);
  });
  await app.tapKeys('home:statistics');
}

defineScreenshots('startup', {
  'key-store-down': { scenario: 'key-store-down' },
  'render-error': { arrange: causeRenderError },
  'lost-key': { scenario: 'lost-key' },
  'erase-confirmation': {
    scenario: 'lost-key',
    arrange: (app) => app.tapKeys('startup:erase.action'),
  },
});
