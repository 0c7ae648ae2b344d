import { defineScreenshots } from '../support/defineScreenshots';

defineScreenshots('startup', {
  'key-store-down': { scenario: 'key-store-down' },
  'lost-key': { scenario: 'lost-key' },
  'erase-confirmation': { scenario: 'lost-key', arrange: (app) => app.tapKeys('startup:erase.action') },
});
