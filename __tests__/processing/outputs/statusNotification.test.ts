import { handleBackgroundTask } from '../../../src/processing/taskHandlers';
import { updateSettings } from '../../../src/processing/userChanges';
import { createOutputPhone } from '../../support/createOutputPhone';
import { ESSENTIAL_APP, MANAGED_APP } from '../../support/createTestPhone';

async function createPhoneAfterSession() {
  const phone = await createOutputPhone();
  phone.keepScreenOff(24 * 60);
  phone.unlockScreen();
  phone.runApp(MANAGED_APP, 48);
  await phone.runTask();
  return phone;
}

it('shows the index as its icon and the reason as its text, and more when expanded', async () => {
  const { services } = await createPhoneAfterSession();
  expect(services.statusService.notification).toMatchObject({
    channel: 'index',
    iconText: '83',
    title: 'Balanced · 83',
    text: 'TikTok 48 min in a row: −16',
    expandedText: [
      'TikTok 48 min in a row: −16',
      'Screen off ~42 min → back to 93',
      'Managed time: 48 / 120 min',
      'Unlocks: 1 / 80',
    ].join('\n'),
  });
});

it('names no app on the lock screen or in the stored start-up text', async () => {
  const { services } = await createPhoneAfterSession();
  const { title, lockScreenText, startupTitle } = services.statusService.notification!;
  expect([title, lockScreenText, startupTitle].join()).not.toContain('TikTok');
});

it('follows the app’s language', async () => {
  const phone = await createPhoneAfterSession();
  await updateSettings(phone.services, { language: 'ko' });
  await phone.runTask();
  expect(phone.services.statusService.notification?.text).toBe('TikTok 48분 연속 사용: −16');
});

it('is not posted again while its content stays the same', async () => {
  const phone = await createOutputPhone();
  phone.resumeApp(ESSENTIAL_APP);
  await phone.runTasksForMinutes(1);
  const show = jest.spyOn(phone.services.statusService, 'show');
  await phone.runTasksForMinutes(10);
  expect(show).not.toHaveBeenCalled();
});

it('is posted again after Android removed it', async () => {
  const phone = await createOutputPhone();
  phone.services.statusService.notification = null;
  await phone.runTask();
  expect(phone.services.statusService.notification).not.toBeNull();
});

it('is not posted at every run while Android hides it for lack of permission', async () => {
  const phone = await createOutputPhone();
  const { permissions, statusService } = phone.services;
  permissions.setGranted('notifications', false);
  await phone.runTask();
  statusService.notification = null;
  await phone.runTask();
  expect(statusService.notification).toBeNull();
});

it('retries a start of the service that Android refused', async () => {
  const phone = await createOutputPhone();
  phone.services.statusService.isRunning = false;
  await phone.runTask();
  expect(phone.services.statusService.isRunning).toBe(true);
});

it.each([
  // statusBarOn, notifications, edgeLightOn, overlay, usageAccess, expected title
  [true, true, false, false, true, 'Balanced · 80'],
  [false, true, true, true, true, 'Edge light is on'],
  [true, false, true, true, true, 'Edge light is on'],
  [true, true, true, true, false, 'Paused'],
  [false, true, true, true, false, undefined],
  [false, true, true, false, true, undefined],
  [false, true, false, true, true, undefined],
  [true, false, false, true, true, undefined],
])(
  'with index %s, notifications %s, edge light %s, overlay %s and usage access %s, shows %s',
  async (statusBarOn, notifications, edgeLightOn, overlay, usageAccess, expectedTitle) => {
    const phone = await createOutputPhone({ edgeLightOn });
    const { permissions, statusService } = phone.services;
    permissions.granted = { notifications, overlay, usageAccess };
    await updateSettings(phone.services, { statusBarOn });
    await phone.runTask();
    expect(statusService.notification?.title).toBe(expectedTitle);
    expect(statusService.isRunning).toBe(expectedTitle !== undefined);
  },
);

it('uses the low-importance channel and no index for the edge light alone', async () => {
  const phone = await createOutputPhone();
  await updateSettings(phone.services, { statusBarOn: false });
  await phone.runTask();
  expect(phone.services.statusService.notification).toMatchObject({
    channel: 'background',
    iconText: null,
  });
});

it('after process death, counts the missed session and returns without a service or a late glow', async () => {
  const phone = await createOutputPhone({ edgeLightMin: 10 });
  const { statusService, edgeLight } = phone.services;
  await statusService.stop();
  statusService.canStart = false;
  phone.advanceMinutes(10);
  phone.runApp(MANAGED_APP, 30);
  phone.advanceMinutes(20);
  await handleBackgroundTask({ ...phone.services });

  expect(statusService.notification?.expandedText).toContain('Managed time: 30 / 120 min');
  expect(statusService.isRunning).toBe(false);
  expect(edgeLight.glows).toEqual([]);
});
