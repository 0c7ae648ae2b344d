import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/text/AppText';
import { useAppTheme } from '../../theme/appTheme';
import { RADII, SPACING } from '../../theme/layout';
import type { MinuteText } from './minuteText';

const MAX_FONT_SCALE = 1.5;

interface MinuteReadoutProps extends MinuteText {
  time: string;
  /** True for a minute other than the newest. */
  isInverted: boolean;
}

/** Has one height for every minute, so that the plot below stays still under the finger. */
export function MinuteReadout({
  value,
  title,
  explanation,
  time,
  isInverted,
}: MinuteReadoutProps): ReactElement {
  const { colors, typeScale } = useAppTheme();
  const fontScale = Math.min(MAX_FONT_SCALE, useWindowDimensions().fontScale);
  const hasLargeText = fontScale > 1;
  const explanationLineCount = hasLargeText ? 2 : 1;
  const textProps = {
    color: isInverted ? 'inverseOnSurface' : 'onSurface',
    maxFontSizeMultiplier: MAX_FONT_SCALE,
  } as const;
  return (
    // The chart's accessibility value says the same.
    <View
      aria-hidden
      style={[
        styles.readout,
        { backgroundColor: isInverted ? colors.inverseSurface : colors.surface },
      ]}
    >
      <AppText
        {...textProps}
        variant="numericLarge"
        isCentered
        style={{ minWidth: 30 * fontScale }}
      >
        {value ?? '–'}
      </AppText>
      <View style={styles.texts}>
        <View style={!hasLargeText && styles.titleLine}>
          <AppText {...textProps} variant="labelLarge" numberOfLines={1} style={styles.title}>
            {title}
          </AppText>
          <AppText {...textProps} variant="numericMedium" style={styles.time}>
            {time}
          </AppText>
        </View>
        <AppText
          {...textProps}
          variant="labelMedium"
          color={isInverted ? 'inverseOnSurface' : 'onSurfaceVariant'}
          numberOfLines={explanationLineCount}
          ellipsizeMode={hasLargeText ? 'tail' : 'middle'}
          style={{ minHeight: explanationLineCount * typeScale.labelMedium.lineHeight * fontScale }}
        >
          {explanation}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  readout: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginHorizontal: -SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.medium,
  },
  texts: { flex: 1 },
  titleLine: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  title: { flexShrink: 1 },
  time: { fontSize: 13 },
});
