import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/layout';
import { useIsLargeText } from '../layout/useIsLargeText';
import { AppText } from '../text/AppText';

/** The longest name still fits one line of a 360 dp screen. */
const MAX_NAME_FONT_SCALE = 1.3;

interface BarReadoutProps {
  title: string;
  name: string;
  valueText: string;
}

/** Has one height for every bar, so that the plot below stays still under the finger. */
export function BarReadout({ title, name, valueText }: BarReadoutProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <View accessible>
      <View style={!isLargeText && styles.titleLine}>
        <AppText variant="titleMedium" style={styles.title}>
          {title}
        </AppText>
        <AppText variant="numericMedium">{valueText}</AppText>
      </View>
      <AppText
        variant="labelMedium"
        color="onSurfaceVariant"
        maxFontSizeMultiplier={MAX_NAME_FONT_SCALE}
      >
        {name}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  titleLine: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  title: { flexShrink: 1 },
});
