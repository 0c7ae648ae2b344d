import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useAppTheme } from '../../theme/appTheme';
import { MIN_HEIGHTS, RADII, SPACING } from '../../theme/layout';
import { TRANSITION_MS } from '../../theme/motion';
import { AppText } from '../text/AppText';
import type { ChoiceProps } from './choice';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> extends ChoiceProps<Value> {
  isInTile?: boolean;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  isInTile = false,
}: SegmentedControlProps<Value>): ReactElement {
  const { colors, dark } = useAppTheme();
  const darkTrackColor = isInTile ? colors.background : colors.surface;
  const segmentPercent = 100 / options.length;
  const thumbPercent = segmentPercent * options.findIndex((option) => option.value === value);
  const thumbStyle = useAnimatedStyle(() => ({
    left: withTiming(`${thumbPercent}%` as const, { duration: TRANSITION_MS }),
  }));
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: dark ? darkTrackColor : colors.surfaceVariant }]}
    >
      <Animated.View style={[styles.thumbFrame, { width: `${segmentPercent}%` }, thumbStyle]}>
        <View
          style={[
            styles.thumb,
            { backgroundColor: dark ? colors.primaryContainer : colors.surface },
          ]}
        />
      </Animated.View>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <AppText
              isCentered
              color={isSelected ? 'onSurface' : 'onSurfaceVariant'}
              maxFontSizeMultiplier={1.35}
              style={isSelected && styles.selectedLabel}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: RADII.medium },
  thumbFrame: { position: 'absolute', top: 0, bottom: 0, padding: SPACING.xs },
  thumb: { flex: 1, borderRadius: RADII.medium - SPACING.xs },
  segment: {
    flex: 1,
    minHeight: MIN_HEIGHTS.touchTarget,
    padding: SPACING.xs,
    borderRadius: RADII.medium,
    justifyContent: 'center',
  },
  selectedLabel: { fontWeight: '500' },
});
