import { DEFAULT_GOALS } from '../../../src/domain/goals/goals';
import { publishStatus } from '../../../src/processing/outputs/publishStatus';
import { resumeAfterRestore } from '../../../src/processing/resumeAfterRestore';
import { handleServiceTask } from '../../../src/processing/taskHandlers';
import { saveGoals } from '../../../src/processing/userChanges';
import { createOutputPhone } from '../../support/createOutputPhone';
import { createTestPhone, MANAGED_APP, type TestPhone } from '../../support/createTestPhone';

const LATE_EVENING = { startTime: '2027-01-04T22:00:00Z' };

function listTitles({ services }: Pick<TestPhone, 'services'>) {
  return services.notifier.postedNotices.map(({ title }) => title);
}

/** Returns a phone that has passed its unlock goal and has not run since. */
async function createPhoneOverLimit() {
  const phone = await createOutputPhone({ unlocks: 1 }, LATE_EVENING);
  phone.repeatUnlock(2);
  return phone;
}

it('posts when managed time passes the limit, not when it equals it', async () => {
  const phone = await createOutputPhone({ managedMin: 5 });
  phone.resumeApp(MANAGED_APP);
  await phone.runTasksForMinutes(5);
  expect(listTitles(phone)).toEqual([]);
  await phone.runTasksForMinutes(1);
  expect(listTitles(phone)).toEqual(['Managed time passed 5 min']);
});

it('does not say "passed 0" for a limit of 0', async () => {
  const phone = await createOutputPhone({ unlocks: 0 });
  phone.repeatUnlock(1);
  await phone.runTask();
  expect(listTitles(phone)).toEqual(['You unlocked your phone today']);
});

it('keeps a separate notice for each goal', async () => {
  const phone = await createOutputPhone({ floor: 75, managedMin: 5 });
  phone.resumeApp(MANAGED_APP);
  await phone.runTasksForMinutes(30);
  expect(phone.services.notifier.visibleNotices.map(({ title }) => title)).toEqual([
    'Managed time passed 5 min',
    'Your index fell below 75',
  ]);
});

it('posts once when two runs race', async () => {
  const phone = await createPhoneOverLimit();
  await Promise.all([phone.runTask(), phone.runTask()]);
  expect(listTitles(phone)).toHaveLength(1);
});

it('neither repeats nor dismisses the notice after a restart', async () => {
  const phone = await createPhoneOverLimit();
  await phone.runTask();
  await phone.runTaskAfterRestart();
  expect(listTitles(phone)).toHaveLength(1);
  expect(phone.services.notifier.visibleNotices).toHaveLength(1);
});

it('posts again on the next day', async () => {
  const phone = await createPhoneOverLimit();
  await phone.runTask();
  phone.keepScreenOff(8 * 60);
  phone.repeatUnlock(2);
  await phone.runTask();
  expect(listTitles(phone)).toHaveLength(2);
  expect(phone.services.notifier.visibleNotices).toHaveLength(1);
});

it('posts nothing for a past day that a catch-up finds', async () => {
  const phone = await createPhoneOverLimit();
  phone.keepScreenOff(8 * 60);
  await phone.runTask();
  expect(listTitles(phone)).toEqual([]);
});

it('posts nothing from stored totals of a day that has ended', async () => {
  const phone = await createPhoneOverLimit();
  await phone.processUsage();
  phone.keepScreenOff(8 * 60);
  await publishStatus(phone.services);
  expect(listTitles(phone)).toEqual([]);
});

it('posts nothing for an index that was under the floor at midnight', async () => {
  const phone = await createOutputPhone({ floor: 70, managedMin: 720 }, LATE_EVENING);
  phone.runApp(MANAGED_APP, 130);
  await phone.runTask();
  expect((await phone.loadReading()).today.minIndex).toBeLessThan(70);
  expect(listTitles(phone)).toEqual([]);
});

it('posts nothing for a limit that was passed before onboarding', async () => {
  const phone = await createTestPhone();
  phone.runApp(MANAGED_APP, 30);
  await phone.completeOnboarding({ managedMin: 5 });
  await handleServiceTask(phone.services);
  expect(listTitles(phone)).toEqual([]);
});

it('posts nothing for a limit that was passed before a restore', async () => {
  const phone = await createPhoneOverLimit();
  await phone.processUsage();
  await phone.services.database.write((sql) => resumeAfterRestore(sql, phone.services.clock));
  await publishStatus(phone.services);
  expect(listTitles(phone)).toEqual([]);
});

it('posts no late notice when notifications are allowed afterwards', async () => {
  const phone = await createPhoneOverLimit();
  phone.services.permissions.setGranted('notifications', false);
  await phone.runTask();
  phone.services.permissions.setGranted('notifications', true);
  await phone.runTask();
  expect(listTitles(phone)).toEqual([]);
});

it('retries a notice that Android rejected', async () => {
  const phone = await createPhoneOverLimit();
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  jest.spyOn(phone.services.notifier, 'postNotice').mockRejectedValueOnce(new Error('rejected'));
  await phone.runTask();
  await phone.runTask();
  warn.mockRestore();
  expect(listTitles(phone)).toHaveLength(1);
});

it('dismisses the notice when the limit is raised', async () => {
  const phone = await createPhoneOverLimit();
  await phone.runTask();
  await saveGoals(phone.services, DEFAULT_GOALS);
  await publishStatus(phone.services);
  expect(phone.services.notifier.visibleNotices).toEqual([]);
});
