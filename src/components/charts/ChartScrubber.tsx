import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { VALUE_AXIS_WIDTH } from './plotLayout';

/** A horizontal drag must pass its offset before a vertical one starts the enclosing scroll. */
const ACTIVE_OFFSET_X = 6;
const FAIL_OFFSET_Y = 10;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface ChartScrubberProps {
  label: string;
  /** What a screen reader says for the selected position. */
  valueText: string;
  height: number;
  positionCount: number;
  position: number;
  /** The number of positions that one screen-reader swipe moves. */
  accessibilityStep?: number;
  onSelect: (position: number) => void;
  /** Receives the width of the plot, without its value axis. */
  children: (plotWidth: number) => ReactNode;
}

/** Divides a plot into equal positions, and selects one by tap, drag or screen-reader swipe. */
export function ChartScrubber({
  label,
  valueText,
  height,
  positionCount,
  position,
  accessibilityStep = 1,
  onSelect,
  children,
}: ChartScrubberProps): ReactElement {
  const [plotWidth, setPlotWidth] = useState(0);

  const gesture = useMemo(() => {
    const selectAt = ({ x }: { x: number }): void =>
      onSelect(clampPosition(Math.floor((x / plotWidth) * positionCount), positionCount));
    const drag = Gesture.Pan()
      .withTestId('chart-drag')
      .runOnJS(true)
      .activeOffsetX([-ACTIVE_OFFSET_X, ACTIVE_OFFSET_X])
      .failOffsetY([-FAIL_OFFSET_Y, FAIL_OFFSET_Y])
      .onStart(selectAt)
      .onUpdate(selectAt);
    const tap = Gesture.Tap().runOnJS(true).maxDistance(FAIL_OFFSET_Y).onStart(selectAt);
    return Gesture.Race(drag, tap);
  }, [onSelect, plotWidth, positionCount]);

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuetext={valueText}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) => {
          const step =
            nativeEvent.actionName === 'increment' ? accessibilityStep : -accessibilityStep;
          onSelect(clampPosition(position + step, positionCount));
        }}
        onLayout={({ nativeEvent }) => setPlotWidth(nativeEvent.layout.width - VALUE_AXIS_WIDTH)}
        style={{ height }}
      >
        <View importantForAccessibility="no-hide-descendants" style={styles.plot}>
          {plotWidth > 0 && children(plotWidth)}
        </View>
      </View>
    </GestureDetector>
  );
}

function clampPosition(position: number, positionCount: number): number {
  return Math.min(positionCount - 1, Math.max(0, position));
}

const styles = StyleSheet.create({ plot: { flex: 1, pointerEvents: 'none' } });
