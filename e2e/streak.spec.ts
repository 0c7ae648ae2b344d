import { MINUTES_PER_DAY } from '../src/domain/calendar/duration';
import { expect, test } from './support/test';

test('a shielded day shows the goal that it broke', async ({ app }) => {
  await app.open();
  await app.tap(/-day streak/);
  await app.tap('Monday 16 March, Shielded');

  await expect(app.getText('A shield covered this day')).toBeVisible();
  await expect(
    app.page.getByLabel(/^Managed time, \d+ min, Goal: up to 120 min, Not kept/),
  ).toBeVisible();
});

test('a new stage is celebrated once, across a restart', async ({ app }) => {
  await app.open({ scenario: 'first-day' });
  await app.turnScreenOff(4 * MINUTES_PER_DAY);
  await expect(app.getText('Dorong is a hatchling.')).toBeVisible();
  await app.tapKeys('streak:celebration.dismiss');
  await expect(app.page.getByRole('dialog')).toBeHidden();

  await app.reload();

  await expect(app.getControl(/-day streak/)).toBeVisible();
  await expect(app.page.getByRole('dialog')).toBeHidden();
});
