import type { ActivitySpan } from '../../domain/balance/rates';
import type { TimeRange } from '../../domain/calendar/duration';
import type { Session, UsageEvent } from '../../domain/usage/usageRecords';
import type { SqlConnection } from '../../services/Database';
import { saveEntities } from '../table';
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

interface LabeledSpans {
  /** The sessions and screen-off spans that overlap the range, uncut and in time order. */
  spans: ActivitySpan[];
  labelsByPackageId: ReadonlyMap<string, string>;
}

/** One statement, because the service reads this every minute. */
export async function loadLabeledSpans(
  sql: SqlConnection,
  range: TimeRange,
): Promise<LabeledSpans> {
  const rows = await sql.selectRows<ActivitySpan & { label: string | null }>(
    `SELECT startMs, endMs, sessions.grade AS activity, packageId, label
     FROM sessions LEFT JOIN app_grades USING (packageId) WHERE ${buildSessionOverlap('?1', '?2')}
     UNION ALL
     SELECT startMs, endMs, 'rest', NULL, NULL
     FROM usage_events WHERE kind = 'screenOff' AND endMs > ?1 AND startMs < ?2
     ORDER BY endMs`,
    [range.startMs, range.endMs],
  );
  const labelsByPackageId = new Map<string, string>();
  for (const { packageId, label } of rows) {
    if (packageId !== null && label !== null) labelsByPackageId.set(packageId, label);
  }
  return { spans: rows, labelsByPackageId };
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
