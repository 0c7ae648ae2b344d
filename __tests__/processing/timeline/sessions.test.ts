import { LAUNCHER_PACKAGE_ID } from '../../../dev/scenarios/EventRecorder';
import { listAppTotals } from '../../../src/db/repositories/appDaySummaryRepository';
import { listAppGrades } from '../../../src/db/repositories/appGradeRepository';
import { MINUTE_MS } from '../../../src/domain/calendar/duration';
import { EventType } from '../../../src/domain/usage/androidEvent';
import { syncInstalledApps } from '../../../src/processing/gradeApps';
import { MANAGED_APP, NEUTRAL_APP } from '../../support/createTestPhone';
import { createPhoneWithScreenOn, listSessionMinutes } from '../../support/sessions';

describe('sessions', () => {
  it('ends a session at the screen-off when its pause follows later', async () => {
    const phone = await createPhoneWithScreenOn();
    phone.resumeApp(MANAGED_APP);
    phone.advanceTo('2027-01-04T10:20:00.000Z');
    phone.turnScreenOff();
    phone.advanceTo('2027-01-04T10:20:00.200Z');
    phone.pauseApp(MANAGED_APP);
    phone.advanceTo('2027-01-04T10:21:00Z');
    await phone.processUsage();

    expect(await listSessionMinutes(phone)).toEqual([20]);
    expect((await phone.listSamples()).at(-1)).toMatchObject({ cause: 'rest', delta: 0.2 });
  });

  it('keeps one session through navigation between activities', async () => {
    const phone = await createPhoneWithScreenOn();
    phone.resumeApp(MANAGED_APP, 'List');
    phone.advanceTo('2027-01-04T10:01:00Z');
    phone.resumeApp(MANAGED_APP, 'Player');
    phone.advanceTo('2027-01-04T10:01:01Z');
    phone.pauseApp(MANAGED_APP, 'List');
    phone.advanceTo('2027-01-04T10:30:00Z');
    phone.pauseApp(MANAGED_APP, 'Player');
    phone.advanceMinutes(5);
    await phone.processUsage();

    expect(await listSessionMinutes(phone)).toEqual([30]);
    expect((await phone.loadReading()).today.checks).toBe(0);
  });

  it("ignores the stop of an activity's earlier instance", async () => {
    const phone = await createPhoneWithScreenOn();
    phone.runApp(MANAGED_APP, 1);
    phone.advanceTo('2027-01-04T10:01:00.100Z');
    phone.resumeApp(MANAGED_APP);
    phone.advanceTo('2027-01-04T10:01:01Z');
    phone.logEvent(EventType.ACTIVITY_STOPPED, MANAGED_APP, 'Main');
    phone.advanceTo('2027-01-04T10:30:00Z');
    phone.pauseApp(MANAGED_APP);
    phone.advanceMinutes(5);
    await phone.processUsage();

    expect(await listSessionMinutes(phone)).toEqual([30]);
  });

  it('ends a session at a stop 10 seconds after the resume', async () => {
    const phone = await createPhoneWithScreenOn();
    phone.resumeApp(MANAGED_APP);
    phone.advanceTo('2027-01-04T10:00:10Z');
    phone.logEvent(EventType.ACTIVITY_STOPPED, MANAGED_APP, 'Main');
    phone.advanceMinutes(5);
    await phone.processUsage();

    expect(await listSessionMinutes(phone)).toEqual([10 / 60]);
  });

  it.each([
    { launcherSeconds: 4, expectedMinutes: [40] },
    { launcherSeconds: 5, expectedMinutes: [5, 35 - 5 / 60] },
  ])(
    'records $expectedMinutes after $launcherSeconds seconds in Recents',
    async ({ launcherSeconds, expectedMinutes }) => {
      const phone = await createPhoneWithScreenOn();
      phone.resumeApp(MANAGED_APP);
      phone.advanceMinutes(5);
      phone.runApp(LAUNCHER_PACKAGE_ID, launcherSeconds / 60);
      phone.advanceTo('2027-01-04T10:40:00Z');
      phone.pauseApp(MANAGED_APP);
      await phone.processUsage();

      expect(await listSessionMinutes(phone)).toEqual(expectedMinutes);
    },
  );

  it('does not merge sessions across a screen-off', async () => {
    const phone = await createPhoneWithScreenOn();
    phone.runApp(MANAGED_APP, 5);
    phone.keepScreenOff(2 / 60);
    phone.runApp(MANAGED_APP, 5);
    await phone.processUsage();

    expect(await listSessionMinutes(phone)).toEqual([5, 5]);
  });

  it('discards a span under one second', async () => {
    const phone = await createPhoneWithScreenOn();
    phone.runApp(MANAGED_APP, 0.999 / 60);
    phone.advanceMinutes(5);
    await phone.processUsage();

    expect(await phone.listSessions()).toEqual([]);
  });

  it('counts split screen once, for the app resumed last', async () => {
    const phone = await createPhoneWithScreenOn();
    phone.resumeApp(MANAGED_APP);
    phone.advanceMinutes(5);
    phone.runApp(NEUTRAL_APP, 10);
    phone.advanceMinutes(5);
    phone.pauseApp(MANAGED_APP);
    await phone.processUsage();

    const totals = await phone.services.database.read((sql) =>
      listAppTotals(sql, '2027-01-04', '2027-01-04'),
    );
    expect(totals).toEqual([
      { packageId: NEUTRAL_APP, durationMs: 10 * MINUTE_MS },
      { packageId: MANAGED_APP, durationMs: 10 * MINUTE_MS },
    ]);
  });

  it('extends the running session at each run', async () => {
    const phone = await createPhoneWithScreenOn();
    phone.resumeApp(MANAGED_APP);
    phone.advanceMinutes(15);
    await phone.processUsage();
    expect(await listSessionMinutes(phone)).toEqual([15]);

    phone.advanceMinutes(15);
    await phone.processUsage();
    expect(await listSessionMinutes(phone)).toEqual([30]);
  });

  it('counts neither use nor rest while the screen is on without an app', async () => {
    const phone = await createPhoneWithScreenOn();
    phone.advanceMinutes(60);
    await phone.processUsage();

    expect(await phone.loadReading()).toMatchObject({ balanceIndex: 80, today: { screenMin: 0 } });
  });

  it('applies an event that arrives a minute late', async () => {
    const phone = await createPhoneWithScreenOn();
    phone.resumeApp(MANAGED_APP);
    phone.advanceMinutes(10);
    await phone.processUsage();
    phone.services.usageSource.addEvents([
      {
        timestampMs: Date.parse('2027-01-04T10:09:00Z'),
        eventType: EventType.ACTIVITY_PAUSED,
        packageId: MANAGED_APP,
        className: 'Main',
      },
    ]);
    phone.advanceMinutes(1);
    await phone.processUsage();

    expect(await listSessionMinutes(phone)).toEqual([9]);
  });

  it('keeps the history and grade of an uninstalled app', async () => {
    const phone = await createPhoneWithScreenOn();
    const { appCatalog, database, usageSource } = phone.services;
    phone.runApp(MANAGED_APP, 60);
    phone.advanceMinutes(5);
    await phone.processUsage();
    const readingBefore = await phone.loadReading();

    appCatalog.apps = [];
    usageSource.events = usageSource.events.filter(({ packageId }) => packageId !== MANAGED_APP);
    await syncInstalledApps(phone.services);
    await phone.processUsage();

    expect(await phone.loadReading()).toEqual(readingBefore);
    expect(await database.read(listAppGrades)).toMatchObject([
      { label: 'TikTok', grade: 'managed' },
    ]);
  });
});
