import { listAppGradesByIds } from '../../db/repositories/appGradeRepository';
import { loadAppState } from '../../db/repositories/appStateRepository';
import { listWeekDays } from '../../db/repositories/daySummaryRepository';
import { findWeeklyReport, listNewestReports } from '../../db/repositories/weeklyReportRepository';
import type { AppGrade } from '../../domain/apps/appGrade';
import { DAYS_PER_WEEK } from '../../domain/calendar/duration';
import { addDays, getWeekStart, listDates, type LocalDate } from '../../domain/calendar/localDate';
import { type ReportSummary, type WeeklyReport } from '../../domain/reports/weeklyReport';
import { alignSummaries, type PeriodDay } from '../../domain/statistics/period';
import { summarizeDays, type PeriodTotals } from '../../domain/statistics/periodTotals';
import { getStage, type Stage } from '../../domain/streak/stage';
import type { SqlConnection } from '../../services/Database';

export const REPORT_PAGE_SIZE = 12;

export interface ReportList {
  /** Newest first. */
  reports: ReportSummary[];
  hasMore: boolean;
  /** The Monday of the open day. Null before the first run. */
  currentWeekStart: LocalDate | null;
  stage: Stage;
}

export interface ReportDetail {
  report: WeeklyReport;
  /** Monday through Sunday. */
  days: PeriodDay[];
  /** Null when the week before has no data. */
  previousWeek: PeriodTotals | null;
  topApps: { app: AppGrade; minutes: number }[];
  stage: Stage;
}

/** Loads the newest `pageCount` pages of reports. */
export async function loadReportList(sql: SqlConnection, pageCount: number): Promise<ReportList> {
  const { tracking, streak } = await loadAppState(sql);
  const limit = pageCount * REPORT_PAGE_SIZE;
  const reports = await listNewestReports(sql, limit + 1);
  return {
    reports: reports.slice(0, limit),
    hasMore: reports.length > limit,
    currentWeekStart: tracking && getWeekStart(tracking.openDay.date),
    stage: getStage(streak.totalGoalDays),
  };
}

/** Returns null when `weekStart` has no report. */
export async function loadReportDetail(
  sql: SqlConnection,
  weekStart: LocalDate,
): Promise<ReportDetail | null> {
  const report = await findWeeklyReport(sql, weekStart);
  if (!report) return null;
  const { streak } = await loadAppState(sql);
  const packageIds = report.topApps.map(({ packageId }) => packageId);
  const apps = await listAppGradesByIds(sql, packageIds);
  return {
    report,
    days: alignSummaries(listDates(weekStart, DAYS_PER_WEEK), await listWeekDays(sql, weekStart)),
    previousWeek: summarizeDays(await listWeekDays(sql, addDays(weekStart, -DAYS_PER_WEEK))),
    topApps: report.topApps.flatMap(({ packageId, minutes }) => {
      const app = apps.find((candidate) => candidate.packageId === packageId);
      return app && minutes > 0 ? { app, minutes } : [];
    }),
    stage: getStage(streak.totalGoalDays),
  };
}
