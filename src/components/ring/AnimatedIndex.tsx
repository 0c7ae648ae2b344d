import { useState, type ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useAppTheme } from '../../theme/appTheme';
import { useIndexTransition } from './useIndexTransition';

interface AnimatedIndexProps {
  balanceIndex: number;
  /** The `scale` of the enclosing ring. */
  scale?: number;
}

/** The large number in the ring, which counts to each new value in step with the arc. */
export function AnimatedIndex({ balanceIndex, scale = 1 }: AnimatedIndexProps): ReactElement {
  const { colors, typeScale } = useAppTheme();
  const [displayedIndex, setDisplayedIndex] = useState(balanceIndex);
  const transition = useIndexTransition(balanceIndex);

  useAnimatedReaction(
    () => Math.round(transition.get()),
    (current, previous) => {
      if (current !== (previous ?? balanceIndex)) scheduleOnRN(setDisplayedIndex, current);
    },
  );

  const { fontFamily, fontSize, lineHeight } = typeScale.displayLarge;
  return (
    <Text
      // The number already fills the ring, which does not grow with the font scale.
      allowFontScaling={false}
      style={[
        styles.number,
        {
          fontFamily,
          fontSize: fontSize * scale,
          lineHeight: lineHeight * scale,
          color: colors.onSurface,
        },
      ]}
    >
      {displayedIndex}
    </Text>
  );
}

const styles = StyleSheet.create({
  number: { textAlign: 'center', includeFontPadding: false },
});
