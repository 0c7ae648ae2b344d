import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { clampToRange, type GoalRange } from '../../domain/goals/goals';
import { useAppTheme } from '../../theme/appTheme';
import { MIN_HEIGHTS, RADII } from '../../theme/layout';
import { AppText } from '../text/AppText';

/** Includes the border that separates the thumb from the track. */
const THUMB_SIZE = 32;
/** A drag belongs to the axis on which it first travels this far, so a scroll changes no value. */
const DRAG_THRESHOLD = 8;

interface SliderProps {
  label: string;
  range: GoalRange;
  value: number;
  onChange: (value: number) => void;
}

export function Slider({ label, range, value, onChange }: SliderProps): ReactElement {
  const { colors } = useAppTheme();
  const [width, setWidth] = useState(0);
  const [isDragging, setIsDragging] = useState(false);
  const span = range.max - range.min;
  const travel = Math.max(1, width - THUMB_SIZE);
  const thumbLeft = ((value - range.min) / span) * travel;

  function selectPosition({ x }: { x: number }): void {
    onChange(clampToRange(Math.round(range.min + ((x - THUMB_SIZE / 2) / travel) * span), range));
  }
  const gesture = Gesture.Race(
    Gesture.Pan()
      .withTestId('slider-drag')
      .runOnJS(true)
      .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .onBegin(() => setIsDragging(true))
      .onUpdate(selectPosition)
      .onFinalize(() => setIsDragging(false)),
    Gesture.Tap().runOnJS(true).maxDistance(DRAG_THRESHOLD).onStart(selectPosition),
  );

  return (
    <View>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="slider"
          aria-label={label}
          aria-valuemin={range.min}
          aria-valuemax={range.max}
          aria-valuenow={value}
          aria-valuetext={String(value)}
          accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
          onAccessibilityAction={({ nativeEvent }) =>
            onChange(
              clampToRange(
                value + (nativeEvent.actionName === 'increment' ? range.step : -range.step),
                range,
              ),
            )
          }
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          style={styles.target}
        >
          <View style={[styles.track, { backgroundColor: colors.track }]}>
            <View
              style={[
                styles.track,
                { width: thumbLeft + THUMB_SIZE / 2, backgroundColor: colors.primary },
              ]}
            />
          </View>
          <View
            style={[
              styles.thumb,
              {
                left: thumbLeft,
                backgroundColor: colors.primary,
                borderColor: isDragging ? colors.primaryContainer : colors.surface,
              },
            ]}
          />
        </View>
      </GestureDetector>
      <View aria-hidden style={styles.bounds}>
        <AppText variant="numericSmall" color="onSurfaceVariant">
          {range.min}
        </AppText>
        <AppText variant="numericSmall" color="onSurfaceVariant">
          {range.max}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  target: { height: MIN_HEIGHTS.touchTarget, justifyContent: 'center' },
  track: { height: 8, borderRadius: RADII.full },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderWidth: 4,
    borderRadius: RADII.full,
  },
  bounds: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginTop: -8,
    pointerEvents: 'none',
  },
});
