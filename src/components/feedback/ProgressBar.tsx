import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppTheme } from '../../theme/appTheme';
import type { ColorToken } from '../../theme/colors';
import { RADII } from '../../theme/layout';

const BAR_HEIGHT = 6;
const TICK_WIDTH = 6;

interface ProgressBarProps {
  /** The filled part, 0–1. */
  fraction: number;
  color?: ColorToken;
  /** The position of a floor or limit, 0–1. */
  tickFraction?: number;
  /** The accessible name. Omit it when the text beside the bar gives the same figure. */
  label?: string;
}

function toPercent(fraction: number): number {
  return 100 * Math.min(1, Math.max(0, fraction));
}

export function ProgressBar({
  fraction,
  color = 'primary',
  tickFraction,
  label,
}: ProgressBarProps): ReactElement {
  const { colors } = useAppTheme();
  const percent = toPercent(fraction);
  return (
    <View
      accessible={label !== undefined}
      aria-hidden={label === undefined}
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={[styles.bar, { backgroundColor: colors.track }]}
    >
      {percent > 0 && (
        <View
          style={[
            styles.bar,
            styles.fill,
            { width: `${percent}%`, backgroundColor: colors[color] },
          ]}
        />
      )}
      {tickFraction !== undefined && (
        <View
          style={[
            styles.tick,
            {
              left: `${toPercent(tickFraction)}%`,
              backgroundColor: colors.onSurface,
              borderColor: colors.surface,
            },
          ]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: BAR_HEIGHT, borderRadius: RADII.full },
  fill: { minWidth: BAR_HEIGHT },
  tick: {
    position: 'absolute',
    top: -3,
    bottom: -3,
    width: TICK_WIDTH,
    marginLeft: -TICK_WIDTH / 2,
    borderLeftWidth: 2,
    borderRightWidth: 2,
  },
});
