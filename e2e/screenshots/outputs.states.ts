import { test } from '@playwright/test';
import { PackageId } from '../../dev/scenarios/sampleApps';
import { AppDriver } from '../support/AppDriver';
import { defineScreenshots } from '../support/defineScreenshots';

/** Real launcher sizes, from 2×1 in a dense grid to 3×2. */
const TIGHT_SIZES = [
  { widthDp: 130, heightDp: 50 },
  { widthDp: 130, heightDp: 102 },
  { widthDp: 160, heightDp: 190 },
  { widthDp: 276, heightDp: 50 },
  { widthDp: 203, heightDp: 102 },
  { widthDp: 320, heightDp: 80 },
  { widthDp: 203, heightDp: 220 },
];

async function closeApp({ page }: AppDriver): Promise<void> {
  await page.evaluate(() => window.preview!.save());
  await page.goto('/?view=outputs');
  await page.getByRole('img').nth(2).waitFor();
}

async function placeTightWidgets(app: AppDriver): Promise<void> {
  await closeApp(app);
  await app.page.evaluate((sizes) => window.preview!.phone.placeWidgets(sizes), TIGHT_SIZES);
}

defineScreenshots('outputs', {
  drifting: { scenario: 'drifting', arrange: closeApp },
  notices: {
    arrange: async (app) => {
      await closeApp(app);
      await app.runApp(PackageId.TIKTOK, 120);
    },
  },
  'fully-rested': { scenario: 'fully-rested', arrange: closeApp },
  building: { scenario: 'first-day', arrange: closeApp },
  gap: { scenario: 'recent-gap', arrange: closeApp },
  'extreme-values': { scenario: 'extreme-values', arrange: closeApp },
  'tight-sizes': { scenario: 'drifting', arrange: placeTightWidgets, isFullHeight: true },
  paused: { scenario: 'access-revoked', arrange: closeApp },
  'not-set-up': { scenario: 'fresh-install', arrange: closeApp },
  error: { scenario: 'lost-key', arrange: closeApp },
});

test('widget picker preview', async ({ page }) => {
  await new AppDriver(page).open({ view: 'outputs', scenario: 'five-weeks' });
  await page.addStyleTag({ content: 'body, .outputs { background: none !important }' });
  await page
    .getByRole('img')
    .nth(1)
    .screenshot({ path: 'screenshots/widget-preview.png', omitBackground: true });
});
