import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useAppTheme } from '../../theme/appTheme';
import type { ColorToken } from '../../theme/colors';
import type { IconName } from '../../theme/icons';
import { MIN_HEIGHTS, RADII, SPACING } from '../../theme/layout';
import { InlineIcon } from '../icons/InlineIcon';
import { AppText } from '../text/AppText';
import { Touchable } from './Touchable';

type ButtonVariant = 'filled' | 'tonal' | 'text' | 'destructive' | 'destructiveText';

const VARIANT_COLORS: Record<ButtonVariant, { content: ColorToken; container?: ColorToken }> = {
  filled: { content: 'onPrimary', container: 'primary' },
  tonal: { content: 'onPrimaryContainer', container: 'primaryContainer' },
  text: { content: 'primary' },
  destructive: { content: 'onError', container: 'error' },
  destructiveText: { content: 'error' },
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  trailingIcon?: IconName;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
}

/** Unlike Paper's button, the label wraps, so that a large font scale clips nothing. */
export function Button({
  label,
  onPress,
  variant = 'filled',
  icon,
  trailingIcon,
  isDisabled = false,
  isBusy = false,
}: ButtonProps): ReactElement {
  const { colors } = useAppTheme();
  const { content, container } = VARIANT_COLORS[variant];
  const contentColor = isDisabled ? 'onSurfaceVariant' : content;
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={[
        styles.button,
        container && [
          styles.contained,
          { backgroundColor: colors[isDisabled ? 'surfaceVariant' : container] },
        ],
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[contentColor]} />}
      {icon && !isBusy && <InlineIcon name={icon} size={20} color={contentColor} />}
      <AppText variant="titleMedium" color={contentColor} isCentered style={styles.label}>
        {label}
      </AppText>
      {trailingIcon && <InlineIcon name={trailingIcon} size={18} color={contentColor} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_HEIGHTS.touchTarget,
    // A pill with one line; a wrapped label keeps its corners clear.
    borderRadius: RADII.extraLarge,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  contained: { minHeight: MIN_HEIGHTS.button, paddingHorizontal: SPACING.xl },
  label: { flexShrink: 1 },
});
