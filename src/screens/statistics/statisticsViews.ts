import type { BarChartModel, ChartBar } from '../../components/charts/barChartModel';
import type { LegendItem } from '../../components/charts/ChartLegend';
import { buildDayBars } from '../../components/charts/dayBars';
import { DAYS_PER_WEEK } from '../../domain/calendar/duration';
import type { Language } from '../../domain/settings/settings';
import {
  averageByHour,
  averageByWeekday,
  averageDays,
  findPeakIndex,
  type Metric,
} from '../../domain/statistics/metrics';
import {
  countAveragedDays,
  countCoveredDays,
  listClosedSummaries,
} from '../../domain/statistics/period';
import { formatWeekday } from '../../i18n/formatters';
import { getTranslator } from '../../i18n/i18n';
import type { Statistics } from '../../store/queries/statistics';
import {
  BAND_LEGEND,
  formatBarValue,
  formatChartValue,
  formatSentenceValue,
  listMetricTicks,
} from './metricFormat';

export const VIEW_NAMES = ['hourly', 'daily', 'weekday'] as const;
export type ViewName = (typeof VIEW_NAMES)[number];

const LABEL_INTERVAL_HOURS = 6;

interface ViewInput {
  statistics: Statistics;
  metric: Metric;
  /** The local hour of the last run. */
  currentHour: number;
  language: Language;
}

interface StatisticsView {
  sentence: string;
  chart: BarChartModel;
}

function formatHour(hour: number): string {
  return `${String(hour).padStart(2, '0')}:00`;
}

function formatTodaySentence({ statistics, metric, language }: ViewInput): string {
  const t = getTranslator(language, 'statistics');
  const today = statistics.days.at(-1)?.summary;
  if (!today) return t('todaySummary.none');
  if (metric !== 'avgIndex' && today[metric] === 0) return t(`todayZero.${metric}`);
  const value = formatSentenceValue(Math.round(today[metric]), metric, language);
  return t(`todaySummary.${metric}`, { value });
}

function formatPeriodSentence(input: ViewInput): string {
  const { statistics, metric, language } = input;
  const average = averageDays(listClosedSummaries(statistics.days), metric);
  if (average === null) return formatTodaySentence(input);
  const t = getTranslator(language, 'statistics');
  const value = formatSentenceValue(average, metric, language);
  const dayCount = countAveragedDays(statistics.days);
  if (dayCount > 1) return t(`periodSummary.${metric}`, { value, dayCount });
  return average === 0 ? formatTodaySentence(input) : t(`yesterdaySummary.${metric}`, { value });
}

/** Draws the daily limit where `metric` has one, and otherwise the period's average. */
function buildDailyAxis(
  { statistics, metric, language }: ViewInput,
  values: readonly (number | null)[],
  isExcessCounted: boolean,
): Pick<BarChartModel, 'ticks' | 'referenceValue' | 'legend'> {
  const t = getTranslator(language, 'statistics');
  const hasLimit = metric === 'managedMin' || metric === 'unlocks';
  const referenceValue = hasLimit
    ? statistics.limits[metric]
    : averageDays(listClosedSummaries(statistics.days), metric);
  const ticks = listMetricTicks([...values, referenceValue], metric);
  const bandLegend = metric === 'avgIndex' ? BAND_LEGEND : [];
  if (referenceValue === null) return { ticks, legend: bandLegend };

  const value = formatChartValue(referenceValue, metric, language);
  const count = values.filter((barValue) => (barValue ?? 0) > referenceValue).length;
  const limitLabel =
    isExcessCounted && count > 0
      ? t('legend.exceededLimit', { value, count })
      : t('legend.limit', { value });
  const label = hasLimit ? limitLabel : getTranslator(language, 'charts')('average', { value });
  return { ticks, referenceValue, legend: [...bandLegend, { label, swatch: 'dashes' }] };
}

function buildHourlyView(input: ViewInput): StatisticsView {
  const { statistics, metric, currentHour, language } = input;
  const t = getTranslator(language, 'statistics');
  const values = averageByHour(statistics.todayHours, metric);
  const averages = averageByHour(statistics.pastHours, metric);
  const bars = values.map((value, hour): ChartBar => {
    const average = averages[hour] ?? null;
    const hours = `${formatHour(hour)}–${formatHour(hour + 1)}`;
    return {
      ...formatBarValue(value, metric, language),
      ...(value === null && hour >= currentHour && { isBlank: true, valueText: t('pending') }),
      average,
      axisLabel: hour % LABEL_INTERVAL_HOURS === 0 ? formatHour(hour) : undefined,
      name:
        average === null
          ? hours
          : t('hourWithAverage', { hours, average: formatChartValue(average, metric, language) }),
    };
  });
  const averageLegend: LegendItem[] = averages.some((average) => average !== null)
    ? [{ label: t('legend.hourAverage'), swatch: 'dashes' }]
    : [];
  return {
    sentence: formatTodaySentence(input),
    chart: {
      title: t(`chartTitle.hourly.${metric}`),
      bars,
      ticks: listMetricTicks([...values, ...averages], metric),
      legend: [...(metric === 'avgIndex' ? BAND_LEGEND : []), ...averageLegend],
      defaultIndex: currentHour,
    },
  };
}

function buildDailyView(input: ViewInput): StatisticsView {
  const { statistics, metric, language } = input;
  const { days } = statistics;
  const bars = buildDayBars(
    days.map(({ date, summary }) => ({
      date,
      ...formatBarValue(summary?.[metric] ?? null, metric, language),
    })),
    language,
  );
  const values = bars.map(({ value }) => value);
  return {
    sentence: formatPeriodSentence(input),
    chart: {
      title: getTranslator(language, 'statistics')(`chartTitle.daily.${metric}`),
      bars,
      ...buildDailyAxis(input, values, true),
      defaultIndex: bars.length - 1,
    },
  };
}

function formatWeekdaySentence(input: ViewInput, values: readonly (number | null)[]): string {
  const { metric, language } = input;
  const t = getTranslator(language, 'statistics');
  if (values.every((value) => value === null)) return t('weekdaySummary.none');
  const peakIndex = findPeakIndex(values);
  if (peakIndex === null) return formatPeriodSentence(input);
  return t(`weekdaySummary.${metric}`, {
    weekday: formatWeekday(peakIndex, 'long', language),
    value: formatSentenceValue(values[peakIndex] ?? 0, metric, language),
  });
}

function buildWeekdayView(input: ViewInput): StatisticsView {
  const { statistics, metric, language } = input;
  const t = getTranslator(language, 'statistics');
  const values = averageByWeekday(listClosedSummaries(statistics.days), metric);
  const isFirstWeek = countCoveredDays(statistics.days) <= DAYS_PER_WEEK;
  return {
    sentence: formatWeekdaySentence(input, values),
    chart: {
      title: t(`chartTitle.weekday.${metric}`),
      bars: values.map((value, weekdayIndex) => ({
        ...formatBarValue(value, metric, language),
        ...(value === null && isFirstWeek && { isBlank: true, valueText: t('pending') }),
        axisLabel: formatWeekday(weekdayIndex, 'short', language),
        name: t('weekdayName', { weekday: formatWeekday(weekdayIndex, 'long', language) }),
      })),
      ...buildDailyAxis(input, values, false),
      defaultIndex:
        findPeakIndex(values) ??
        Math.max(
          0,
          values.findIndex((value) => value !== null),
        ),
    },
  };
}

const VIEW_BUILDERS = { hourly: buildHourlyView, daily: buildDailyView, weekday: buildWeekdayView };

export function buildStatisticsView(viewName: ViewName, input: ViewInput): StatisticsView {
  return VIEW_BUILDERS[viewName](input);
}
