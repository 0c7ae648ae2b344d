import { listAppDaySummaries, listAppTotals } from '../../db/repositories/appDaySummaryRepository';
import { listAppGradesByIds } from '../../db/repositories/appGradeRepository';
import { loadAppState } from '../../db/repositories/appStateRepository';
import { listDaySummaries } from '../../db/repositories/daySummaryRepository';
import { listHourTotals } from '../../db/repositories/hourSummaryRepository';
import { listNewestReports } from '../../db/repositories/weeklyReportRepository';
import type { AppGrade } from '../../domain/apps/appGrade';
import { addDays, listDates, type LocalDate } from '../../domain/calendar/localDate';
import type { GoalLimits } from '../../domain/goals/brokenGoals';
import { buildAppTrend, type AppTrend } from '../../domain/statistics/appTrend';
import type { HourTotals } from '../../domain/statistics/metrics';
import {
  alignSummaries,
  getPeriodStart,
  PERIOD_DAY_COUNT,
  type PeriodDay,
} from '../../domain/statistics/period';
import type { SqlConnection } from '../../services/Database';

const LISTED_TREND_COUNT = 3;

export interface AppWithTrend {
  app: AppGrade;
  trend: AppTrend;
}

export interface Statistics {
  lastProcessedAtMs: number;
  limits: GoalLimits;
  /** The period's dates; the last is today. */
  days: PeriodDay[];
  todayHours: HourTotals[];
  /** The hours of the period's dates before today. */
  pastHours: HourTotals[];
  /** The most used apps of the period, by daily average. */
  topApps: AppWithTrend[];
  latestReportWeekStart: LocalDate | null;
}

async function loadPeriod(sql: SqlConnection, today: LocalDate): Promise<PeriodDay[]> {
  const firstDate = getPeriodStart(today);
  const summaries = await listDaySummaries(sql, firstDate, today);
  return alignSummaries(listDates(firstDate, PERIOD_DAY_COUNT), summaries);
}

async function listTopPackageIds(
  sql: SqlConnection,
  today: LocalDate,
  limit: number,
): Promise<string[]> {
  const totals = await listAppTotals(sql, getPeriodStart(today), today);
  return totals.slice(0, limit).map(({ packageId }) => packageId);
}

async function loadTrends(
  sql: SqlConnection,
  today: LocalDate,
  days: readonly PeriodDay[],
  packageIds: readonly string[],
): Promise<AppWithTrend[]> {
  const apps = await listAppGradesByIds(sql, packageIds);
  const appDays = await listAppDaySummaries(sql, packageIds, getPeriodStart(today), today);
  return packageIds.flatMap((packageId) => {
    const app = apps.find((candidate) => candidate.packageId === packageId);
    const ownDays = appDays.filter((appDay) => appDay.packageId === packageId);
    return app ? { app, trend: buildAppTrend(days, ownDays) } : [];
  });
}

/** Returns null before the first run. */
export async function loadStatistics(sql: SqlConnection): Promise<Statistics | null> {
  const { tracking, goals } = await loadAppState(sql);
  if (!tracking) return null;
  const today = tracking.openDay.date;
  const days = await loadPeriod(sql, today);
  const topPackageIds = await listTopPackageIds(sql, today, LISTED_TREND_COUNT);
  const topApps = await loadTrends(sql, today, days, topPackageIds);
  const [latestReport] = await listNewestReports(sql, 1);
  return {
    lastProcessedAtMs: tracking.lastProcessedAtMs,
    limits: goals,
    days,
    todayHours: await listHourTotals(sql, today, today),
    pastHours: await listHourTotals(sql, getPeriodStart(today), addDays(today, -1)),
    topApps: topApps.sort(
      (first, second) => (second.trend.averageMin ?? 0) - (first.trend.averageMin ?? 0),
    ),
    latestReportWeekStart: latestReport?.weekStart ?? null,
  };
}

/** Loads the most used app when `packageId` is omitted. Returns null when there is no such app. */
export async function loadAppTrend(
  sql: SqlConnection,
  packageId?: string,
): Promise<AppWithTrend | null> {
  const { tracking } = await loadAppState(sql);
  if (!tracking) return null;
  const today = tracking.openDay.date;
  const packageIds = packageId ? [packageId] : await listTopPackageIds(sql, today, 1);
  const [appWithTrend] = await loadTrends(sql, today, await loadPeriod(sql, today), packageIds);
  return appWithTrend ?? null;
}
