import { listGaps } from '../../../src/db/repositories/gapRepository';
import { DAY_MS, MINUTE_MS } from '../../../src/domain/calendar/duration';
import {
  ALL_TIME,
  createTestPhone,
  MANAGED_APP,
  type TestPhone,
} from '../../support/createTestPhone';

const loadGaps = (phone: TestPhone) =>
  phone.services.database.read((sql) => listGaps(sql, ALL_TIME));

/** Returns a phone whose last run was at 09:10, after 10 minutes in a managed app. */
async function createTrackedPhone() {
  const phone = await createTestPhone();
  await phone.completeOnboarding();
  phone.runApp(MANAGED_APP, 10);
  await phone.processUsage();
  return phone;
}

async function runWithAccess(phone: TestPhone, hasAccess: boolean) {
  phone.services.permissions.setGranted('usageAccess', hasAccess);
  await phone.processUsage();
}

describe('revoked access', () => {
  it('pauses from the last run that had access', async () => {
    const phone = await createTrackedPhone();
    for (const minutes of [5, 15]) {
      phone.advanceMinutes(minutes);
      await runWithAccess(phone, false);
    }

    expect((await phone.loadStatus()).pausedSinceMs).toBe(Date.parse('2027-01-04T09:10:00Z'));
  });

  it('records one gap up to the first run with access, and does not fill it', async () => {
    const phone = await createTrackedPhone();
    phone.runApp(MANAGED_APP, 20);
    await runWithAccess(phone, false);
    phone.runApp(MANAGED_APP, 30);
    await runWithAccess(phone, true);

    expect(await loadGaps(phone)).toEqual([
      {
        startMs: Date.parse('2027-01-04T09:10:00Z'),
        endMs: Date.parse('2027-01-04T10:00:00Z'),
        cause: 'accessRevoked',
      },
    ]);
    expect(await phone.listSamples()).toHaveLength(10);
    expect(await phone.loadStatus()).toMatchObject({
      pausedSinceMs: null,
      reading: { today: { screenMin: 10 } },
    });
  });

  it('resumes inside the session that is running when access returns', async () => {
    const phone = await createTrackedPhone();
    await runWithAccess(phone, false);
    phone.advanceMinutes(10);
    phone.resumeApp(MANAGED_APP);
    phone.advanceMinutes(10);
    await runWithAccess(phone, true);
    phone.advanceMinutes(5);
    await phone.processUsage();

    expect((await phone.loadReading()).today.screenMin).toBe(15);
  });

  it('leaves the days without data unsummarised and the streak unchanged', async () => {
    const phone = await createTrackedPhone();
    phone.keepScreenOff(2 * 24 * 60);
    await phone.processUsage();
    const { streak } = await phone.loadState();
    phone.advanceTo('2027-01-09T20:00:00Z');
    await runWithAccess(phone, false);

    expect((await phone.listDays()).map(({ date, status }) => [date, status])).toEqual([
      ['2027-01-04', 'met'],
      ['2027-01-05', 'met'],
      ['2027-01-06', 'unrated'],
    ]);
    expect((await phone.loadState()).streak).toEqual(streak);
  });

  it('stores nothing before access is first granted', async () => {
    const phone = await createTestPhone();
    await runWithAccess(phone, false);

    expect((await phone.loadStatus()).reading).toBeNull();
  });
});

describe("Android's history", () => {
  it('is imported whole at the first launch', async () => {
    const phone = await createTestPhone();
    phone.runApp(MANAGED_APP, 30);
    phone.keepScreenOff(3 * 24 * 60);
    await phone.completeOnboarding();

    expect((await phone.listDays()).map((day) => day.status)).toEqual([
      'unrated',
      'unrated',
      'unrated',
      'open',
    ]);
    expect((await phone.loadReading()).buildingHours).toBeNull();
  });

  it('leaves the index building while it is shorter than 24 hours', async () => {
    const phone = await createTestPhone();
    phone.keepScreenOff(6.5 * 60);
    await phone.completeOnboarding();

    expect((await phone.loadReading()).buildingHours).toBe(6);
  });

  it('becomes a gap up to the first screen event after 60 days without a run', async () => {
    const phone = await createTrackedPhone();
    const lastRunMs = phone.services.clock.getNowMs();
    phone.resumeApp(MANAGED_APP);
    phone.advanceMinutes(55 * 24 * 60);
    const firstRetainedMs = phone.services.clock.getNowMs();
    phone.keepScreenOff(5 * 24 * 60);
    phone.services.usageSource.dropEventsBefore(firstRetainedMs);
    await phone.processUsage();

    expect(await loadGaps(phone)).toEqual([
      { startMs: lastRunMs, endMs: firstRetainedMs, cause: 'historyExpired' },
    ]);
    expect((await phone.listDays()).map((day) => day.screenMin)).toEqual([10, 0, 0, 0, 0, 0, 0]);
  });

  it('leaves no gap after three days with the screen off', async () => {
    const phone = await createTrackedPhone();
    phone.keepScreenOff(10);
    await phone.processUsage();
    phone.advanceMinutes((3 * DAY_MS) / MINUTE_MS);
    await phone.processUsage();

    expect(await loadGaps(phone)).toEqual([]);
  });

  it('changes nothing when the query returns null', async () => {
    const phone = await createTrackedPhone();
    const stateBefore = await phone.loadState();
    phone.runApp(MANAGED_APP, 20);
    phone.services.usageSource.isLocked = true;
    await phone.processUsage();
    expect(await phone.loadState()).toEqual(stateBefore);

    phone.services.usageSource.isLocked = false;
    await phone.processUsage();
    expect((await phone.loadReading()).today.screenMin).toBe(30);
  });
});
