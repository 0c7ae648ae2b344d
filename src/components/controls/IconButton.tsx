import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAppTheme } from '../../theme/appTheme';
import type { IconName } from '../../theme/icons';
import { MIN_HEIGHTS, RADII } from '../../theme/layout';
import { Icon } from '../icons/Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** Draws a `surface` disc behind the icon. */
  isContained?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  isContained = false,
  isDisabled = false,
}: IconButtonProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, isContained && { backgroundColor: colors.surface }]}
    >
      <Icon name={icon} color={isDisabled ? 'outline' : 'onSurface'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_HEIGHTS.touchTarget,
    height: MIN_HEIGHTS.touchTarget,
    borderRadius: RADII.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
