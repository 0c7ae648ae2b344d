import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BarChart } from '../../components/charts/BarChart';
import { EmptyBarChart } from '../../components/charts/EmptyBarChart';
import { FilterChips } from '../../components/controls/FilterChips';
import { SegmentedControl } from '../../components/controls/SegmentedControl';
import { Sentence } from '../../components/text/Sentence';
import { toLocalMoment } from '../../domain/calendar/localDate';
import { METRICS, type Metric } from '../../domain/statistics/metrics';
import type { Statistics } from '../../store/queries/statistics';
import { useServices } from '../../store/ServicesContext';
import { useLanguage } from '../../store/settings/useSettings';
import { SPACING } from '../../theme/layout';
import { buildStatisticsView, VIEW_NAMES, type ViewName } from './statisticsViews';

/** The two selectors, and the sentence and chart that they select. */
export function MetricExplorer({ statistics }: { statistics: Statistics }): ReactElement {
  const { t } = useTranslation('statistics');
  const { clock } = useServices();
  const language = useLanguage();
  const [viewName, setViewName] = useState<ViewName>('hourly');
  const [metric, setMetric] = useState<Metric>('avgIndex');
  const currentHour = toLocalMoment(statistics.lastProcessedAtMs, clock).hour();
  const view = buildStatisticsView(viewName, { statistics, metric, currentHour, language });
  const hasValues = view.chart.bars.some(
    ({ value, average }) => (value ?? average ?? null) !== null,
  );
  return (
    <>
      <SegmentedControl
        label={t('viewLabel')}
        options={VIEW_NAMES.map((value) => ({ value, label: t(`view.${value}`) }))}
        value={viewName}
        onChange={setViewName}
      />
      <FilterChips
        label={t('metricLabel')}
        options={METRICS.map((value) => ({ value, label: t(`metric.${value}`) }))}
        value={metric}
        onChange={setMetric}
      />
      <Sentence style={styles.sentence}>{view.sentence}</Sentence>
      {hasValues ? (
        <BarChart key={viewName} model={view.chart} />
      ) : (
        <EmptyBarChart model={view.chart} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ sentence: { marginTop: SPACING.xs } });
