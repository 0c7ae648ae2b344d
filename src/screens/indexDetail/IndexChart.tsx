import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getIndexBarColor } from '../../components/charts/barChartModel';
import { ChartLegend, type LegendItem } from '../../components/charts/ChartLegend';
import { ChartScrubber } from '../../components/charts/ChartScrubber';
import { Tile } from '../../components/layout/Tile';
import { WINDOW_MINUTES } from '../../domain/balance/balanceIndex';
import { MINUTE_MS } from '../../domain/calendar/duration';
import { getMinuteDetail } from '../../domain/statistics/indexTimeline';
import { formatRecentTime } from '../../i18n/formatters';
import type { IndexDetail } from '../../store/queries/indexDetail';
import { useServices } from '../../store/ServicesContext';
import { useLanguage } from '../../store/settings/useSettings';
import { useAppTheme } from '../../theme/appTheme';
import { RADII, SPACING } from '../../theme/layout';
import { ACTIVITIES, ACTIVITY_TOKENS, MARKER_HEIGHTS } from './activityStyles';
import { listGapRanges } from './gapRanges';
import { IndexPlot } from './IndexPlot';
import {
  createTimeScale,
  INDEX_PLOT_HEIGHT,
  MARKER_BASELINE_Y,
  scaleIndex,
} from './indexPlotLayout';
import { MinuteReadout } from './MinuteReadout';
import { formatMinuteDetail } from './minuteText';

const ACCESSIBILITY_STEP_MINUTES = 30;
const DOT_SIZE = 14;
const CURSOR_WIDTH = 1.5;

function useLegend(hasGap: boolean): LegendItem[] {
  const { t } = useTranslation(['indexDetail', 'common', 'charts']);
  return useMemo(() => {
    const items = ACTIVITIES.map((activity) => ({
      label: activity === 'rest' ? t('rest') : t(`common:grade.${activity}`),
      swatch: { color: ACTIVITY_TOKENS[activity], height: MARKER_HEIGHTS[activity] },
    }));
    return hasGap ? [...items, { label: t('charts:noData'), swatch: 'hatch' }] : items;
  }, [hasGap, t]);
}

export function IndexChart({ timeline, labelsByPackageId, floor }: IndexDetail): ReactElement {
  const { t } = useTranslation('indexDetail');
  const { colors } = useAppTheme();
  const { clock } = useServices();
  const language = useLanguage();
  const legend = useLegend(useMemo(() => listGapRanges(timeline).length > 0, [timeline]));
  const { startMs, endMs } = timeline.range;

  // Null follows the newest minute as the window moves on.
  const [chosenMinuteMs, setChosenMinuteMs] = useState<number | null>(null);
  const selectPosition = useCallback(
    (position: number) =>
      setChosenMinuteMs(position === WINDOW_MINUTES - 1 ? null : startMs + position * MINUTE_MS),
    [startMs],
  );
  const isPastMinuteSelected = chosenMinuteMs !== null && chosenMinuteMs >= startMs;
  const minuteMs = isPastMinuteSelected ? chosenMinuteMs : endMs - MINUTE_MS;

  const detail = getMinuteDetail(timeline, minuteMs);
  const { value, title, explanation } = formatMinuteDetail(
    detail,
    minuteMs,
    labelsByPackageId,
    language,
  );
  const time = formatRecentTime(minuteMs + MINUTE_MS, endMs, clock, language);

  return (
    <Tile style={styles.tile}>
      <MinuteReadout
        value={value}
        title={title}
        explanation={isPastMinuteSelected || value === null ? explanation : t('hint')}
        time={time}
        isInverted={isPastMinuteSelected}
      />
      <ChartScrubber
        label={t('chart')}
        valueText={[time, value, title, explanation].filter(Boolean).join(', ')}
        height={INDEX_PLOT_HEIGHT}
        positionCount={WINDOW_MINUTES}
        position={(minuteMs - startMs) / MINUTE_MS}
        accessibilityStep={ACCESSIBILITY_STEP_MINUTES}
        onSelect={selectPosition}
      >
        {(plotWidth) => {
          const left = createTimeScale(timeline.range, plotWidth)(minuteMs + MINUTE_MS);
          return (
            <>
              <IndexPlot timeline={timeline} floor={floor} plotWidth={plotWidth} />
              {isPastMinuteSelected && (
                <View style={[styles.cursor, { left, backgroundColor: colors.inverseSurface }]} />
              )}
              {value !== null && (
                <View
                  style={[
                    styles.dot,
                    {
                      left,
                      top: scaleIndex(value),
                      backgroundColor: colors[getIndexBarColor(value)],
                      borderColor: colors.surface,
                    },
                  ]}
                />
              )}
            </>
          );
        }}
      </ChartScrubber>
      <View style={styles.legend}>
        <ChartLegend items={legend} />
      </View>
    </Tile>
  );
}

const styles = StyleSheet.create({
  tile: { gap: 0, paddingTop: SPACING.md },
  legend: { marginTop: SPACING.sm },
  cursor: {
    position: 'absolute',
    width: CURSOR_WIDTH,
    height: MARKER_BASELINE_Y,
    marginLeft: -CURSOR_WIDTH / 2,
  },
  dot: {
    position: 'absolute',
    width: DOT_SIZE,
    height: DOT_SIZE,
    margin: -DOT_SIZE / 2,
    borderWidth: 2,
    borderRadius: RADII.full,
  },
});
