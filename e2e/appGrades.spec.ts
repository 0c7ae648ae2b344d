import { expect, test } from './support/test';

test('an app is found, regraded and reset to its preset', async ({ app }) => {
  await app.open();
  await app.tapKeys('home:goals.title', 'appGrades:title');
  await app.page.getByRole('textbox', { name: 'Search apps' }).fill(' tik ');
  await expect(app.getControl('YouTube')).toBeHidden();

  await app.tap('TikTok, Managed');
  await app.tap('Neutral, 30 min in a row costs about 4.');
  await app.tap('TikTok, Neutral, custom');
  await app.tap('Reset to preset');

  await expect(app.getControl('TikTok, Managed')).toBeVisible();
});

test('a Korean name is found while it is being composed', async ({ app }) => {
  await app.open({ language: 'ko' });
  await app.tapKeys('home:goals.title', 'appGrades:title');

  await app.page.getByRole('textbox', { name: '앱 검색' }).fill('캌');

  await expect(app.getControl('카카오톡')).toBeVisible();
  await expect(app.getControl('카메라')).toBeHidden();
});
