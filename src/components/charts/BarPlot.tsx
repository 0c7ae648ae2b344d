import { memo, type ReactElement } from 'react';
import Svg, { G, Path } from 'react-native-svg';
import { useAppTheme } from '../../theme/appTheme';
import { buildBarPath, buildPolylinePath, createLinearScale } from '../../theme/chartGeometry';
import { isMissingBar, type BarChartModel } from './barChartModel';
import { DashedPath, Hatch, PlotText, ReferenceLine, ValueAxis } from './ChartAxes';
import { LABEL_ROW_HEIGHT, VALUE_AXIS_WIDTH } from './plotLayout';

const TOP_Y = 24;
export const BAR_BASELINE_Y = 172;
export const BAR_PLOT_HEIGHT = BAR_BASELINE_Y + LABEL_ROW_HEIGHT;

const BAR_WIDTH_SHARE = 0.66;
const MAX_BAR_RADIUS = 6;
/** Keeps a small value visible. */
const MIN_BAR_HEIGHT = 2;
const BLANK_BAR_HEIGHT = 4;
const VALUE_LABEL_OFFSET = 9;

interface BarPlotProps {
  model: BarChartModel;
  plotWidth: number;
}

/** The part of a bar chart that does not depend on the selection. */
export const BarPlot = memo(function BarPlot({ model, plotWidth }: BarPlotProps): ReactElement {
  const { colors } = useAppTheme();
  const { bars, ticks, referenceValue, hasValueLabels } = model;
  const scaleY = createLinearScale([0, ticks.at(-1) ?? 1], [BAR_BASELINE_Y, TOP_Y]);
  const columnWidth = plotWidth / bars.length;
  const barWidth = columnWidth * BAR_WIDTH_SHARE;

  const hasSparseLabels = bars.some(({ axisLabel }) => axisLabel === undefined);
  const getLabelPosition = (
    barIndex: number,
  ): { x: number; anchor: 'start' | 'middle' | 'end' } => {
    // Dates and times are wider than a column, and would overflow the plot at either end.
    if (hasSparseLabels) {
      if (barIndex === 0) return { x: 0, anchor: 'start' };
      if (barIndex === bars.length - 1) return { x: plotWidth, anchor: 'end' };
    }
    return { x: (barIndex + 0.5) * columnWidth, anchor: 'middle' };
  };
  const averagePath = buildPolylinePath(
    bars.map(({ average }, barIndex) =>
      typeof average === 'number'
        ? { x: (barIndex + 0.5) * columnWidth, y: scaleY(average) }
        : null,
    ),
  );
  const missingBoxes = bars.flatMap((bar, barIndex) =>
    isMissingBar(bar)
      ? { x: barIndex * columnWidth, width: columnWidth, topY: TOP_Y, bottomY: BAR_BASELINE_Y }
      : [],
  );

  return (
    <Svg width={plotWidth + VALUE_AXIS_WIDTH} height={BAR_PLOT_HEIGHT}>
      {/* The top grid line would run through the labels of the tallest bars. */}
      <ValueAxis
        ticks={hasValueLabels ? ticks.slice(0, -1) : ticks}
        scaleY={scaleY}
        plotWidth={plotWidth}
      />
      <Hatch boxes={missingBoxes} />
      {bars.map(({ value, isBlank, color, axisLabel }, barIndex) => {
        const centerX = (barIndex + 0.5) * columnWidth;
        const x = centerX - barWidth / 2;
        const topY = Math.min(scaleY(value ?? 0), BAR_BASELINE_Y - MIN_BAR_HEIGHT);
        const box = { x, width: barWidth, topY, bottomY: BAR_BASELINE_Y };
        return (
          <G key={barIndex}>
            {value ? <Path d={buildBarPath(box, MAX_BAR_RADIUS)} fill={colors[color]} /> : null}
            {isBlank && (
              <Path
                d={buildBarPath(
                  { ...box, topY: BAR_BASELINE_Y - BLANK_BAR_HEIGHT },
                  MAX_BAR_RADIUS,
                )}
                fill={colors.track}
              />
            )}
            {hasValueLabels && value !== null && (
              <PlotText x={centerX} centerY={topY - VALUE_LABEL_OFFSET} anchor="middle" isStrong>
                {String(value)}
              </PlotText>
            )}
            {axisLabel !== undefined && (
              <PlotText {...getLabelPosition(barIndex)} centerY={BAR_PLOT_HEIGHT - 8}>
                {axisLabel}
              </PlotText>
            )}
          </G>
        );
      })}
      {averagePath !== '' && <DashedPath path={averagePath} />}
      {typeof referenceValue === 'number' && (
        <ReferenceLine y={scaleY(referenceValue)} width={plotWidth} />
      )}
    </Svg>
  );
});
