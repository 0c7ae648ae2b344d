import { MINUTES_PER_DAY } from '../../src/domain/calendar/duration';
import { createTestPhone, MANAGED_APP } from '../support/createTestPhone';

async function simulateGoalDays(phone, dayCount) {
  phone.keepScreenOff(dayCount * MINUTES_PER_DAY);
  await phone.processUsage();
}

async function simulateMissedDay(phone) {
  phone.keepScreenOff(600);
  phone.runApp(MANAGED_APP, 130);
  phone.keepScreenOff(MINUTES_PER_DAY - 730);
  await phone.processUsage();
}

it('check 7: a shield covers a missed day and the streak stays 6', async () => {
  const phone = await createTestPhone({ startTime: '2027-01-04T00:05:00Z' });
  await phone.completeOnboarding();
  // The first goal day counts toward the shield, but its streak ends on the next day.
  await simulateGoalDays(phone, 1);
  await simulateMissedDay(phone);
  await simulateGoalDays(phone, 6);
  expect((await phone.loadState()).streak).toMatchObject({ current: 6, shields: 1 });

  await simulateMissedDay(phone);

  expect((await phone.listDays()).at(-2)).toMatchObject({ date: '2027-01-12', status: 'shielded' });
  expect((await phone.loadState()).streak).toMatchObject({ current: 6, shields: 0 });
});
