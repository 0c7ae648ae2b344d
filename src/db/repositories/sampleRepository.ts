import type { IndexSample } from '../../domain/balance/indexSample';
import { UNITS_PER_POINT } from '../../domain/balance/rates';
import { PRIOR_MINUTES, type PriorWindow } from '../../domain/balance/simulation';
import { MINUTE_MS, type TimeRange } from '../../domain/calendar/duration';
import {
  SPARKLINE_POINT_COUNT,
  SPARKLINE_STEP_MS,
  type Sparkline,
} from '../../domain/outputs/sparkline';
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

/** As `listSamples`, without the text columns, which cost the most to read. */
export function listSampleFigures(
  sql: SqlConnection,
  range: TimeRange,
): Promise<Omit<IndexSample, 'cause' | 'packageId'>[]> {
  return sql.selectRows(
    `SELECT minuteMs, value, delta, appliedDelta FROM index_samples
     WHERE minuteMs >= ? AND minuteMs < ? ORDER BY minuteMs`,
    [range.startMs, range.endMs],
  );
}

/** Returns the value of the newest sample whose minute starts in `range`. */
export async function findLastSampleValue(
  sql: SqlConnection,
  range: TimeRange,
): Promise<number | null> {
  const [row] = await sql.selectRows<{ value: number }>(
    'SELECT value FROM index_samples WHERE minuteMs >= ? AND minuteMs < ? ORDER BY minuteMs DESC LIMIT 1',
    [range.startMs, range.endMs],
  );
  return row?.value ?? null;
}

const PRIOR_SAMPLES = 'index_samples WHERE minuteMs >= ?1 AND minuteMs < ?2';

// A complete window needs no minute indexes, which would double the cost of a routine read.
const SELECT_PRIOR_WINDOW = `
  SELECT json_group_array(CAST(round(delta * ${UNITS_PER_POINT}) AS INTEGER)) AS units,
    CASE WHEN count(*) < ${PRIOR_MINUTES} THEN (
      SELECT json_group_array(CAST((minuteMs - ?1) / ${MINUTE_MS} AS INTEGER)) FROM ${PRIOR_SAMPLES}
    ) END AS minuteIndexes,
    (SELECT value FROM index_samples WHERE minuteMs = ?2 - ${MINUTE_MS}) AS previousValue
  FROM ${PRIOR_SAMPLES}`;

function fillMissingMinutes(units: readonly number[], minuteIndexes: readonly number[]): number[] {
  const deltaUnits = new Array<number>(PRIOR_MINUTES).fill(0);
  minuteIndexes.forEach((minuteIndex, rowIndex) => {
    deltaUnits[minuteIndex] = units[rowIndex] ?? 0;
  });
  return deltaUnits;
}

/** Returns the window before `minuteMs`, read as one row because each row costs a native call. */
export async function loadPriorWindow(sql: SqlConnection, minuteMs: number): Promise<PriorWindow> {
  const [row] = await sql.selectRows<{
    units: string;
    minuteIndexes: string | null;
    previousValue: number | null;
  }>(SELECT_PRIOR_WINDOW, [minuteMs - PRIOR_MINUTES * MINUTE_MS, minuteMs]);
  const units: number[] = JSON.parse(row?.units ?? '[]');
  return {
    deltaUnits: row?.minuteIndexes
      ? fillMissingMinutes(units, JSON.parse(row.minuteIndexes))
      : units,
    previousValue: row?.previousValue ?? null,
  };
}

/** Returns the 24 hours before `endMs` as one row. Steps are aligned, so the points stay the same. */
export async function loadSparkline(sql: SqlConnection, endMs: number): Promise<Sparkline> {
  const lastPointMs = Math.floor((endMs - MINUTE_MS) / SPARKLINE_STEP_MS) * SPARKLINE_STEP_MS;
  const firstPointMs = lastPointMs - (SPARKLINE_POINT_COUNT - 1) * SPARKLINE_STEP_MS;
  const [row] = await sql.selectRows<{ points: string }>(
    `WITH RECURSIVE steps (pointMs) AS (
       SELECT ?1 UNION ALL SELECT pointMs + ${SPARKLINE_STEP_MS} FROM steps WHERE pointMs < ?2
     )
     SELECT json_group_array((SELECT value FROM index_samples WHERE minuteMs = pointMs)) AS points
     FROM steps`,
    [firstPointMs, lastPointMs],
  );
  return JSON.parse(row?.points ?? '[]');
}
