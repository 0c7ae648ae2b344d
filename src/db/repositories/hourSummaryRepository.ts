import type { HourRange } from '../../domain/calendar/dayRanges';
import type { HourSummary } from '../../domain/calendar/daySummary';
import { floorToMinute, MINUTE_MS } from '../../domain/calendar/duration';
import type { LocalDate } from '../../domain/calendar/localDate';
import type { HourTotals } from '../../domain/statistics/metrics';
import type { OpenDay } from '../../domain/usage/tracking';
import type { SqlConnection } from '../../services/Database';
import { buildSessionOverlap, buildSessionOverlapMs } from './sessionOverlap';

const SAMPLES_IN_HOUR = 'index_samples WHERE minuteMs >= fromMs AND minuteMs < toMs';
const SESSIONS_IN_HOUR = `sessions WHERE ${buildSessionOverlap('fromMs', 'toMs')}`;
const SESSION_MS = `coalesce(sum(${buildSessionOverlapMs('fromMs', 'toMs')}), 0)`;
const ENDS_IN_HOUR = 'endMs >= fromMs AND endMs < toMs';

const INSERT_HOURS = `
  WITH hours AS MATERIALIZED (
    SELECT value ->> 'startMs' AS fromMs, value ->> 'endMs' AS toMs, value ->> 'hour' AS hour
    FROM json_each(?2)
  )
  INSERT OR REPLACE INTO hour_summaries
    (date, startMs, hour, sampleCount, indexSum, minIndex, screenMs, managedMs, unlocks, checks)
  SELECT ?1, fromMs, hour,
    (SELECT count(*) FROM ${SAMPLES_IN_HOUR}),
    (SELECT coalesce(sum(value), 0) FROM ${SAMPLES_IN_HOUR}),
    (SELECT min(value) FROM ${SAMPLES_IN_HOUR}),
    (SELECT ${SESSION_MS} FROM ${SESSIONS_IN_HOUR}),
    (SELECT ${SESSION_MS} FROM ${SESSIONS_IN_HOUR} AND grade = 'managed'),
    (SELECT count(*) FROM usage_events WHERE kind = 'unlock' AND ${ENDS_IN_HOUR}),
    (SELECT count(*) FROM sessions WHERE isCheck AND ${ENDS_IN_HOUR})
  FROM hours`;

export function deleteHourSummaries(sql: SqlConnection, date: LocalDate): Promise<void> {
  return sql.execute('DELETE FROM hour_summaries WHERE date = ?', [date]);
}

/** Stores the totals of `hourRanges`, replacing the hours of `date` that have the same start. */
export function saveHourSummaries(
  sql: SqlConnection,
  date: LocalDate,
  hourRanges: readonly HourRange[],
): Promise<void> {
  return sql.execute(INSERT_HOURS, [date, JSON.stringify(hourRanges)]);
}

interface DayTotals extends Omit<HourSummary, 'date' | 'startMs' | 'hour' | 'minIndex'> {
  minIndex: number;
  startIndex: number | null;
}

/** Returns null when `day` has no sample. */
export async function sumHourSummaries(
  sql: SqlConnection,
  day: OpenDay,
): Promise<DayTotals | null> {
  const [totals] = await sql.selectRows<DayTotals>(
    `SELECT sum(sampleCount) AS sampleCount, sum(indexSum) AS indexSum, min(minIndex) AS minIndex,
       sum(screenMs) AS screenMs, sum(managedMs) AS managedMs, sum(unlocks) AS unlocks,
       sum(checks) AS checks, (SELECT value FROM index_samples WHERE minuteMs = ?2) AS startIndex
     FROM hour_summaries WHERE date = ?1 GROUP BY date HAVING sum(sampleCount) > 0`,
    [day.date, floorToMinute(day.startMs) - MINUTE_MS],
  );
  return totals ?? null;
}

/** Returns one row for each local hour that is stored from `firstDate` through `lastDate`. */
export function listHourTotals(
  sql: SqlConnection,
  firstDate: LocalDate,
  lastDate: LocalDate,
): Promise<HourTotals[]> {
  return sql.selectRows<HourTotals>(
    `SELECT hour, count(DISTINCT CASE WHEN sampleCount > 0 THEN date END) AS dayCount,
       sum(sampleCount) AS sampleCount, sum(indexSum) AS indexSum, sum(screenMs) AS screenMs,
       sum(managedMs) AS managedMs, sum(unlocks) AS unlocks
     FROM hour_summaries WHERE date BETWEEN ? AND ? GROUP BY hour`,
    [firstDate, lastDate],
  );
}
