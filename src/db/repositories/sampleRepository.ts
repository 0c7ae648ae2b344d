import type { IndexSample } from '../../domain/balance/indexSample';
import { UNITS_PER_POINT } from '../../domain/balance/rates';
import { PRIOR_MINUTES, type PriorWindow } from '../../domain/balance/simulation';
import { MINUTE_MS, type TimeRange } from '../../domain/calendar/duration';
import type { SqlConnection } from '../../services/Database';
import { saveEntities, selectEntities } from '../table';
import { TABLES } from '../tables';

export function saveSamples(sql: SqlConnection, samples: readonly IndexSample[]): Promise<void> {
  return saveEntities(sql, TABLES.indexSamples, samples);
}

/** Returns the samples whose minute starts in `range`, in time order. */
export function listSamples(sql: SqlConnection, range: TimeRange): Promise<IndexSample[]> {
  return selectEntities(
    sql,
    TABLES.indexSamples,
    'WHERE minuteMs >= ? AND minuteMs < ? ORDER BY minuteMs',
    [range.startMs, range.endMs],
  );
}

/** Returns the value of the newest sample whose minute starts in `range`. */
export async function findLastValue(sql: SqlConnection, range: TimeRange): Promise<number | null> {
  const [row] = await sql.selectRows<{ value: number }>(
    'SELECT value FROM index_samples WHERE minuteMs >= ? AND minuteMs < ? ORDER BY minuteMs DESC LIMIT 1',
    [range.startMs, range.endMs],
  );
  return row?.value ?? null;
}

/** Returns the window before `minuteMs`, read as one row because each row costs a native call. */
export async function loadPriorWindow(sql: SqlConnection, minuteMs: number): Promise<PriorWindow> {
  const windowStartMs = minuteMs - PRIOR_MINUTES * MINUTE_MS;
  const [row] = await sql.selectRows<{
    minuteIndexes: string;
    units: string;
    previousValue: number | null;
  }>(
    `SELECT
       json_group_array(CAST((minuteMs - ?1) / ${MINUTE_MS} AS INTEGER)) AS minuteIndexes,
       json_group_array(CAST(round(delta * ${UNITS_PER_POINT}) AS INTEGER)) AS units,
       (SELECT value FROM index_samples WHERE minuteMs = ?2 - ${MINUTE_MS}) AS previousValue
     FROM index_samples WHERE minuteMs >= ?1 AND minuteMs < ?2`,
    [windowStartMs, minuteMs],
  );
  const minuteIndexes: number[] = JSON.parse(row?.minuteIndexes ?? '[]');
  const units: number[] = JSON.parse(row?.units ?? '[]');

  const deltaUnits = new Array<number>(PRIOR_MINUTES).fill(0);
  minuteIndexes.forEach((minuteIndex, rowIndex) => {
    deltaUnits[minuteIndex] = units[rowIndex] ?? 0;
  });
  return { deltaUnits, previousValue: row?.previousValue ?? null };
}
