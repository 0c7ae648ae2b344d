import { listAppTotals } from '../db/repositories/appDaySummaryRepository';
import { listDaySummaries } from '../db/repositories/daySummaryRepository';
import { saveWeeklyReport } from '../db/repositories/weeklyReportRepository';
import type { DaySummary } from '../domain/calendar/daySummary';
import { roundToMinutes } from '../domain/calendar/duration';
import {
  addDays,
  getDateStartMs,
  type LocalDate,
  type TimeZone,
} from '../domain/calendar/localDate';
import { DAYS_PER_WEEK, summarizeWeek, TOP_APP_COUNT } from '../domain/reports/weeklyReport';
import type { SqlConnection } from '../services/Database';

export function listWeekDays(sql: SqlConnection, weekStart: LocalDate): Promise<DaySummary[]> {
  return listDaySummaries(sql, weekStart, addDays(weekStart, DAYS_PER_WEEK - 1));
}

/** Stores the report of a finished week, if the week has data and ends after onboarding. */
export async function generateWeeklyReport(
  sql: SqlConnection,
  timeZone: TimeZone,
  weekStart: LocalDate,
  onboardedAtMs: number | null,
): Promise<void> {
  const weekEndMs = getDateStartMs(addDays(weekStart, DAYS_PER_WEEK), timeZone);
  if (onboardedAtMs === null || weekEndMs <= onboardedAtMs) return;
  const totals = summarizeWeek(await listWeekDays(sql, weekStart));
  if (!totals) return;

  const previousTotals = summarizeWeek(await listWeekDays(sql, addDays(weekStart, -DAYS_PER_WEEK)));
  const appTotals = await listAppTotals(sql, weekStart, addDays(weekStart, DAYS_PER_WEEK - 1));
  await saveWeeklyReport(sql, {
    ...totals,
    weekStart,
    topApps: appTotals
      .slice(0, TOP_APP_COUNT)
      .map(({ packageId, durationMs }) => ({ packageId, minutes: roundToMinutes(durationMs) })),
    prevAvgIndex: previousTotals?.avgIndex ?? null,
  });
}
