import { selectEntities } from '../../../src/db/table';
import { TABLES } from '../../../src/db/tables';
import { MINUTES_PER_DAY } from '../../../src/domain/calendar/duration';
import { DEFAULT_GOALS } from '../../../src/domain/goals/goals';
import { processUsage } from '../../../src/processing/processUsage';
import { saveGoals } from '../../../src/processing/userChanges';
import {
  createRestingPhone,
  createTestPhone,
  ESSENTIAL_APP,
  MANAGED_APP,
  NEUTRAL_APP,
  type TestPhone,
} from '../../support/createTestPhone';

/** Scripts 24 hours with one session, which starts after eight hours of rest. */
function simulateDay(phone: TestPhone, minutes: number, packageId = MANAGED_APP) {
  phone.keepScreenOff(480);
  phone.unlockScreen();
  phone.runApp(packageId, minutes);
  phone.keepScreenOff(MINUTES_PER_DAY - 480 - minutes);
}

const listStatuses = async (phone: TestPhone) => (await phone.listDays()).map((day) => day.status);

const listReports = (phone: TestPhone) =>
  phone.services.database.read((sql) => selectEntities(sql, TABLES.weeklyReports, ''));

describe('day close', () => {
  it('closes each missed day once and in order', async () => {
    const phone = await createRestingPhone();
    [10, 20, 30].forEach((minutes) => simulateDay(phone, minutes));
    phone.advanceMinutes(600);
    await phone.processUsage();
    await phone.processUsage();

    expect(await phone.listDays()).toMatchObject([
      { date: '2027-01-04', managedMin: 10, closed: true },
      { date: '2027-01-05', managedMin: 20, closed: true },
      { date: '2027-01-06', managedMin: 30, closed: true },
      { date: '2027-01-07', managedMin: 0, closed: false },
    ]);
    expect((await phone.loadState()).streak.current).toBe(3);
  });

  it('reports rising progress during a catch-up', async () => {
    const phone = await createRestingPhone();
    phone.advanceMinutes(4 * MINUTES_PER_DAY);
    const onProgress = jest.fn();
    await processUsage(phone.services, { onProgress });

    const percentages = onProgress.mock.calls.map(([fraction]) => Math.round(fraction * 100));
    expect(percentages).toEqual([25, 50, 75, 100]);
  });

  it.each([
    { managedMinutes: 120.49, expectedStatus: 'met' },
    { managedMinutes: 120.5, expectedStatus: 'missed' },
  ])('rates $managedMinutes managed minutes as $expectedStatus', async (testCase) => {
    const phone = await createRestingPhone();
    simulateDay(phone, 1);
    simulateDay(phone, testCase.managedMinutes);
    await phone.processUsage();

    expect((await listStatuses(phone))[1]).toBe(testCase.expectedStatus);
  });

  it('leaves the onboarding day unrated when it breaks a goal', async () => {
    const phone = await createRestingPhone();
    simulateDay(phone, 200);
    await phone.processUsage();

    expect(await listStatuses(phone)).toEqual(['unrated']);
  });

  it('closes an ended day under the goals that it had', async () => {
    const phone = await createRestingPhone();
    simulateDay(phone, 10);
    await saveGoals(phone.services, { ...DEFAULT_GOALS, managedMin: 5 });

    expect(await phone.listDays()).toMatchObject([{ goalManagedMin: 120, status: 'met' }]);
  });

  it('spends a shield on the first miss and resets the streak on the second', async () => {
    const phone = await createRestingPhone();
    [...Array(7).fill(10), 200, 200].forEach((minutes) => simulateDay(phone, minutes));
    await phone.processUsage();

    expect((await listStatuses(phone)).slice(6)).toEqual(['met', 'shielded', 'missed']);
    expect((await phone.loadState()).streak).toMatchObject({ current: 0, best: 7, shields: 0 });
  });

  it('stores the index that the day started with', async () => {
    const phone = await createTestPhone({ startTime: '2027-01-04T21:00:00Z' });
    phone.runApp(MANAGED_APP, 180);
    phone.keepScreenOff(60);
    await phone.completeOnboarding();

    expect((await phone.loadReading()).today.startIndex).toBe(11);
  });
});

describe('weekly reports', () => {
  it('summarises each missed week at the first run after its Sunday', async () => {
    const phone = await createRestingPhone();
    [10, 10, 10, 10, 10, 200].forEach((minutes) => simulateDay(phone, minutes));
    simulateDay(phone, 30, NEUTRAL_APP);
    Array(7)
      .fill(5)
      .forEach((minutes) => simulateDay(phone, minutes, ESSENTIAL_APP));
    await phone.processUsage();

    const [firstWeek, secondWeek] = await listReports(phone);
    expect(firstWeek).toMatchObject({
      weekStart: '2027-01-04',
      dayCount: 7,
      minIndex: 22,
      screenMin: 280,
      managedMin: 250,
      unlocks: 7,
      daysMet: 6,
      topApps: [
        { packageId: MANAGED_APP, minutes: 250 },
        { packageId: NEUTRAL_APP, minutes: 30 },
      ],
      prevAvgIndex: null,
    });
    expect(secondWeek).toMatchObject({ avgIndex: 99, prevAvgIndex: firstWeek.avgIndex });
  });

  it('waits for Monday', async () => {
    const phone = await createRestingPhone();
    phone.advanceTo('2027-01-10T23:59:59Z');
    await phone.processUsage();

    expect(await listReports(phone)).toEqual([]);
  });

  it('counts the days of a partial week', async () => {
    const phone = await createRestingPhone('2027-01-08T12:00:00Z');
    phone.advanceTo('2027-01-11T00:00:00Z');
    await phone.processUsage();

    expect(await listReports(phone)).toMatchObject([{ weekStart: '2027-01-04', dayCount: 3 }]);
  });

  it('skips a week that ended before onboarding', async () => {
    const phone = await createTestPhone();
    phone.keepScreenOff(8 * MINUTES_PER_DAY);
    await phone.completeOnboarding();

    expect(await listReports(phone)).toEqual([]);
  });

  it('skips a week without data', async () => {
    const phone = await createRestingPhone();
    simulateDay(phone, 10);
    await phone.processUsage();
    phone.services.permissions.setGranted('usageAccess', false);
    for (const isoTime of ['2027-01-13T00:00:00Z', '2027-01-20T00:00:00Z']) {
      phone.advanceTo(isoTime);
      await phone.processUsage();
    }

    expect(await listReports(phone)).toMatchObject([{ weekStart: '2027-01-04' }]);
  });
});

describe('retention', () => {
  it('keeps 35 days of sessions and samples, and every summary', async () => {
    const phone = await createRestingPhone();
    Array(40)
      .fill(10)
      .forEach((minutes) => simulateDay(phone, minutes));
    await phone.processUsage();

    expect(await phone.listSessions()).toHaveLength(35);
    expect(await phone.listSamples()).toHaveLength(35 * MINUTES_PER_DAY);
    expect(await phone.listDays()).toHaveLength(40);
  });
});
