import { act, screen } from '@testing-library/react-native';
import { MINUTE_MS } from '../../../src/domain/calendar/duration';
import { updateSettings } from '../../../src/processing/userChanges';
import { createTestPhone, MANAGED_APP } from '../../support/createTestPhone';
import { flushApp, runInBackground, pressButton, renderApp } from '../../support/renderApp';

/** Returns an onboarded phone whose index is 71 after 30 minutes in a managed app. */
async function createPhoneAt71(goals = {}) {
  const phone = await createTestPhone();
  phone.runApp(MANAGED_APP, 30);
  await phone.completeOnboarding(goals);
  return phone;
}

const getRing = (balanceIndex: number) =>
  screen.getByRole('button', { name: new RegExp(`^Index ${balanceIndex},`) });

it('shows the index, its change, the reason and the recovery estimate', async () => {
  await renderApp(await createPhoneAt71());

  expect(getRing(71)).toHaveAccessibleName('Index 71, Balanced, −9 in the last hour');
  expect(screen.getByText('TikTok 30 min in a row: −9')).toBeOnTheScreen();
  expect(screen.getByText('Screen off ~42 min → up to 81')).toBeOnTheScreen();
});

it('says how much data the index has during the first day', async () => {
  const phone = await createPhoneAt71();
  phone.keepScreenOff(6 * 60);
  await renderApp(phone);

  expect(await screen.findByText('Building your index — 6 h of data')).toBeOnTheScreen();
});

it('celebrates an index of 99 with the longest rest', async () => {
  const phone = await createPhoneAt71();
  phone.keepScreenOff(200);
  await renderApp(phone);

  expect(getRing(99)).toHaveAccessibleName('Index 99, At your best, Holding at the top');
  expect(screen.getByText('Fully rested. Your longest rest today: 3 h 20 min')).toBeOnTheScreen();
});

it('counts a passed limit as off track', async () => {
  await renderApp(await createPhoneAt71({ managedMin: 20 }));

  expect(screen.getByText('2 of 3 on track')).toBeOnTheScreen();
  expect(screen.getByText('10 min over')).toBeOnTheScreen();
});

it('says that a limit is reached instead of "0 left"', async () => {
  await renderApp(await createPhoneAt71({ managedMin: 30, unlocks: 0 }));

  expect(screen.getByText('Right at your limit')).toBeOnTheScreen();
  expect(screen.getByText('None so far')).toBeOnTheScreen();
});

it('says that an index under the floor at midnight was carried over', async () => {
  const phone = await createTestPhone({ startTime: '2027-01-04T21:00:00Z' });
  await phone.completeOnboarding();
  phone.runApp(MANAGED_APP, 185);
  await renderApp(phone);

  expect(await screen.findByText('Carried over from last night')).toBeOnTheScreen();
});

it('shows the stored index while processing is still running', async () => {
  const phone = await createPhoneAt71();
  jest.spyOn(phone.services.usageSource, 'queryEvents').mockReturnValue(new Promise(() => {}));
  await renderApp(phone);

  expect(getRing(71)).toBeOnTheScreen();
});

it('shows the progress of a catch-up', async () => {
  const phone = await createPhoneAt71();
  phone.keepScreenOff(2.5 * 24 * 60);
  phone.runApp('com.example.unknown', 1);
  phone.keepScreenOff(1.5 * 24 * 60);
  // The run stops on the third of its four days, where it looks the new app up.
  jest.spyOn(phone.services.appCatalog, 'findApp').mockReturnValue(new Promise(() => {}));
  await renderApp(phone);

  expect(await screen.findByText('Catching up — 50%')).toBeOnTheScreen();
});

it('refreshes on return to the foreground', async () => {
  const phone = await createPhoneAt71();
  await renderApp(phone);

  await runInBackground(phone, () => phone.keepScreenOff(30));

  expect(getRing(77)).toBeOnTheScreen();
});

describe('the minute timer', () => {
  async function renderAndCaptureTimer() {
    const phone = await createPhoneAt71();
    const { mock } = jest.spyOn(globalThis, 'setInterval');
    await renderApp(phone);
    const [onMinute] = mock.calls.find(([, delayMs]) => delayMs === MINUTE_MS)!;
    return { phone, onMinute };
  }

  it('refreshes in the foreground', async () => {
    const { phone, onMinute } = await renderAndCaptureTimer();
    phone.keepScreenOff(30);

    await act(async () => onMinute());
    await flushApp();

    expect(getRing(77)).toBeOnTheScreen();
  });

  it('does no work in the background', async () => {
    const { phone, onMinute } = await renderAndCaptureTimer();
    const write = jest.spyOn(phone.services.database, 'write');
    phone.services.appLifecycle.setForeground(false);

    onMinute();

    expect(write).not.toHaveBeenCalled();
  });
});

it('pauses with a link to the permission when usage access is revoked', async () => {
  const phone = await createPhoneAt71();
  await renderApp(phone);

  await runInBackground(phone, () => phone.services.permissions.setGranted('usageAccess', false));
  await pressButton('Turn on usage access');

  expect(screen.getByText('No data since 09:30')).toBeOnTheScreen();
  expect(phone.services.permissions.prompts).toEqual([
    { method: 'request', permission: 'usageAccess' },
  ]);
});

it('keeps the stored index after a failed run, and recovers on Retry', async () => {
  const phone = await createPhoneAt71();
  phone.keepScreenOff(30);
  jest.spyOn(phone.services.usageSource, 'queryEvents').mockRejectedValueOnce(new Error('Failed.'));
  await renderApp(phone);
  expect(getRing(71)).toBeOnTheScreen();

  await pressButton('Retry');

  expect(getRing(77)).toBeOnTheScreen();
  expect(screen.queryByText(/couldn’t update/)).toBeNull();
});

it('follows a change of the stored language', async () => {
  const phone = await createPhoneAt71();
  await renderApp(phone);

  await act(() => updateSettings(phone.services, { language: 'ko' }));

  expect(await screen.findByRole('button', { name: /^지수 71,/ })).toBeOnTheScreen();
});
