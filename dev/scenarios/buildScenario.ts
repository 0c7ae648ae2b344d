import { loadAppState, saveAppState } from '../../src/db/repositories/appStateRepository';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../src/domain/calendar/duration';
import { addDays, toLocalDate } from '../../src/domain/calendar/localDate';
import { DEFAULT_GOALS } from '../../src/domain/goals/goals';
import type { ThemePreference } from '../../src/domain/settings/settings';
import { getStage } from '../../src/domain/streak/stage';
import type { AndroidEvent } from '../../src/domain/usage/androidEvent';
import { syncInstalledApps } from '../../src/processing/gradeApps';
import { processUsage } from '../../src/processing/processUsage';
import { completeOnboarding } from '../../src/processing/userChanges';
import type { FakeDevice } from '../fakes/createFakeServices';
import { EventRecorder, LAUNCHER_PACKAGE_ID, UNLOCK_DURATION_MS } from './EventRecorder';
import { generateUsageEvents } from './generateUsageEvents';
import { createOwnApp } from './sampleApps';
import type { Scenario, Step } from './scenarios';

const SEED = 7;
const EVENTS_PER_DAY = 900;
const ANDROID_RETENTION_MS = 10 * DAY_MS;

/** Returns the events of `steps`, followed by Dorong coming to the screen just before `nowMs`. */
function recordLastSteps(steps: Step[], nowMs: number, applicationId: string): AndroidEvent[] {
  const totalMs = steps.reduce((sum, [, minutes]) => sum + minutes * MINUTE_MS, 0);
  const recorder = new EventRecorder(nowMs - SECOND_MS - totalMs - UNLOCK_DURATION_MS);
  recorder.unlockScreen();
  for (const [packageId, minutes] of steps) {
    if (packageId === null) {
      recorder.lockScreen();
      recorder.nowMs += minutes * MINUTE_MS - UNLOCK_DURATION_MS;
      recorder.unlockScreen();
    } else {
      recorder.runApp(packageId, minutes * MINUTE_MS);
    }
  }
  recorder.runApp(applicationId, SECOND_MS);
  return recorder.events;
}

function fillEventLog(device: FakeDevice, scenario: Scenario, nowMs: number): void {
  const lastEvents = recordLastSteps(scenario.lastSteps, nowMs, device.deviceInfo.applicationId);
  const pastDayCount = Math.ceil(scenario.historyHours / 24);
  const profiles = Object.entries(scenario.profilesByDaysAgo);
  const history = generateUsageEvents({
    seed: SEED,
    timeZone: device.clock,
    firstDate: addDays(toLocalDate(nowMs, device.clock), -pastDayCount),
    dayCount: pastDayCount + 1,
    apps: scenario.apps,
    eventsPerDay: EVENTS_PER_DAY,
    profilesByDayIndex: Object.fromEntries(
      profiles.map(([daysAgo, profile]) => [pastDayCount - Number(daysAgo), profile]),
    ),
    endMs: lastEvents[0]!.timestampMs - MINUTE_MS,
  });
  device.usageSource.addEvents([...history, ...lastEvents]);
  device.usageSource.dropEventsBefore(nowMs - scenario.historyHours * HOUR_MS);
}

async function processHistory(
  device: FakeDevice,
  { accessGap }: Scenario,
  onboardedAtMs: number,
  nowMs: number,
): Promise<void> {
  const processAt = async (instantMs: number): Promise<void> => {
    device.clock.advanceTo(instantMs);
    await processUsage(device);
  };

  device.clock.setWallClock(onboardedAtMs);
  await syncInstalledApps(device);
  await completeOnboarding(device, DEFAULT_GOALS);
  if (accessGap) {
    const gapEndMs = nowMs - accessGap.toHoursAgo * HOUR_MS;
    await processAt(nowMs - accessGap.fromHoursAgo * HOUR_MS);
    device.permissions.setGranted('usageAccess', false);
    await processAt(gapEndMs - MINUTE_MS);
    device.permissions.setGranted('usageAccess', gapEndMs < nowMs);
    await processAt(gapEndMs);
  }
  await processAt(nowMs);
}

/** Applies `theme`, and marks the current stage as celebrated so that Home opens undisturbed. */
async function applySettings(device: FakeDevice, theme: ThemePreference): Promise<void> {
  const { language, onboarded } = await device.database.write(async (sql) => {
    const { settings, streak } = await loadAppState(sql);
    const celebratedStage = getStage(streak.totalGoalDays);
    await saveAppState(sql, { settings: { ...settings, theme, celebratedStage } });
    return settings;
  });
  await device.flagCache.saveFlags({ theme, language, onboarded });
}

/** Takes a new `device` through `scenario` up to `nowMs`, using the app's real processing. */
export async function buildScenario(
  device: FakeDevice,
  scenario: Scenario,
  nowMs: number,
  theme: ThemePreference = 'system',
): Promise<void> {
  device.appCatalog.apps = [...scenario.apps, createOwnApp(device.deviceInfo.applicationId)];
  device.appCatalog.launcherPackageIds = [LAUNCHER_PACKAGE_ID];
  fillEventLog(device, scenario, nowMs);

  if (scenario.onboardedHoursAgo === null) {
    device.clock.setWallClock(nowMs);
    device.permissions.granted = { usageAccess: false, notifications: false, overlay: false };
  } else {
    await processHistory(device, scenario, nowMs - scenario.onboardedHoursAgo * HOUR_MS, nowMs);
  }
  await applySettings(device, theme);
  device.usageSource.dropEventsBefore(nowMs - ANDROID_RETENTION_MS);
  await scenario.finish?.(device);
}
