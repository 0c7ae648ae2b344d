import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppTheme } from '../../theme/appTheme';
import { MIN_HEIGHTS, RADII, SPACING } from '../../theme/layout';
import { InlineIcon } from '../icons/InlineIcon';
import { useIsLargeText } from '../layout/useIsLargeText';
import { AppText } from '../text/AppText';
import type { ChoiceProps } from './choice';
import { Touchable } from './Touchable';

const CHIP_HEIGHT = 36;
const VERTICAL_HIT_SLOP = (MIN_HEIGHTS.touchTarget - CHIP_HEIGHT) / 2;

export function FilterChips<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  const { colors } = useAppTheme();
  const isLargeText = useIsLargeText();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            hitSlop={{ top: VERTICAL_HIT_SLOP, bottom: VERTICAL_HIT_SLOP }}
            onPress={() => onChange(option.value)}
            style={[
              styles.chip,
              isLargeText ? styles.halfRowChip : styles.compactChip,
              { backgroundColor: isSelected ? colors.primary : colors.surface },
            ]}
          >
            {isSelected && <InlineIcon name="check" size={16} color="onPrimary" />}
            <AppText variant="labelLarge" color={isSelected ? 'onPrimary' : 'onSurface'}>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  // Android delivers no touch outside a parent's bounds, so the padding holds the hit slop.
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 6,
    rowGap: 2 * VERTICAL_HIT_SLOP,
    paddingVertical: VERTICAL_HIT_SLOP,
    marginVertical: -VERTICAL_HIT_SLOP,
  },
  halfRowChip: { minWidth: '40%' },
  compactChip: { maxWidth: '40%' },
  chip: {
    minHeight: CHIP_HEIGHT,
    minWidth: MIN_HEIGHTS.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    // Four English chips fit one row of a 360 dp screen.
    paddingHorizontal: 10,
    flexGrow: 1,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.full,
  },
});
