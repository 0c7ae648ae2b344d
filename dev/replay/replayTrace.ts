import initSqlJs from 'sql.js';
import { loadAppState } from '../../src/db/repositories/appStateRepository';
import { listDaySummaries } from '../../src/db/repositories/daySummaryRepository';
import type { PackagePresets } from '../../src/domain/apps/appGrade';
import type { DaySummary } from '../../src/domain/calendar/daySummary';
import { floorToMinute, MINUTE_MS, type TimeRange } from '../../src/domain/calendar/duration';
import { DEFAULT_GOALS } from '../../src/domain/goals/goals';
import type { Streak } from '../../src/domain/streak/streak';
import { EventType, type AndroidEvent } from '../../src/domain/usage/androidEvent';
import { BOOT_WINDOW_MS, countEventsThrough } from '../../src/domain/usage/syntheticEvents';
import { processUsage } from '../../src/processing/processUsage';
import { completeOnboarding } from '../../src/processing/userChanges';
import { createFakeServices } from '../fakes/createFakeServices';
import { SqlJsDriver } from '../fakes/SqlJsDriver';

interface ReplayOptions {
  timeZoneName: string;
  presets: PackagePresets;
  stepMinutes: number;
}

/** Returns each range from the last event before a boot to its DEVICE_STARTUP. */
function listPowerOffRanges(events: readonly AndroidEvent[]): TimeRange[] {
  return events
    .filter((event) => event.eventType === EventType.DEVICE_STARTUP)
    .map(({ timestampMs: endMs }) => {
      const lastEvent = events[countEventsThrough(events, endMs - BOOT_WINDOW_MS - 1) - 1];
      return { startMs: lastEvent?.timestampMs ?? 0, endMs };
    });
}

function listRunTimes(events: readonly AndroidEvent[], trace: TimeRange, stepMs: number): number[] {
  const powerOffRanges = listPowerOffRanges(events);
  const lastRunMs = floorToMinute(trace.endMs) + MINUTE_MS;
  const runTimesMs: number[] = [];
  for (let runMs = trace.startMs + stepMs; runMs < lastRunMs; runMs += stepMs) {
    const isOff = powerOffRanges.some(({ startMs, endMs }) => startMs <= runMs && runMs <= endMs);
    if (!isOff) runTimesMs.push(runMs);
  }
  return [...runTimesMs, lastRunMs];
}

/** Runs the app's processing over `traceEvents`, with default goals and onboarding at the start. */
export async function replayTrace(
  traceEvents: readonly AndroidEvent[],
  { timeZoneName, presets, stepMinutes }: ReplayOptions,
): Promise<{ days: DaySummary[]; streak: Streak }> {
  const driver = new SqlJsDriver(await initSqlJs());
  const services = {
    ...createFakeServices({ driver, nowMs: 0, timeZoneName }),
    packagePresets: presets,
  };
  services.usageSource.addEvents(traceEvents);
  const { events } = services.usageSource;
  const trace = { startMs: events[0]?.timestampMs ?? 0, endMs: events.at(-1)?.timestampMs ?? 0 };

  services.clock.advanceTo(trace.startMs);
  await completeOnboarding(services, DEFAULT_GOALS);
  for (const runMs of listRunTimes(events, trace, stepMinutes * MINUTE_MS)) {
    services.clock.advanceTo(runMs);
    await processUsage(services);
  }

  return services.database.read(async (sql) => ({
    days: await listDaySummaries(sql, '0000-01-01', '9999-12-31'),
    streak: (await loadAppState(sql)).streak,
  }));
}
