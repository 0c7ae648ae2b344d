import type { BarChartModel } from '../../components/charts/barChartModel';
import { buildDayBars } from '../../components/charts/dayBars';
import type { Language } from '../../domain/settings/settings';
import { getDirection } from '../../domain/statistics/weekComparison';
import { formatMinutes, formatRoundedMinutes } from '../../i18n/formatters';
import { getTranslator } from '../../i18n/i18n';
import type { AppWithTrend } from '../../store/queries/statistics';
import { listAxisTicks } from '../../theme/chartGeometry';
import { GRADE_TOKENS } from '../../theme/colors';

export function formatTrendSentence({ app, trend }: AppWithTrend, language: Language): string {
  const t = getTranslator(language, 'appTrend');
  const { recentWeekAverageMin: recentMin, previousWeekAverageMin: previousMin } = trend;
  const getValues = (minutes: number): { app: string; duration: string } => ({
    app: app.label,
    duration: formatRoundedMinutes(minutes, language),
  });

  if (!trend.isUsed) return t('summary.unused', { app: app.label });
  if (recentMin === null) return t('summary.today', getValues(trend.todayMin));
  if (previousMin === null) return t('summary.recent', getValues(recentMin));
  return t(`summary.${getDirection(recentMin - previousMin)}`, {
    ...getValues(recentMin),
    previous: formatRoundedMinutes(previousMin, language),
  });
}

export function buildTrendChart({ app, trend }: AppWithTrend, language: Language): BarChartModel {
  const t = getTranslator(language, 'charts');
  const { days, averageMin } = trend;
  const bars = buildDayBars(
    days.map(({ date, minutes }) => ({
      date,
      value: minutes,
      valueText: minutes === null ? t('noData') : formatMinutes(minutes, language),
      color: GRADE_TOKENS[app.grade],
    })),
    language,
  );
  return {
    title: getTranslator(language, 'appTrend')('chartTitle'),
    bars,
    ticks: listAxisTicks(trend.maxMin, 'minutes'),
    referenceValue: averageMin || null,
    legend: averageMin
      ? [{ label: t('average', { value: formatMinutes(averageMin, language) }), swatch: 'dashes' }]
      : [],
    defaultIndex: bars.length - 1,
  };
}
