import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { G, Path } from 'react-native-svg';
import { Hatch, PlotText, ReferenceLine, ValueAxis } from '../../components/charts/ChartAxes';
import { INDEX_TICKS, VALUE_AXIS_WIDTH } from '../../components/charts/plotLayout';
import type { TimeRange } from '../../domain/calendar/duration';
import {
  listShadedSpans,
  listTimeTicks,
  type IndexTimeline,
} from '../../domain/statistics/indexTimeline';
import { formatTime } from '../../i18n/formatters';
import { useServices } from '../../store/ServicesContext';
import { useAppTheme } from '../../theme/appTheme';
import {
  buildBarPath,
  buildIndexAreaPath,
  buildIndexLinePath,
  type Box,
} from '../../theme/chartGeometry';
import { ACTIVITIES, ACTIVITY_TOKENS, MARKER_HEIGHTS } from './activityStyles';
import { listGapRanges } from './gapRanges';
import {
  createTimeScale,
  INDEX_PLOT_HEIGHT,
  LINE_BOTTOM_Y,
  LINE_TOP_Y,
  MARKER_BASELINE_Y,
  scaleIndex,
} from './indexPlotLayout';

const LINE_WIDTH = 2.2;
const MARKER_RADIUS = 1.5;
const LABEL_CENTER_Y = INDEX_PLOT_HEIGHT - 8;
/** A time label needs this much space on either side of its tick. */
const TIME_LABEL_MARGIN = 18;
/** Half of the space that the "Now" label takes. */
const NOW_LABEL_MARGIN = 18;
const FLOOR_LABEL_OFFSET = 11;

interface IndexPlotProps {
  timeline: IndexTimeline;
  floor: number;
  plotWidth: number;
}

/** The part of the 24-hour chart that does not depend on the selected minute. */
export const IndexPlot = memo(function IndexPlot({
  timeline,
  floor,
  plotWidth,
}: IndexPlotProps): ReactElement {
  const { t } = useTranslation('indexDetail');
  const { colors } = useAppTheme();
  const { clock } = useServices();
  const scaleTime = createTimeScale(timeline.range, plotWidth);
  const toBox = ({ startMs, endMs }: TimeRange, topY: number, bottomY: number): Box => {
    const x = scaleTime(startMs);
    return { x, width: scaleTime(endMs) - x, topY, bottomY };
  };

  const shadedSpans = listShadedSpans(timeline);
  const timeTicksMs = listTimeTicks(timeline.range, clock).filter((tickMs) => {
    const x = scaleTime(tickMs);
    return x >= TIME_LABEL_MARGIN && x <= plotWidth - NOW_LABEL_MARGIN - TIME_LABEL_MARGIN;
  });
  const floorY = scaleIndex(floor);
  const isFloorLabelBelow = floorY + 2 * FLOOR_LABEL_OFFSET <= LINE_BOTTOM_Y;

  return (
    <Svg width={plotWidth + VALUE_AXIS_WIDTH} height={INDEX_PLOT_HEIGHT}>
      {ACTIVITIES.map((activity) => {
        const spans = shadedSpans.filter((span) => span.activity === activity);
        if (spans.length === 0) return null;
        const token = ACTIVITY_TOKENS[activity];
        const markerTopY = MARKER_BASELINE_Y - MARKER_HEIGHTS[activity];
        const markers = spans.map((span) =>
          buildBarPath(toBox(span, markerTopY, MARKER_BASELINE_Y), MARKER_RADIUS),
        );
        const samples = spans.flatMap((span) => span.samples);
        return (
          <G key={activity}>
            <Path
              d={buildIndexAreaPath(samples, scaleTime, scaleIndex)}
              fill={colors[`${token}Container`]}
            />
            <Path d={markers.join('')} fill={colors[token]} />
          </G>
        );
      })}
      <ValueAxis ticks={INDEX_TICKS} scaleY={scaleIndex} plotWidth={plotWidth} />
      <Hatch
        boxes={listGapRanges(timeline).map((range) => toBox(range, LINE_TOP_Y, LINE_BOTTOM_Y))}
      />
      <ReferenceLine y={floorY} width={plotWidth} />
      <Path
        d={buildIndexLinePath(timeline.samples, scaleTime, scaleIndex)}
        fill="none"
        stroke={colors.onSurface}
        strokeWidth={LINE_WIDTH}
        strokeLinejoin="round"
        strokeLinecap="round"
      />
      <PlotText
        x={6}
        centerY={floorY + (isFloorLabelBelow ? FLOOR_LABEL_OFFSET : -FLOOR_LABEL_OFFSET)}
        anchor="start"
        isStrong
      >
        {t('floor', { floor })}
      </PlotText>
      {timeTicksMs.map((tickMs) => (
        <PlotText key={tickMs} x={scaleTime(tickMs)} centerY={LABEL_CENTER_Y} anchor="middle">
          {formatTime(tickMs, clock)}
        </PlotText>
      ))}
      <PlotText x={plotWidth} centerY={LABEL_CENTER_Y} anchor="middle">
        {t('now')}
      </PlotText>
    </Svg>
  );
});
