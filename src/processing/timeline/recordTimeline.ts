import { loadPriorWindow, saveSamples } from '../../db/repositories/sampleRepository';
import { replaceSessions, replaceUsageEvents } from '../../db/repositories/usageRepository';
import type { TrackedState } from '../../domain/appState';
import { simulateIndexWindows } from '../../domain/balance/simulation';
import { DAY_MS, floorToMinute, HOUR_MS } from '../../domain/calendar/duration';
import type { ProgressListener } from '../../domain/progress';
import {
  advanceTimeline,
  getCheckpointState,
  type TimelineStep,
} from '../../domain/usage/advanceTimeline';
import { EventType, type AndroidEvent } from '../../domain/usage/androidEvent';
import type { ClassifyPackage } from '../../domain/usage/parseEvents';
import {
  addAssumedShutdowns,
  addGradeChanges,
  countEventsThrough,
  sliceEvents,
} from '../../domain/usage/syntheticEvents';
import type { Tracking } from '../../domain/usage/tracking';
import type { SqlConnection } from '../../services/Database';
import type { TrackingServices } from '../../services/Services';
import { ensureAppGrades } from '../gradeApps';

/** The JavaScript thread is blocked while a step's events are parsed. */
const MAX_EVENTS_PER_STEP = 5000;

/** Returns a classifier for every package that can be in the foreground from the checkpoint to `endMs`. */
async function loadClassifier(
  sql: SqlConnection,
  services: TrackingServices,
  { settings, tracking }: TrackedState,
  events: readonly AndroidEvent[],
  endMs: number,
): Promise<ClassifyPackage> {
  const resumeEvents = sliceEvents(events, tracking.checkpointMs, endMs).filter(
    ({ eventType }) => eventType === EventType.ACTIVITY_RESUMED,
  );
  const activities = [...getCheckpointState(tracking, events).stack, ...resumeEvents];
  const packageIds = [...new Set(activities.map(({ packageId }) => packageId))];
  const appGrades = await ensureAppGrades(sql, services, settings, packageIds);
  const grades = new Map(appGrades.map(({ packageId, grade }) => [packageId, grade]));

  return (packageId, instantMs) => {
    const laterChange = tracking.gradeChanges.find(
      (change) => change.packageId === packageId && change.changedAtMs > instantMs,
    );
    return laterChange?.previousGrade ?? grades.get(packageId) ?? 'system';
  };
}

/** Replaces the rows that were provisional in `previous` with those of `step`. */
async function saveStep(sql: SqlConnection, previous: Tracking, step: TimelineStep): Promise<void> {
  const endMs = step.tracking.lastProcessedAtMs;
  const sessionsStartMs = previous.parser?.session?.startMs ?? previous.checkpointMs;
  await replaceUsageEvents(sql, { startMs: previous.checkpointMs, endMs }, step.events);
  await replaceSessions(sql, { startMs: sessionsStartMs, endMs }, step.sessions);

  const [firstMinute] = step.minutes;
  if (!firstMinute) return;
  const priorWindow = await loadPriorWindow(sql, firstMinute.minuteMs);
  await saveSamples(sql, simulateIndexWindows(priorWindow, step.minutes));
}

/** A step covers a day, or less when that holds too many events, but always moves the checkpoint. */
function getStepEndMs(events: readonly AndroidEvent[], checkpointMs: number): number {
  const startMs = floorToMinute(checkpointMs);
  const excessEvent = events[countEventsThrough(events, checkpointMs) + MAX_EVENTS_PER_STEP];
  const limitMs = Math.max(startMs + HOUR_MS, excessEvent?.timestampMs ?? Infinity);
  return Math.min(startMs + DAY_MS, floorToMinute(limitMs));
}

/** Stores the events, sessions and samples from the checkpoint to `nowMs`, a step at a time. */
export async function recordTimeline(
  sql: SqlConnection,
  services: TrackingServices,
  state: TrackedState,
  run: { events: AndroidEvent[]; nowMs: number; onProgress?: ProgressListener },
): Promise<TrackedState> {
  const { checkpointMs: startMs, lastProcessedAtMs, gradeChanges } = state.tracking;
  const events = addGradeChanges(
    addAssumedShutdowns(run.events, [startMs + 1, lastProcessedAtMs]),
    gradeChanges,
  );

  let { tracking } = state;
  do {
    const endMs = Math.min(run.nowMs, getStepEndMs(events, tracking.checkpointMs));
    const classify = await loadClassifier(sql, services, { ...state, tracking }, events, endMs);
    const step = advanceTimeline(tracking, events, endMs, classify);
    await saveStep(sql, tracking, step);
    tracking = step.tracking;
    if (endMs < run.nowMs) run.onProgress?.((endMs - startMs) / (run.nowMs - startMs));
  } while (tracking.lastProcessedAtMs < run.nowMs);
  return { ...state, tracking };
}
