import type { AppDriver } from '../support/AppDriver';
import { defineScreenshots } from '../support/defineScreenshots';

async function typeUnlockLimit(app: AppDriver, text: string) {
  await app.tapKeys('home:goals.title');
  await app.page.getByRole('textbox', { name: app.translate('goals:unlocks.title') }).fill(text);
}

defineScreenshots('goals', {
  default: { arrange: (app) => app.tapKeys('home:goals.title'), isFullHeight: true },
  'invalid-without-permission': {
    arrange: async (app) => {
      await app.setPermission('overlay', false);
      await typeUnlockLimit(app, '800');
    },
  },
  'unsaved-edits': {
    arrange: async (app) => {
      await typeUnlockLimit(app, '60');
      await app.tapKeys('common:back');
    },
  },
});
