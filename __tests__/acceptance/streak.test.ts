import { MINUTES_PER_DAY } from '../../src/domain/calendar/duration';
import { createTestPhone, MANAGED_APP } from '../support/createTestPhone';

async function simulateGoalDays(phone, dayCount) {
  phone.rest(dayCount * MINUTES_PER_DAY);
  await phone.process();
}

async function simulateMissedDay(phone) {
  phone.rest(600);
  phone.runApp(MANAGED_APP, 130);
  phone.rest(MINUTES_PER_DAY - 730);
  await phone.process();
}

it('check 7: a shield covers a missed day and the streak stays 6', async () => {
  const phone = await createTestPhone({ startTime: '2027-01-04T00:05:00Z' });
  await phone.onboard();
  // The first goal day counts toward the shield, but its streak ends on the next day.
  await simulateGoalDays(phone, 1);
  await simulateMissedDay(phone);
  await simulateGoalDays(phone, 6);
  expect((await phone.loadState()).streak).toMatchObject({ current: 6, shields: 1 });

  await simulateMissedDay(phone);

  expect((await phone.listDays()).at(-2)).toMatchObject({ date: '2027-01-12', status: 'shielded' });
  expect((await phone.loadState()).streak).toMatchObject({ current: 6, shields: 0 });
});
