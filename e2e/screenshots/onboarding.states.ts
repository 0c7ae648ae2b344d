import type { AppDriver } from '../support/AppDriver';
import { defineScreenshots, type ScreenState } from '../support/defineScreenshots';

/** Grants usage access, then taps `keys` from the second step on. */
function createGrantedState(...keys: string[]): ScreenState {
  return {
    scenario: 'fresh-install',
    arrange: async (app: AppDriver) => {
      await app.setPermission('usageAccess', true);
      await app.tapKeys('onboarding:intro.start', ...keys);
    },
  };
}

const TO_GOALS = ['onboarding:continue', 'onboarding:skip', 'onboarding:skip'];

defineScreenshots('onboarding', {
  intro: { scenario: 'fresh-install' },
  'usage-access': {
    scenario: 'fresh-install',
    arrange: (app) => app.tapKeys('onboarding:intro.start'),
  },
  'restricted-settings': {
    scenario: 'fresh-install',
    arrange: (app) => app.tapKeys('onboarding:intro.start', 'onboarding:restricted.question'),
  },
  'usage-access-granted': createGrantedState(),
  notifications: createGrantedState('onboarding:continue'),
  overlay: createGrantedState('onboarding:continue', 'onboarding:skip'),
  goals: createGrantedState(...TO_GOALS),
  'first-import': {
    scenario: 'fresh-install',
    arrange: async (app) => {
      await app.page.evaluate(() => {
        window.preview!.phone.services.usageSource.queryEvents = () => new Promise(() => {});
      });
      await createGrantedState(...TO_GOALS, 'onboarding:goals.finish').arrange!(app);
    },
  },
});
