import type { TimeRange } from '../../domain/calendar/duration';
import type { Session, UsageEvent } from '../../domain/usage/usageRecords';
import type { SqlConnection } from '../../services/Database';
import { saveEntities, selectEntities } from '../table';
import { TABLES } from '../tables';
import { buildSessionOverlap } from './sessionOverlap';

/** Replaces the rows that end after `range.startMs` and start no later than `range.endMs`. */
export async function replaceUsageEvents(
  sql: SqlConnection,
  range: TimeRange,
  events: readonly UsageEvent[],
): Promise<void> {
  await sql.execute('DELETE FROM usage_events WHERE endMs > ? AND startMs <= ?', [
    range.startMs,
    range.endMs,
  ]);
  await saveEntities(sql, TABLES.usageEvents, events);
}

/** Replaces the rows that end after `range.startMs` and start no later than `range.endMs`. */
export async function replaceSessions(
  sql: SqlConnection,
  range: TimeRange,
  sessions: readonly Session[],
): Promise<void> {
  await sql.execute('DELETE FROM sessions WHERE endMs > ? AND startMs <= ?', [
    range.startMs,
    range.endMs,
  ]);
  await saveEntities(sql, TABLES.sessions, sessions);
}

/** Returns the sessions that overlap `range`, uncut and in time order. */
export function listSessions(sql: SqlConnection, range: TimeRange): Promise<Session[]> {
  return selectEntities(
    sql,
    TABLES.sessions,
    `WHERE ${buildSessionOverlap('?1', '?2')} ORDER BY endMs`,
    [range.startMs, range.endMs],
  );
}

/** Returns the screen-off spans that overlap `range`, uncut and in time order. */
export function listScreenOffEvents(sql: SqlConnection, range: TimeRange): Promise<UsageEvent[]> {
  return selectEntities(
    sql,
    TABLES.usageEvents,
    `WHERE kind = 'screenOff' AND endMs > ? AND startMs < ? ORDER BY endMs`,
    [range.startMs, range.endMs],
  );
}

/** Returns the whole length of the longest screen-off span that overlaps `range`, or 0. */
export async function findLongestRestMs(sql: SqlConnection, range: TimeRange): Promise<number> {
  const [row] = await sql.selectRows<{ durationMs: number | null }>(
    `SELECT max(endMs - max(startMs, ?1)) AS durationMs FROM usage_events
     WHERE kind = 'screenOff' AND endMs > ?1 AND startMs < ?2`,
    [range.startMs, range.endMs],
  );
  return row?.durationMs ?? 0;
}
