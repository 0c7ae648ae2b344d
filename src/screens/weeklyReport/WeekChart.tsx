import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BarChart } from '../../components/charts/BarChart';
import { getIndexBarColor, type ChartBar } from '../../components/charts/barChartModel';
import { INDEX_TICKS, VALUE_AXIS_WIDTH } from '../../components/charts/plotLayout';
import { DayMark } from '../../components/icons/DayMark';
import { Icon } from '../../components/icons/Icon';
import { AppText } from '../../components/text/AppText';
import type { PeriodDay } from '../../domain/statistics/period';
import { formatDate, formatWeekday } from '../../i18n/formatters';
import { useLanguage } from '../../store/settings/useSettings';
import { formatDayStatuses } from './reportText';

const MARK_SIZE = 18;

/** `days` run from Monday. A selected day's read-out names the mark below its bar. */
export function WeekChart({
  days,
  defaultIndex,
}: {
  days: readonly PeriodDay[];
  defaultIndex: number;
}): ReactElement {
  const { t } = useTranslation(['statistics', 'streak', 'charts']);
  const language = useLanguage();
  const bars = days.map(({ date, summary }, weekdayIndex): ChartBar => {
    const axisLabel = formatWeekday(weekdayIndex, 'short', language);
    const name = formatDate(date, 'weekdayShort', language);
    if (!summary) {
      return { axisLabel, name, value: null, valueText: t('charts:noData'), color: 'outline' };
    }
    const value = Math.round(summary.avgIndex);
    return {
      axisLabel,
      name: `${name} · ${t(`streak:mark.${summary.status}`)}`,
      value,
      valueText: String(value),
      color: getIndexBarColor(value),
    };
  });
  return (
    <BarChart
      model={{
        title: t('chartTitle.daily.avgIndex'),
        bars,
        ticks: INDEX_TICKS,
        hasValueLabels: true,
        legend: [],
        defaultIndex,
      }}
    >
      <View style={styles.marks}>
        {days.map(({ date, summary }) =>
          summary?.status === 'met' ? (
            <Icon key={date} name="check-circle" size={MARK_SIZE} color="primary" />
          ) : (
            <DayMark key={date} kind={summary?.status ?? 'noData'} size={MARK_SIZE} />
          ),
        )}
      </View>
      <AppText variant="labelMedium" color="onSurfaceVariant">
        {formatDayStatuses(days, language)}
      </AppText>
    </BarChart>
  );
}

const styles = StyleSheet.create({
  marks: { flexDirection: 'row', justifyContent: 'space-around', marginRight: VALUE_AXIS_WIDTH },
});
