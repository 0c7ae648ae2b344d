import { MINUTE_MS } from '../../../src/domain/calendar/duration';
import { DEFAULT_GOALS } from '../../../src/domain/goals/goals';
import { previewEdgeLight } from '../../../src/processing/outputs/previewEdgeLight';
import { publishStatus } from '../../../src/processing/outputs/publishStatus';
import { saveGoals } from '../../../src/processing/userChanges';
import { createOutputPhone } from '../../support/createOutputPhone';
import { ESSENTIAL_APP, MANAGED_APP, NEUTRAL_APP } from '../../support/createTestPhone';

/** Returns a phone on which `packageId` has just come to the foreground. */
async function startSession(goals = {}, packageId = MANAGED_APP) {
  const phone = await createOutputPhone({ edgeLightMin: 10, ...goals });
  const startMs = phone.services.clock.getNowMs();
  phone.resumeApp(packageId);
  const listGlowMinutes = () => phone.glowTimesMs.map((timeMs) => (timeMs - startMs) / MINUTE_MS);
  return { ...phone, listGlowMinutes };
}

it('glows at 30 minutes by default, and then every 15', async () => {
  const phone = await startSession(DEFAULT_GOALS);
  await phone.runTasksForMinutes(62);
  expect(phone.listGlowMinutes()).toEqual([30, 45, 60]);
});

it('starts again from the threshold in a new session', async () => {
  const phone = await startSession();
  await phone.runTasksForMinutes(11);
  phone.resumeApp(NEUTRAL_APP);
  await phone.runTasksForMinutes(1);
  phone.resumeApp(MANAGED_APP);
  await phone.runTasksForMinutes(11);
  expect(phone.listGlowMinutes()).toEqual([10, 22]);
});

it('keeps the interval across a restart', async () => {
  const phone = await startSession();
  await phone.runTasksForMinutes(10.2);
  await phone.runTaskAfterRestart();
  expect(phone.listGlowMinutes()).toEqual([10]);
});

it('glows once when two runs race', async () => {
  const phone = await startSession();
  phone.advanceMinutes(10);
  await Promise.all([phone.runTask(), phone.runTask()]);
  expect(phone.listGlowMinutes()).toEqual([10]);
});

it('measures the interval from a glow that came late', async () => {
  const phone = await startSession();
  phone.advanceMinutes(10.5);
  await phone.runTask();
  await phone.runTasksForMinutes(16);
  expect(phone.listGlowMinutes()).toEqual([10.5, 25.5]);
});

it('skips a threshold that a catch-up finds, and glows at the next due time', async () => {
  const phone = await startSession();
  phone.advanceMinutes(14);
  await phone.runTask();
  await phone.runTasksForMinutes(12);
  expect(phone.listGlowMinutes()).toEqual([25]);
});

it('does not glow over the next app when the session ends just before the threshold', async () => {
  const phone = await startSession();
  await phone.runTasksForMinutes(9.9);
  phone.resumeApp(ESSENTIAL_APP);
  await phone.runTasksForMinutes(5);
  expect(phone.listGlowMinutes()).toEqual([]);
});

it('does not glow from a stored session that may have ended', async () => {
  const phone = await startSession();
  await phone.runTasksForMinutes(9);
  phone.advanceMinutes(1);
  await publishStatus(phone.services);
  expect(phone.listGlowMinutes()).toEqual([]);
});

it('waits for a threshold that was raised during the session', async () => {
  const phone = await startSession();
  await phone.runTasksForMinutes(11);
  await saveGoals(phone.services, { ...DEFAULT_GOALS, edgeLightMin: 40 });
  await phone.runTasksForMinutes(30);
  expect(phone.listGlowMinutes()).toEqual([10, 40]);
});

it('cancels the scheduled run when the screen turns off', async () => {
  const phone = await startSession();
  await phone.runTasksForMinutes(4);
  expect(phone.services.statusService.scheduledDelayMs).toBe(6 * MINUTE_MS);
  phone.keepScreenOff(1);
  await phone.runTask();
  expect(phone.services.statusService.scheduledDelayMs).toBeNull();
});

it.each([
  ['in a neutral app', {}, NEUTRAL_APP, true],
  ['when it is turned off', { edgeLightOn: false }, MANAGED_APP, true],
  ['without the overlay permission', {}, MANAGED_APP, false],
])('neither glows nor schedules %s', async (_, goals, packageId, hasOverlay) => {
  const phone = await startSession(goals, packageId);
  phone.services.permissions.setGranted('overlay', hasOverlay);
  await phone.runTasksForMinutes(11);
  expect(phone.listGlowMinutes()).toEqual([]);
  expect(phone.services.statusService.scheduledDelayMs).toBeNull();
});

it('shows a preview without postponing the real glow', async () => {
  const phone = await startSession();
  await previewEdgeLight(phone.services);
  await phone.runTasksForMinutes(11);
  expect(phone.listGlowMinutes()).toEqual([0, 10]);
});
