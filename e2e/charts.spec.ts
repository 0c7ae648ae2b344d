import { PackageId } from '../dev/scenarios/sampleApps';
import {
  dragChart,
  getChart,
  openIndexDetail,
  openReports,
  openStatistics,
} from './support/charts';
import { expect, test } from './support/test';

test('Index Detail explains a gap under the finger', async ({ app }) => {
  await app.open({ scenario: 'recent-gap' });
  await openIndexDetail(app);
  await dragChart(app, 0.66);

  await expect(app.getText('Usage access was off')).toBeVisible();
});

test('Index Detail lists a new session among the largest drops', async ({ app }) => {
  await app.open({ scenario: 'fully-rested' });
  await openIndexDetail(app);
  await app.runApp(PackageId.TIKTOK, 60);

  await expect(app.page.getByLabel('TikTok, Managed, 11:30 · 1 h, −21')).toBeVisible();
});

test('Statistics reads the bar that is tapped', async ({ app }) => {
  await app.open();
  await openStatistics(app);
  await app.tap('Weekday');
  await app.tap('Unlocks');
  await getChart(app).click({ position: { x: 270, y: 100 } });

  await expect(app.getText('Sundays in the last 30 days')).toBeVisible();
});

test('an app is found by search, and regraded from its trend', async ({ app }) => {
  await app.open();
  await openStatistics(app);
  await app.tap('Find another app');
  await app.page.getByRole('textbox').fill(' cafe');
  await app.tap('Café Finder');
  await app.tap('Grade, Neutral');
  await app.tap('Essential');
  await expect(app.getControl('Grade, Essential')).toBeVisible();

  await app.tap('All app grades');

  await expect(app.page.getByRole('heading', { name: 'App grades' })).toBeVisible();
});

test('a partial week says how many days it covers', async ({ app }) => {
  await app.open();
  await openReports(app);
  await app.tap(/^9–15 February.*6 days of data/);

  await expect(app.getText('This report covers 6 days with data.')).toBeVisible();
  await expect(app.page.getByRole('heading', { name: 'Most used apps' })).toBeVisible();
});

test('the first report replaces the empty state on Monday', async ({ app }) => {
  await app.open({ scenario: 'first-day' });
  await openReports(app);
  await expect(app.getText('First report after your first full week.')).toBeVisible();

  await app.turnScreenOff(4 * 1440);

  await expect(app.getText('16–22 March')).toBeVisible();
});
