import { loadAppState, saveAppState } from '../db/repositories/appStateRepository';
import type { AppState, TrackedState } from '../domain/appState';
import type { ProgressListener } from '../domain/progress';
import type { AndroidEvent } from '../domain/usage/androidEvent';
import {
  findExpiredHistory,
  findInterruption,
  getPrimingStartMs,
  getQueryStartMs,
  type RunConditions,
} from '../domain/usage/interruptions';
import type { SqlConnection } from '../services/Database';
import type { TrackingServices } from '../services/Services';
import { closeElapsedDays, findDayAt } from './days/closeDays';
import { updateOpenDay } from './days/updateOpenDay';
import { applyInterruption } from './timeline/applyInterruption';
import { readEvents } from './timeline/readEvents';
import { recordTimeline } from './timeline/recordTimeline';

export interface ProcessingOptions {
  /** Called after each step of a catch-up. A routine run does not call it. */
  onProgress?: ProgressListener;
  /** Records nothing until onboarding has finished. */
  requiresOnboarding?: boolean;
}

/** The state from which a run records, and the events that it records. */
interface RunInput {
  state: TrackedState;
  events: AndroidEvent[];
  /** The open day's totals are out of date from this instant on. */
  changedFromMs: number;
}

async function queryEvents(
  services: TrackingServices,
  fromMs: number,
  run: RunConditions,
): Promise<AndroidEvent[] | null> {
  return run.hasAccess ? readEvents(services.usageSource, fromMs, run.nowMs) : [];
}

/** Imports all that Android holds from `historyStartMs` on. */
async function prepareFirstRun(
  sql: SqlConnection,
  services: TrackingServices,
  state: AppState,
  run: RunConditions,
): Promise<RunInput | null> {
  if (!run.hasAccess) return null;
  const historyStartMs = Math.min(state.historyStartMs, run.nowMs);
  const events = await queryEvents(services, getPrimingStartMs(historyStartMs), run);
  if (!events) return null;

  // The checkpoint lies before the first event, which would otherwise only prime the parser.
  const firstEventMs = events[0]?.timestampMs ?? run.nowMs;
  const checkpointMs = Math.max(historyStartMs, firstEventMs - 1);
  const tracking = {
    lastProcessedAtMs: checkpointMs,
    uptime: null,
    checkpointMs,
    parser: null,
    gradeChanges: [],
    pausedSinceMs: null,
    openDay: await findDayAt(sql, services.clock, Math.max(historyStartMs, firstEventMs)),
  };
  return { state: { ...state, tracking }, events, changedFromMs: 0 };
}

async function prepareNextRun(
  sql: SqlConnection,
  services: TrackingServices,
  state: TrackedState,
  run: RunConditions,
): Promise<RunInput | null> {
  const { tracking } = state;
  const knownInterruption = findInterruption(tracking, run);
  const fromMs = knownInterruption
    ? getPrimingStartMs(knownInterruption.resumeMs)
    : getQueryStartMs(tracking, run.nowMs);
  const events = await queryEvents(services, fromMs, run);
  if (!events) return null;

  const interruption = knownInterruption ?? findExpiredHistory(tracking, events, run.nowMs);
  if (!interruption) return { state, events, changedFromMs: tracking.checkpointMs };
  const resumedState = await applyInterruption(sql, services.clock, state, interruption);
  return { state: resumedState, events, changedFromMs: 0 };
}

function getPausedSinceMs({ tracking }: AppState, run: RunConditions): number | null {
  if (run.hasAccess || !tracking) return null;
  return Math.min(tracking.pausedSinceMs ?? tracking.lastProcessedAtMs, run.nowMs);
}

/** The body of `processUsage`, for a caller that adds its own changes to the transaction. */
export async function processInTransaction(
  sql: SqlConnection,
  services: TrackingServices,
  { onProgress, requiresOnboarding }: ProcessingOptions = {},
): Promise<AppState> {
  const { clock, usageSource } = services;
  const run: RunConditions = {
    nowMs: clock.getNowMs(),
    uptime: clock.getUptime(),
    hasAccess: await usageSource.hasAccess(),
  };
  const stored = await loadAppState(sql);
  if (requiresOnboarding && !stored.settings.onboarded) return stored;
  const input = stored.tracking
    ? await prepareNextRun(sql, services, { ...stored, tracking: stored.tracking }, run)
    : await prepareFirstRun(sql, services, stored, run);
  if (!input) return stored;

  const { nowMs, uptime } = run;
  const { events, changedFromMs } = input;
  const recorded = await recordTimeline(sql, services, input.state, { events, nowMs, onProgress });
  const state = await closeElapsedDays(sql, clock, recorded, nowMs);
  const hasNewDay = state.tracking.openDay !== recorded.tracking.openDay;
  await updateOpenDay(sql, clock, state, hasNewDay ? 0 : changedFromMs);

  const tracking = { ...state.tracking, uptime, pausedSinceMs: getPausedSinceMs(stored, run) };
  await saveAppState(sql, { settings: state.settings, streak: state.streak, tracking });
  return { ...state, tracking };
}

/**
 * Turns Android's new events into sessions, samples, day totals, the streak and weekly reports.
 * It is one transaction, so runs never overlap and a failed run changes nothing. The result does
 * not depend on when or how often it runs.
 */
export async function processUsage(
  services: TrackingServices,
  options?: ProcessingOptions,
): Promise<void> {
  await services.database.write((sql) => processInTransaction(sql, services, options));
}
