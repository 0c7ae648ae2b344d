import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Tile } from '../layout/Tile';
import { AppText } from '../text/AppText';
import type { BarChartModel } from './barChartModel';
import { BAR_PLOT_HEIGHT, BarPlot } from './BarPlot';
import { VALUE_AXIS_WIDTH } from './plotLayout';

/** The axes of a chart that has no value yet, and so nothing to select or to explain. */
export function EmptyBarChart({ model }: { model: BarChartModel }): ReactElement {
  const [plotWidth, setPlotWidth] = useState(0);
  return (
    <Tile>
      <AppText variant="titleMedium">{model.title}</AppText>
      <View
        aria-hidden
        onLayout={({ nativeEvent }) => setPlotWidth(nativeEvent.layout.width - VALUE_AXIS_WIDTH)}
        style={{ height: BAR_PLOT_HEIGHT }}
      >
        {plotWidth > 0 && (
          <BarPlot model={{ ...model, referenceValue: null }} plotWidth={plotWidth} />
        )}
      </View>
    </Tile>
  );
}
