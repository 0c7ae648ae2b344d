import type { TimeRange } from '../../domain/calendar/duration';
import type { Gap } from '../../domain/usage/usageRecords';
import type { SqlConnection } from '../../services/Database';
import { saveEntities, selectEntities } from '../table';
import { TABLES } from '../tables';

/** Replaces the gap that has the same `startMs`. */
export function saveGap(sql: SqlConnection, gap: Gap): Promise<void> {
  return saveEntities(sql, TABLES.gaps, [gap]);
}

/** Returns the gaps that overlap `range`, uncut and in time order. */
export function listGaps(sql: SqlConnection, range: TimeRange): Promise<Gap[]> {
  return selectEntities(sql, TABLES.gaps, 'WHERE endMs > ? AND startMs < ? ORDER BY startMs', [
    range.startMs,
    range.endMs,
  ]);
}
