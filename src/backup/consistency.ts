import moment from 'moment';
import {
  KEY_COLUMNS,
  TABLE_NAMES,
  type Row,
  type TableRows,
} from '../db/repositories/backupRepository';
import type { DaySummary } from '../domain/calendar/daySummary';
import { DAY_MS, MINUTE_MS } from '../domain/calendar/duration';
import { getWeekStart } from '../domain/calendar/localDate';
import type { Streak } from '../domain/streak/streak';
import type { Tracking } from '../domain/usage/tracking';
import type { BackupContents } from './backupContents';

/** Exceeds a day plus the widest difference between two time zones, 26 hours. */
const DATE_TOLERANCE_MS = 3 * DAY_MS;

/** A condition that every database written by the app meets, and the message for its violation. */
type Invariant = [isMet: boolean, message: string];

function hasUniqueKeys(rows: readonly Row[], keyColumns: readonly string[]): boolean {
  if (keyColumns.includes('id')) return true;
  const keys = rows.map((row) => JSON.stringify(keyColumns.map((column) => row[column])));
  return new Set(keys).size === rows.length;
}

function listRowInvariants(tables: TableRows): Invariant[] {
  const rangeTableNames = ['usageEvents', 'sessions', 'gaps', 'daySummaries'] as const;
  return [
    ...TABLE_NAMES.map((name): Invariant => [
      hasUniqueKeys(tables[name], KEY_COLUMNS[name]),
      `Two rows of ${name} have the same key.`,
    ]),
    ...rangeTableNames.map((name): Invariant => [
      tables[name].every(({ startMs, endMs }) => startMs <= endMs),
      `A row of ${name} has endMs before startMs.`,
    ]),
    [
      tables.usageEvents.every(({ kind, packageId }) => (kind === 'foreground') === !!packageId),
      'A row of usageEvents has a packageId that does not match its kind.',
    ],
    [
      tables.indexSamples.every(({ minuteMs }) => minuteMs % MINUTE_MS === 0),
      'A row of indexSamples has a minuteMs inside a minute.',
    ],
    [
      tables.daySummaries.every(({ status, closed }) => closed === (status !== 'open')),
      'A row of daySummaries has a status that does not match closed.',
    ],
    [
      tables.weeklyReports.every(({ weekStart }) => getWeekStart(weekStart) === weekStart),
      'A row of weeklyReports has a weekStart that is not a Monday.',
    ],
  ];
}

/** Processing walks from the open day hour by hour and day by day, so its distances are bounded. */
function listTrackingInvariants(tracking: Tracking | null, days: DaySummary[]): Invariant[] {
  if (!tracking) return [[days.length === 0, 'daySummaries has rows, but tracking is null.']];
  const { openDay, lastProcessedAtMs, checkpointMs } = tracking;
  const openDateMs = moment.utc(openDay.date).valueOf();
  return [
    [
      Math.max(checkpointMs, openDay.startMs) <= lastProcessedAtMs,
      'checkpointMs or openDay.startMs is after lastProcessedAtMs.',
    ],
    [
      lastProcessedAtMs - openDateMs <= DATE_TOLERANCE_MS,
      'openDay.date ended before lastProcessedAtMs.',
    ],
    [
      // Under a clock that was set back, the open day's date skips the dates already closed.
      openDateMs - openDay.startMs <= days.length * DAY_MS + DATE_TOLERANCE_MS,
      'openDay.date is too far after openDay.startMs.',
    ],
    [
      days.every(({ date, closed }) => closed === (date !== openDay.date)),
      'The unclosed row of daySummaries is not the one of openDay.date.',
    ],
  ];
}

function listStreakInvariants({ current, best, totalGoalDays }: Streak): Invariant[] {
  return [
    [current <= best && best <= totalGoalDays, 'streak violates current <= best <= totalGoalDays.'],
  ];
}

/** Returns the first contradiction between values that are each valid alone, or null. */
export function findInconsistency({ state, tables }: BackupContents): string | null {
  const invariants = [
    ...listRowInvariants(tables),
    ...listTrackingInvariants(state.tracking, tables.daySummaries),
    ...listStreakInvariants(state.streak),
  ];
  return invariants.find(([isMet]) => !isMet)?.[1] ?? null;
}
