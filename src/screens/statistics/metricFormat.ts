import { getIndexBarColor, type ChartBar } from '../../components/charts/barChartModel';
import type { LegendItem } from '../../components/charts/ChartLegend';
import { INDEX_TICKS } from '../../components/charts/plotLayout';
import {
  HIGH_BAND_START,
  MAX_BALANCE_INDEX,
  MID_BAND_START,
  MIN_BALANCE_INDEX,
} from '../../domain/balance/balanceIndex';
import type { Language } from '../../domain/settings/settings';
import type { Metric } from '../../domain/statistics/metrics';
import { formatDuration, formatMinutes, formatRoundedMinutes } from '../../i18n/formatters';
import { getTranslator } from '../../i18n/i18n';
import { listAxisTicks } from '../../theme/chartGeometry';

const BAND_RANGES = [
  [HIGH_BAND_START, MAX_BALANCE_INDEX],
  [MID_BAND_START, HIGH_BAND_START - 1],
  [MIN_BALANCE_INDEX, MID_BAND_START - 1],
] as const;

export const BAND_LEGEND: LegendItem[] = BAND_RANGES.map(([first, last]) => ({
  label: `${first}–${last}`,
  swatch: { color: getIndexBarColor(first), height: 12 },
}));

/** Returns a figure of a chart: minutes stay minutes, as on its axis. */
export function formatChartValue(value: number, metric: Metric, language: Language): string {
  const isMinutes = metric === 'managedMin' || metric === 'screenMin';
  return isMinutes ? formatMinutes(Math.round(value), language) : String(Math.round(value));
}

/** Returns a figure of a sentence. Managed time stays in minutes, like its goal. */
export function formatSentenceValue(value: number, metric: Metric, language: Language): string {
  const t = getTranslator(language, 'statistics');
  if (metric === 'avgIndex') return String(value);
  if (metric === 'unlocks') return value === 0 ? t('lessThanOnce') : t('times', { count: value });
  return metric === 'screenMin' && value > 0
    ? formatDuration(value, language)
    : formatRoundedMinutes(value, language);
}

export function formatBarValue(
  value: number | null,
  metric: Metric,
  language: Language,
): Pick<ChartBar, 'value' | 'valueText' | 'color'> {
  if (value === null) {
    return { value, valueText: getTranslator(language, 'charts')('noData'), color: 'outline' };
  }
  const usageColor = metric === 'managedMin' ? 'gradeManaged' : 'primary';
  return {
    value,
    valueText: formatChartValue(value, metric, language),
    color: metric === 'avgIndex' ? getIndexBarColor(Math.round(value)) : usageColor,
  };
}

/** Returns an axis that holds all of `values`. */
export function listMetricTicks(values: readonly (number | null)[], metric: Metric): number[] {
  if (metric === 'avgIndex') return INDEX_TICKS;
  const maxValue = Math.max(...values.map((value) => value ?? 0));
  return listAxisTicks(maxValue, metric === 'unlocks' ? 'count' : 'minutes');
}
