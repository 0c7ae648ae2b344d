import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, useWindowDimensions, View } from 'react-native';
import { stepWithinRange, type GoalRange } from '../../domain/goals/goals';
import { useAppTheme } from '../../theme/appTheme';
import { MIN_HEIGHTS, RADII } from '../../theme/layout';
import { FONT_FAMILIES } from '../../theme/typography';
import { Touchable } from '../controls/Touchable';
import { Icon } from '../icons/Icon';

const REPEAT_INTERVAL_MS = 70;
const INPUT_WIDTH = 48;

type Direction = 1 | -1;

interface StepperProps {
  label: string;
  range: GoalRange;
  /** NaN while the typed text is not a number. */
  value: number;
  hasError: boolean;
  onChange: (value: number) => void;
}

/** Accepts surrounding spaces and full-width digits. */
function parseTypedNumber(text: string): number {
  const digits = text.normalize('NFKC').trim();
  return digits === '' ? NaN : Number(digits);
}

/** A number that is typed, or stepped by a press or by holding a button. */
export function Stepper({ label, range, value, hasError, onChange }: StepperProps): ReactElement {
  const { t } = useTranslation('goals');
  const { colors } = useAppTheme();
  const { fontScale } = useWindowDimensions();
  const [typedText, setTypedText] = useState<string | null>(null);
  const [heldDirection, setHeldDirection] = useState<Direction | null>(null);
  const [isFocused, setIsFocused] = useState(false);

  useEffect(() => {
    if (heldDirection === null) return;
    const timer = setTimeout(
      () => onChange(stepWithinRange(value, heldDirection, range)),
      REPEAT_INTERVAL_MS,
    );
    return () => clearTimeout(timer);
  }, [heldDirection, onChange, range, value]);

  function stepValue(direction: Direction): void {
    setTypedText(null);
    onChange(stepWithinRange(value, direction, range));
  }

  function renderButton(direction: Direction): ReactElement {
    const isAtBound = value === (direction === 1 ? range.max : range.min);
    return (
      <Touchable
        aria-label={t(direction === 1 ? 'increase' : 'decrease', { label })}
        onPress={() => stepValue(direction)}
        onLongPress={() => {
          stepValue(direction);
          setHeldDirection(direction);
        }}
        onPressOut={() => setHeldDirection(null)}
        style={styles.button}
      >
        <Icon
          name={direction === 1 ? 'plus' : 'minus'}
          size={22}
          color={isAtBound ? 'outline' : 'onSurface'}
        />
      </Touchable>
    );
  }

  const validBorderColor = isFocused ? colors.primary : colors.surfaceVariant;
  return (
    <View
      style={[
        styles.stepper,
        {
          backgroundColor: colors.surfaceVariant,
          borderColor: hasError ? colors.error : validBorderColor,
        },
      ]}
    >
      {renderButton(-1)}
      <TextInput
        aria-label={label}
        inputMode="numeric"
        selectTextOnFocus
        cursorColor={colors.primary}
        value={typedText ?? String(value)}
        onChangeText={(text) => {
          setTypedText(text);
          onChange(parseTypedNumber(text));
        }}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, { width: INPUT_WIDTH * fontScale, color: colors.onSurface }]}
      />
      {renderButton(1)}
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', borderWidth: 1.5, borderRadius: RADII.medium },
  button: {
    width: MIN_HEIGHTS.touchTarget,
    minHeight: MIN_HEIGHTS.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.medium,
  },
  input: {
    padding: 0,
    fontFamily: FONT_FAMILIES.monoMedium,
    fontSize: 20,
    textAlign: 'center',
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
