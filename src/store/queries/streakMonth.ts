import { useCallback } from 'react';
import { loadAppState } from '../../db/repositories/appStateRepository';
import { findFirstDate, listDaySummaries } from '../../db/repositories/daySummaryRepository';
import {
  addDays,
  getMonthStart,
  toLocalDate,
  type LocalDate,
} from '../../domain/calendar/localDate';
import { buildCalendarWeeks, type CalendarDay } from '../../domain/streak/streakCalendar';
import type { Clock } from '../../services/Clock';
import type { SqlConnection } from '../../services/Database';
import { useServices } from '../ServicesContext';
import { useDatabaseQuery, type Query } from './useDatabaseQuery';

export interface StreakMonth {
  monthStart: LocalDate;
  /** Null in the month of the first recorded day. */
  previousMonthStart: LocalDate | null;
  /** Null in the current month. */
  nextMonthStart: LocalDate | null;
  weeks: (CalendarDay | null)[][];
  onboardedAtMs: number | null;
}

export async function loadStreakMonth(
  sql: SqlConnection,
  clock: Clock,
  requestedMonthStart: LocalDate | null,
): Promise<StreakMonth> {
  const { settings, tracking } = await loadAppState(sql);
  const today = tracking?.openDay.date ?? toLocalDate(clock.getNowMs(), clock);
  const firstDate = (await findFirstDate(sql)) ?? today;
  const monthStart = requestedMonthStart ?? getMonthStart(today);
  const nextMonthStart = getMonthStart(monthStart, 1);
  const summaries = await listDaySummaries(sql, monthStart, addDays(nextMonthStart, -1));
  return {
    monthStart,
    previousMonthStart: firstDate < monthStart ? getMonthStart(monthStart, -1) : null,
    nextMonthStart: nextMonthStart <= today ? nextMonthStart : null,
    weeks: buildCalendarWeeks(monthStart, summaries, { firstDate, today }),
    onboardedAtMs: settings.onboardedAtMs,
  };
}

/** Loads one month of the calendar; the current one when `monthStart` is null. */
export function useStreakMonth(monthStart: LocalDate | null): Query<StreakMonth> {
  const { clock } = useServices();
  return useDatabaseQuery(
    useCallback(
      (sql: SqlConnection) => loadStreakMonth(sql, clock, monthStart),
      [clock, monthStart],
    ),
  );
}
