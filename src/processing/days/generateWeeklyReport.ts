import { listAppTotals } from '../../db/repositories/appDaySummaryRepository';
import { listWeekDays } from '../../db/repositories/daySummaryRepository';
import { saveWeeklyReport } from '../../db/repositories/weeklyReportRepository';
import { DAYS_PER_WEEK, roundToMinutes } from '../../domain/calendar/duration';
import {
  addDays,
  getDateStartMs,
  getWeekEnd,
  type LocalDate,
  type TimeZone,
} from '../../domain/calendar/localDate';
import { TOP_APP_COUNT } from '../../domain/reports/weeklyReport';
import { summarizeDays } from '../../domain/statistics/periodTotals';
import type { SqlConnection } from '../../services/Database';

/** Stores the report of a finished week, if the week has data and ends after onboarding. */
export async function generateWeeklyReport(
  sql: SqlConnection,
  timeZone: TimeZone,
  weekStart: LocalDate,
  onboardedAtMs: number | null,
): Promise<void> {
  const weekEndMs = getDateStartMs(addDays(weekStart, DAYS_PER_WEEK), timeZone);
  if (onboardedAtMs === null || weekEndMs <= onboardedAtMs) return;
  const totals = summarizeDays(await listWeekDays(sql, weekStart));
  if (!totals) return;

  const previousTotals = summarizeDays(await listWeekDays(sql, addDays(weekStart, -DAYS_PER_WEEK)));
  const appTotals = await listAppTotals(sql, weekStart, getWeekEnd(weekStart));
  await saveWeeklyReport(sql, {
    ...totals,
    weekStart,
    topApps: appTotals
      .slice(0, TOP_APP_COUNT)
      .map(({ packageId, durationMs }) => ({ packageId, minutes: roundToMinutes(durationMs) })),
    prevAvgIndex: previousTotals?.avgIndex ?? null,
  });
}
