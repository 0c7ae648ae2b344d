import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppTheme } from '../../theme/appTheme';
import { RADII, SPACING } from '../../theme/layout';
import { Tile } from '../layout/Tile';
import { isMissingBar, type BarChartModel } from './barChartModel';
import { BAR_BASELINE_Y, BAR_PLOT_HEIGHT, BarPlot } from './BarPlot';
import { BarReadout } from './BarReadout';
import { ChartLegend } from './ChartLegend';
import { ChartScrubber } from './ChartScrubber';

const POINTER_SIZE = 4;

function SelectionColumn({ left, width }: { left: number; width: number }): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View style={[styles.selection, { left, width }]}>
      <View style={[styles.pointer, { borderTopColor: colors.onSurface }]} />
      <View style={[styles.column, { backgroundColor: colors.surfaceVariant }]} />
    </View>
  );
}

interface BarChartProps {
  model: BarChartModel;
  /** Shown between the plot and the legend. */
  children?: ReactNode;
}

/** A tile with a title, the selected bar's read-out, the plot and its legend. */
export function BarChart({ model, children }: BarChartProps): ReactElement {
  const { t } = useTranslation('charts');
  const [chosenIndex, setChosenIndex] = useState<number | null>(null);
  const { title, bars } = model;
  const selectedIndex = chosenIndex ?? model.defaultIndex;
  const { name = '', valueText = '' } = bars[selectedIndex] ?? {};
  const legend = useMemo(
    () =>
      model.bars.some(isMissingBar)
        ? [...model.legend, { label: t('noData'), swatch: 'hatch' as const }]
        : model.legend,
    [model, t],
  );

  return (
    <Tile style={styles.tile}>
      <BarReadout title={title} name={name} valueText={valueText} />
      <ChartScrubber
        label={title}
        valueText={`${name}, ${valueText}`}
        height={BAR_PLOT_HEIGHT}
        positionCount={bars.length}
        position={selectedIndex}
        onSelect={setChosenIndex}
      >
        {(plotWidth) => {
          const columnWidth = plotWidth / bars.length;
          return (
            <>
              <SelectionColumn left={selectedIndex * columnWidth} width={columnWidth} />
              <View>
                <BarPlot model={model} plotWidth={plotWidth} />
              </View>
            </>
          );
        }}
      </ChartScrubber>
      {children}
      <ChartLegend items={legend} />
    </Tile>
  );
}

const styles = StyleSheet.create({
  tile: { gap: SPACING.sm },
  selection: { position: 'absolute', height: BAR_BASELINE_Y + 2, gap: 1 },
  pointer: {
    alignSelf: 'center',
    borderTopWidth: POINTER_SIZE + 1,
    borderLeftWidth: POINTER_SIZE,
    borderRightWidth: POINTER_SIZE,
    borderLeftColor: 'transparent',
    borderRightColor: 'transparent',
  },
  column: { flex: 1, borderRadius: RADII.small - 2 },
});
