import type { WeeklyReport } from '../../domain/reports/weeklyReport';
import type { Language } from '../../domain/settings/settings';
import type { PeriodDay } from '../../domain/statistics/period';
import type { PeriodTotals } from '../../domain/statistics/periodTotals';
import {
  getDailyAverage,
  getDailyChange,
  getDirection,
  getIndexChange,
  type UsageMetric,
} from '../../domain/statistics/weekComparison';
import { formatDuration, formatWeekday } from '../../i18n/formatters';
import { getTranslator } from '../../i18n/i18n';

export function formatReportSentence(report: WeeklyReport, language: Language): string {
  const t = getTranslator(language, 'reports');
  const average = Math.round(report.avgIndex);
  const change = getIndexChange(report);
  return change === null
    ? t('summary.first', { average })
    : t(`summary.${getDirection(change)}`, { average, points: Math.abs(change) });
}

export function formatUsage(value: number, metric: UsageMetric, language: Language): string {
  return metric === 'unlocks' ? String(value) : formatDuration(value, language);
}

/** Returns "35 min less a day", or the daily average when there is no change to tell. */
export function formatDailyComparison(
  week: PeriodTotals,
  previousWeek: PeriodTotals | null,
  metric: UsageMetric,
  language: Language,
): string {
  const change = previousWeek ? getDailyChange(week, previousWeek, metric) : 0;
  const amount = change === 0 ? getDailyAverage(week, metric) : Math.abs(change);
  const unit = metric === 'unlocks' ? 'unlocks' : 'duration';
  const direction = previousWeek ? getDirection(change) : 'first';
  return getTranslator(language, 'reports')(`${unit}.${amount === 0 ? 'none' : direction}`, {
    value: formatUsage(amount, metric, language),
  });
}

function joinWeekdays(weekdays: readonly string[], language: Language): string {
  const others = weekdays.slice(0, -1).join(', ');
  const last = weekdays.at(-1) ?? '';
  return others ? getTranslator(language, 'reports')('days.list', { others, last }) : last;
}

/** Returns "5 goal days. A shield covered Saturday. Missed on Sunday." `days` run from Monday. */
export function formatDayStatuses(days: readonly PeriodDay[], language: Language): string {
  const t = getTranslator(language, 'reports');
  const metCount = days.filter(({ summary }) => summary?.status === 'met').length;
  const exceptions = (['shielded', 'missed', 'unrated'] as const).flatMap((status) => {
    const weekdays = days.flatMap(({ summary }, weekdayIndex) =>
      summary?.status === status ? formatWeekday(weekdayIndex, 'long', language) : [],
    );
    return weekdays.length === 0
      ? []
      : t(`days.${status}`, { weekdays: joinWeekdays(weekdays, language) });
  });
  return [t('days.met', { count: metCount }), ...exceptions].join(' ');
}
