import { DAYS_PER_WEEK } from '../../domain/calendar/duration';
import { addDays } from '../../domain/calendar/localDate';
import { type ReportSummary } from '../../domain/reports/weeklyReport';
import type { Language } from '../../domain/settings/settings';
import {
  getDirection,
  getIndexChange,
  isFirstMostBalanced,
} from '../../domain/statistics/weekComparison';
import { getTranslator } from '../../i18n/i18n';
import { REPORT_PAGE_SIZE, type ReportList } from '../../store/queries/weeklyReports';

/** Compares only the first page, so that the sentence stays the same as more pages load. */
export function formatListSentence(
  { reports, hasMore, currentWeekStart }: ReportList,
  latest: ReportSummary,
  language: Language,
): string {
  const t = getTranslator(language, 'reports');
  const average = Math.round(latest.avgIndex);
  if (addDays(latest.weekStart, DAYS_PER_WEEK) !== currentWeekStart) {
    return t('listSummary.earlier', { average });
  }
  if (!isFirstMostBalanced(reports.slice(0, REPORT_PAGE_SIZE))) {
    return t('listSummary.lastWeek', { average });
  }
  return hasMore || reports.length > REPORT_PAGE_SIZE
    ? t('listSummary.bestRecent', { weekCount: REPORT_PAGE_SIZE })
    : t('listSummary.bestEver');
}

/** Returns "6 goal days · up 3", with the days covered for a partial week. */
export function formatReportSubtitle(report: ReportSummary, language: Language): string {
  const t = getTranslator(language, 'reports');
  const parts: string[] = [t('goalDays', { count: report.daysMet })];
  const change = getIndexChange(report);
  if (change !== null)
    parts.push(t(`change.${getDirection(change)}`, { points: Math.abs(change) }));
  if (report.dayCount < DAYS_PER_WEEK) parts.push(t('coveredDays', { count: report.dayCount }));
  return parts.join(' · ');
}
