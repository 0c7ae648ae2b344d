import { fireEvent, screen } from '@testing-library/react-native';
import { createTestPhone } from '../../support/createTestPhone';
import {
  flushApp,
  pressButton,
  pressRadio,
  renderApp,
  runInBackground,
} from '../../support/renderApp';

async function openSettings() {
  const phone = await createTestPhone();
  phone.keepScreenOff(60);
  await phone.completeOnboarding();
  await renderApp(phone);
  await pressButton('Settings');
  return phone;
}

const getStatusBarSwitch = () => screen.getByRole('switch', { name: /status bar/ });

it('stores the chosen theme', async () => {
  const phone = await openSettings();

  await pressRadio('Dark');

  expect((await phone.loadState()).settings.theme).toBe('dark');
  expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();
});

it('switches the language at once', async () => {
  await openSettings();

  await pressRadio('Korean');

  expect(screen.getByRole('heading', { name: '설정' })).toBeOnTheScreen();
});

it('does not report a saved language as unsaved when the app labels fail', async () => {
  const phone = await openSettings();
  jest
    .spyOn(phone.services.appCatalog, 'listInstalledApps')
    .mockRejectedValue(new Error('Failed.'));
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});

  await pressRadio('Korean');
  warn.mockRestore();

  expect(screen.getByRole('heading', { name: '설정' })).toBeOnTheScreen();
  expect(screen.queryByText(/wasn’t saved|저\u2060?장\u2060?하/)).toBeNull();
});

it.each([
  ['App grades', 'App grades'],
  ['Goals and edge light', 'Goals'],
])('leads from "%s" to the %s screen', async (rowTitle, heading) => {
  await openSettings();

  await pressButton(rowTitle);

  expect(screen.getByRole('heading', { name: heading })).toBeOnTheScreen();
});

it('reports a failed save and keeps the previous choice', async () => {
  const phone = await openSettings();
  jest.spyOn(phone.services.database, 'write').mockRejectedValueOnce(new Error('disk I/O error'));

  await pressRadio('Dark');

  expect(screen.getByText('That wasn’t saved. Try again.')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'System' })).toBeChecked();
});

it('stores the status-bar switch', async () => {
  const phone = await openSettings();

  fireEvent.press(getStatusBarSwitch());
  await flushApp();

  expect((await phone.loadState()).settings.statusBarOn).toBe(false);
});

it('disables the status-bar switch when notifications are denied', async () => {
  const phone = await openSettings();

  await runInBackground(phone, () => phone.services.permissions.setGranted('notifications', false));

  expect(getStatusBarSwitch()).toBeDisabled();
  expect(getStatusBarSwitch()).not.toBeChecked();
});

it('opens the settings page of a granted permission', async () => {
  const { services } = await openSettings();

  await pressButton(/^Usage access, On/);

  expect(services.permissions.prompts).toEqual([
    { method: 'openSettings', permission: 'usageAccess' },
  ]);
});

it('requests a denied permission', async () => {
  const phone = await openSettings();
  const { permissions } = phone.services;
  await runInBackground(phone, () => permissions.setGranted('overlay', false));

  await pressButton(/^Display over apps, Off/);

  expect(permissions.prompts).toEqual([{ method: 'request', permission: 'overlay' }]);
});

it('shows the time of the last run', async () => {
  const phone = await openSettings();

  await runInBackground(phone, () => phone.advanceMinutes(25));

  expect(screen.getByLabelText('Running, Last update: 10:25')).toBeOnTheScreen();
});

it('shows the last run that had access while tracking is paused', async () => {
  const phone = await openSettings();

  await runInBackground(phone, () => {
    phone.services.permissions.setGranted('usageAccess', false);
    phone.advanceMinutes(25);
  });

  expect(screen.getByLabelText(/^Paused.*Last update: 10:00$/)).toBeOnTheScreen();
});

it('links to App info only while the battery is restricted', async () => {
  const phone = await openSettings();
  const { permissions } = phone.services;
  expect(screen.queryByText('Battery use is restricted')).toBeNull();

  await runInBackground(phone, () => (permissions.hasBatteryRestriction = true));
  await pressButton(/^Battery use is restricted/);

  expect(permissions.prompts).toEqual([{ method: 'openAppInfo', permission: null }]);
});

it('shows the not-medical notice and the version', async () => {
  const { services } = await openSettings();

  expect(screen.getByText(/not a medical tool/)).toBeOnTheScreen();
  expect(screen.getByText(`Version ${services.deviceInfo.appVersion}`)).toBeOnTheScreen();
});

describe('Delete all data', () => {
  it('keeps the data when it is cancelled', async () => {
    const phone = await openSettings();
    await pressButton('Delete all data');
    await pressButton('Cancel');

    expect((await phone.loadState()).settings.onboarded).toBe(true);
  });

  it('starts onboarding after the confirmation', async () => {
    const { services } = await openSettings();
    await pressButton('Delete all data');
    await pressButton('Delete everything');

    expect(await screen.findByRole('button', { name: 'Get started' })).toBeOnTheScreen();
    expect(services.flagCache.flags).toBeNull();
  });
});
