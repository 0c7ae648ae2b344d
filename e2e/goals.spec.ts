import { expect, test } from './support/test';

test.beforeEach(async ({ app }) => {
  await app.open();
  await app.tap('Today’s goals');
});

test('goals set by dragging and typing appear on Home', async ({ app, page }) => {
  const slider = page.getByRole('slider', { name: 'Index floor' });
  const { x, y, height } = (await slider.boundingBox())!;
  await slider.hover();
  await page.mouse.down();
  await page.mouse.move(x - 10, y + height / 2, { steps: 8 });
  await page.mouse.up();
  await page.getByRole('textbox', { name: 'Managed time' }).fill('90');

  await app.tap('Save goals');

  await expect(app.getText('above your floor of 1')).toBeVisible();
  await expect(app.getText('/90')).toBeVisible();
});

test('a held stepper button repeats until the end of the range', async ({ app, page }) => {
  await app.getControl('Increase Glow after').hover();

  await page.mouse.down();

  await expect(page.getByRole('textbox', { name: 'Glow after' })).toHaveValue('120');
});
