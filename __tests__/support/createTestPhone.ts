import initSqlJs from 'sql.js';
import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { SqlJsDriver } from '../../dev/fakes/SqlJsDriver';
import { LAUNCHER_PACKAGE_ID } from '../../dev/scenarios/EventRecorder';
import { loadAppState } from '../../src/db/repositories/appStateRepository';
import { listDaySummaries } from '../../src/db/repositories/daySummaryRepository';
import { listSamples } from '../../src/db/repositories/sampleRepository';
import { selectEntities } from '../../src/db/table';
import { TABLES } from '../../src/db/tables';
import { MINUTE_MS } from '../../src/domain/calendar/duration';
import { DEFAULT_GOALS, type GoalValues } from '../../src/domain/goals/goals';
import { EventType } from '../../src/domain/usage/androidEvent';
import { loadStatus } from '../../src/processing/loadStatus';
import { processUsage } from '../../src/processing/processUsage';
import { completeOnboarding } from '../../src/processing/userChanges';

export const MANAGED_APP = 'com.zhiliaoapp.musically';
export const NEUTRAL_APP = 'com.android.chrome';
export const ESSENTIAL_APP = 'com.google.android.apps.maps';
export const MUSIC_APP = 'com.spotify.music';

const INSTALLED_APPS = [
  { packageId: MANAGED_APP, label: 'TikTok', category: -1 },
  { packageId: NEUTRAL_APP, label: 'Chrome', category: -1 },
  { packageId: ESSENTIAL_APP, label: 'Maps', category: -1 },
  { packageId: MUSIC_APP, label: 'Spotify', category: -1 },
];

export const ALL_TIME = { startMs: 0, endMs: Number.MAX_SAFE_INTEGER };

const sqlJsPromise = initSqlJs();

export type TestPhone = Awaited<ReturnType<typeof createTestPhone>>;

/**
 * Returns fake services on real SQL, with methods that script a phone's use. Scripting writes
 * Android's events and moves the clock; only `processUsage` and `completeOnboarding` process.
 * The default start is a Monday.
 */
export async function createTestPhone({
  startTime = '2027-01-04T09:00:00Z',
  timeZoneName = 'UTC',
} = {}) {
  const driver = new SqlJsDriver(await sqlJsPromise);
  const services = createFakeServices({ driver, nowMs: Date.parse(startTime), timeZoneName });
  const { appCatalog, clock, database, usageSource } = services;
  appCatalog.apps = INSTALLED_APPS.map((app) => ({ ...app }));
  appCatalog.launcherPackageIds = [LAUNCHER_PACKAGE_ID];

  const phone = {
    services,

    logEvent(eventType: number, packageId = 'android', className: string | null = null) {
      usageSource.addEvents([{ timestampMs: clock.getNowMs(), eventType, packageId, className }]);
    },
    advanceMinutes(minutes: number) {
      clock.advanceTo(clock.getNowMs() + Math.round(minutes * MINUTE_MS));
    },
    advanceTo(isoTime: string) {
      clock.advanceTo(Date.parse(isoTime));
    },

    /** Sets the clock as Android's settings do, which also moves the event log. */
    shiftClock(deltaMs: number) {
      clock.setWallClock(clock.getNowMs() + deltaMs);
      usageSource.shiftEvents(deltaMs);
    },
    turnScreenOn: () => phone.logEvent(EventType.SCREEN_INTERACTIVE),
    turnScreenOff() {
      phone.logEvent(EventType.KEYGUARD_SHOWN);
      phone.logEvent(EventType.SCREEN_NON_INTERACTIVE);
    },
    unlockScreen() {
      phone.turnScreenOn();
      phone.logEvent(EventType.KEYGUARD_HIDDEN);
    },
    resumeApp: (packageId: string, className = 'Main') =>
      phone.logEvent(EventType.ACTIVITY_RESUMED, packageId, className),
    pauseApp: (packageId: string, className = 'Main') =>
      phone.logEvent(EventType.ACTIVITY_PAUSED, packageId, className),

    /** Turns the screen on, without an unlock, and leaves it on after the app pauses. */
    runApp(packageId: string, minutes: number) {
      phone.turnScreenOn();
      phone.resumeApp(packageId);
      phone.advanceMinutes(minutes);
      phone.pauseApp(packageId);
    },
    /** Turns the screen off and leaves it off. */
    keepScreenOff(minutes: number) {
      phone.turnScreenOff();
      phone.advanceMinutes(minutes);
    },

    processUsage: () => processUsage(services),
    completeOnboarding: (goals: Partial<GoalValues> = {}) =>
      completeOnboarding(services, { ...DEFAULT_GOALS, ...goals }),

    loadState: () => database.read(loadAppState),
    loadStatus: () => database.read(loadStatus),
    loadReading: async () => (await phone.loadStatus()).reading!,
    listDays: () => database.read((sql) => listDaySummaries(sql, '0000-01-01', '9999-12-31')),
    listClosedDays: async () => (await phone.listDays()).filter((day) => day.closed),
    listSessions: () =>
      database.read((sql) => selectEntities(sql, TABLES.sessions, 'ORDER BY endMs')),
    listSamples: () => database.read((sql) => listSamples(sql, ALL_TIME)),
  };
  return phone;
}

/** Returns a phone that was onboarded, with the screen off, at `startTime`. */
export async function createRestingPhone(startTime = '2027-01-04T00:00:00Z', timeZoneName = 'UTC') {
  const phone = await createTestPhone({ startTime, timeZoneName });
  await phone.completeOnboarding();
  phone.turnScreenOff();
  return phone;
}
