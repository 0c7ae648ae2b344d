import { screen } from '@testing-library/react-native';
import { createTestPhone, MANAGED_APP } from '../../support/createTestPhone';
import { runInBackground, pressButton, renderApp } from '../../support/renderApp';

async function startOnboarding({ hasUsageAccess }: { hasUsageAccess: boolean }) {
  const phone = await createTestPhone();
  phone.services.permissions.granted = {
    usageAccess: hasUsageAccess,
    notifications: false,
    overlay: false,
  };
  phone.runApp(MANAGED_APP, 30);
  await renderApp(phone);
  await pressButton('Get started');
  return phone;
}

async function finishOnboarding() {
  for (const name of ['Continue', 'Skip', 'Skip', 'Start with these goals'])
    await pressButton(name);
}

it('notices usage access on return from Settings', async () => {
  const phone = await startOnboarding({ hasUsageAccess: false });

  await runInBackground(phone, () => phone.services.permissions.setGranted('usageAccess', true));

  expect(screen.getByRole('button', { name: 'Continue' })).toBeEnabled();
});

it('leads to App info for restricted settings', async () => {
  const phone = await startOnboarding({ hasUsageAccess: false });

  await pressButton('Is the switch greyed out?');
  await pressButton('Open App info');

  expect(phone.services.permissions.prompts).toEqual([{ method: 'openAppInfo', permission: null }]);
});

it('says so when the settings page does not open', async () => {
  const phone = await startOnboarding({ hasUsageAccess: false });
  jest.spyOn(phone.services.permissions, 'request').mockRejectedValue(new Error('No activity.'));

  await pressButton('Open usage access');

  expect(screen.getByText(/Couldn’t open that page/)).toBeOnTheScreen();
});

it('ends on Home with the default goals and the imported history', async () => {
  const phone = await startOnboarding({ hasUsageAccess: true });

  await finishOnboarding();

  expect(await screen.findByText('TikTok 30 min in a row: −9')).toBeOnTheScreen();
  expect((await phone.loadState()).goals).toMatchObject({
    floor: 40,
    managedMin: 120,
    unlocks: 80,
  });
});

it('shows progress during the first import', async () => {
  const phone = await startOnboarding({ hasUsageAccess: true });
  jest.spyOn(phone.services.usageSource, 'queryEvents').mockReturnValue(new Promise(() => {}));

  await finishOnboarding();

  expect(screen.getByRole('progressbar', { name: 'Reading your recent days' })).toBeOnTheScreen();
});

it('returns to the goals when the first import fails', async () => {
  const phone = await startOnboarding({ hasUsageAccess: true });
  jest.spyOn(phone.services.usageSource, 'queryEvents').mockRejectedValue(new Error('Failed.'));

  await finishOnboarding();

  expect(screen.getByText('That wasn’t saved. Try again.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Start with these goals' })).toBeEnabled();
});
