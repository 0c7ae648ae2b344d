import * as fc from 'fast-check';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../src/domain/calendar/duration';
import {
  createRestingPhone,
  createTestPhone,
  MANAGED_APP,
  type TestPhone,
} from '../../support/createTestPhone';

const YEAR_MS = 365 * DAY_MS;

/** Returns a phone with three closed days, at noon on Thursday 7 January, screen off. */
async function createPhoneWithHistory() {
  const phone = await createTestPhone({ startTime: '2027-01-04T00:00:00Z' });
  await phone.completeOnboarding();
  for (let dayIndex = 0; dayIndex < 7; dayIndex += 1) {
    phone.keepScreenOff(660);
    phone.runApp(MANAGED_APP, 20);
    phone.keepScreenOff(40);
  }
  await phone.processUsage();
  return phone;
}

async function shiftClockAndProcess(phone: TestPhone, deltaMs: number) {
  phone.shiftClock(deltaMs);
  await phone.processUsage();
}

const listDayHours = async (phone: TestPhone) =>
  (await phone.listClosedDays()).map((day) => [day.date, (day.endMs - day.startMs) / HOUR_MS]);

describe.each([
  { name: 'a day forward', deltaMs: DAY_MS },
  { name: 'a year forward', deltaMs: YEAR_MS },
  { name: 'a day back', deltaMs: -DAY_MS },
  { name: 'a year back', deltaMs: -YEAR_MS },
])('after the clock moves $name', ({ deltaMs }) => {
  it('changes no closed day', async () => {
    const phone = await createPhoneWithHistory();
    const closedDays = await phone.listClosedDays();
    await shiftClockAndProcess(phone, deltaMs);
    phone.keepScreenOff(2 * 24 * 60);
    await phone.processUsage();

    expect(await phone.listDays()).toEqual(expect.arrayContaining(closedDays));
  });

  it('goes on tracking from now', async () => {
    const phone = await createPhoneWithHistory();
    await shiftClockAndProcess(phone, deltaMs);
    phone.advanceMinutes(1);
    phone.runApp(MANAGED_APP, 15);
    await phone.processUsage();

    expect((await phone.loadReading()).today.managedMin).toBe(15);
  });

  it('earns no goal day for the skipped time', async () => {
    const phone = await createPhoneWithHistory();
    await shiftClockAndProcess(phone, deltaMs);

    expect((await phone.loadState()).streak.totalGoalDays).toBeLessThanOrEqual(4);
  });

  it('closes days again once the clock is corrected', async () => {
    const phone = await createPhoneWithHistory();
    await shiftClockAndProcess(phone, deltaMs);
    phone.advanceMinutes(10);
    await shiftClockAndProcess(phone, -deltaMs);
    phone.advanceTo('2027-01-10T01:00:00Z');
    await phone.processUsage();

    expect((await phone.listClosedDays()).at(-1)).toMatchObject({
      date: '2027-01-09',
      screenMin: 0,
      status: 'met',
    });
  });
});

it('keeps the running session through a clock correction of two seconds', async () => {
  const phone = await createTestPhone();
  phone.turnScreenOn();
  phone.resumeApp(MANAGED_APP);
  phone.advanceMinutes(10);
  await phone.completeOnboarding();
  await shiftClockAndProcess(phone, 2000);
  phone.advanceMinutes(10);
  await phone.processUsage();

  expect(await phone.listSessions()).toHaveLength(1);
});

it('erases no history when days close under a clock that is a year ahead', async () => {
  const phone = await createPhoneWithHistory();
  const sessions = await phone.listSessions();
  await shiftClockAndProcess(phone, YEAR_MS);
  phone.advanceMinutes(2 * 24 * 60);
  await phone.processUsage();

  expect(await phone.listSessions()).toEqual(sessions);
});

it("drops only the open day's data after now when the clock moves back", async () => {
  const phone = await createPhoneWithHistory();
  await shiftClockAndProcess(phone, -50 * MINUTE_MS);

  expect((await phone.listDays()).at(-1)).toMatchObject({ managedMin: 10, sampleCount: 670 });
});

it('rates days after onboarding took place under a clock that was a year ahead', async () => {
  const phone = await createTestPhone();
  phone.keepScreenOff(10);
  await phone.completeOnboarding();
  await shiftClockAndProcess(phone, -YEAR_MS);
  phone.advanceMinutes(2 * 24 * 60);
  await phone.processUsage();

  expect((await phone.loadState()).streak.current).toBe(2);
});

it('counts no more use than took place under any sequence of clock changes', async () => {
  const deltaArbitrary = fc.oneof(
    fc.constantFrom(DAY_MS, -DAY_MS, YEAR_MS, -YEAR_MS),
    fc.integer({ min: -50 * HOUR_MS, max: 50 * HOUR_MS }),
  );
  const stepArbitrary = fc.record({
    deltaMs: deltaArbitrary,
    useMinutes: fc.integer({ min: 1, max: 60 }),
    restMinutes: fc.integer({ min: 1, max: 1500 }),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { minLength: 1, maxLength: 5 }), async (steps) => {
      const phone = await createPhoneWithHistory();
      for (const { deltaMs, useMinutes, restMinutes } of steps) {
        const closedDays = await phone.listClosedDays();
        await shiftClockAndProcess(phone, deltaMs);
        phone.runApp(MANAGED_APP, useMinutes);
        phone.keepScreenOff(restMinutes);
        await phone.processUsage();
        expect(await phone.listDays()).toEqual(expect.arrayContaining(closedDays));
      }

      const usedMinutes = steps.reduce((sum, step) => sum + step.useMinutes, 7 * 20);
      const days = await phone.listDays();
      const roundingMinutes = steps.length;
      const countedMinutes = days.reduce((sum, day) => sum + day.screenMin, 0);
      expect(countedMinutes).toBeLessThanOrEqual(usedMinutes + roundingMinutes);
      expect(days.filter((day) => !day.closed).length).toBeLessThanOrEqual(1);
    }),
    { seed: 5, numRuns: 15 },
  );
});

describe('time zones', () => {
  it.each([
    { startTime: '2027-03-27T23:00:00Z', expectedDay: ['2027-03-28', 23] },
    { startTime: '2027-10-30T22:00:00Z', expectedDay: ['2027-10-31', 25] },
  ])('gives a daylight-saving day its length: $expectedDay', async ({ startTime, expectedDay }) => {
    const phone = await createRestingPhone(startTime, 'Europe/Berlin');
    phone.advanceMinutes(26 * 60);
    await phone.processUsage();

    expect(await listDayHours(phone)).toEqual([expectedDay]);
  });

  it('closes no date twice and spends no shield after travel west', async () => {
    const phone = await createRestingPhone('2027-01-03T15:00:00Z', 'Asia/Seoul');
    phone.advanceTo('2027-01-10T15:30:00Z');
    await phone.processUsage();
    phone.services.clock.setTimeZone('America/Los_Angeles');
    phone.runApp(MANAGED_APP, 130);
    phone.keepScreenOff(48 * 60);
    await phone.processUsage();

    expect((await listDayHours(phone)).slice(-2)).toEqual([
      ['2027-01-10', 24],
      ['2027-01-11', 41],
    ]);
    expect((await phone.loadState()).streak).toMatchObject({ current: 7, shields: 1 });
  });

  it('counts each minute once after travel east', async () => {
    const phone = await createRestingPhone('2027-01-04T08:00:00Z', 'America/Los_Angeles');
    phone.advanceTo('2027-01-04T14:00:00Z');
    phone.runApp(MANAGED_APP, 180);
    await phone.processUsage();
    phone.services.clock.setTimeZone('Asia/Seoul');
    phone.keepScreenOff(60);
    await phone.processUsage();

    expect(await phone.listDays()).toMatchObject([
      { date: '2027-01-04', managedMin: 60, sampleCount: 420 },
      { date: '2027-01-05', managedMin: 120, sampleCount: 180 },
    ]);
  });
});
