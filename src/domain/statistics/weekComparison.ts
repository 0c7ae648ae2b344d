import type { ReportSummary } from '../reports/weeklyReport';
import type { Metric } from './metrics';
import type { PeriodTotals } from './periodTotals';

export type UsageMetric = Exclude<Metric, 'avgIndex'>;

export function getDirection(change: number): 'up' | 'down' | 'same' {
  if (change === 0) return 'same';
  return change > 0 ? 'up' : 'down';
}

/** Subtracts the rounded averages that the user sees. Null when the week before has no data. */
export function getIndexChange({ avgIndex, prevAvgIndex }: ReportSummary): number | null {
  return prevAvgIndex === null ? null : Math.round(avgIndex) - Math.round(prevAvgIndex);
}

export function getDailyAverage(week: PeriodTotals, metric: UsageMetric): number {
  return Math.round(week[metric] / week.dayCount);
}

/** Compares daily averages, so that a partial week does not look lighter than a full one. */
export function getDailyChange(
  week: PeriodTotals,
  previousWeek: PeriodTotals,
  metric: UsageMetric,
): number {
  return getDailyAverage(week, metric) - getDailyAverage(previousWeek, metric);
}

/** True when the first of `reports` has a higher rounded average than each of the others. */
export function isFirstMostBalanced(reports: readonly ReportSummary[]): boolean {
  const [first = 0, ...others] = reports.map((report) => Math.round(report.avgIndex));
  return others.length > 0 && others.every((avgIndex) => avgIndex < first);
}
