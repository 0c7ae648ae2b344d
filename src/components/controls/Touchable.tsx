import type { ReactElement, ReactNode } from 'react';
import type { PressableProps, StyleProp, ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

export interface TouchableProps extends Pick<
  PressableProps,
  | 'role'
  | 'aria-label'
  | 'aria-checked'
  | 'aria-selected'
  | 'aria-busy'
  | 'accessibilityHint'
  | 'hitSlop'
  | 'testID'
> {
  onPress: () => void;
  onLongPress?: () => void;
  onPressOut?: () => void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A button surface whose ripple is clipped to the `borderRadius` of `style`. */
export function Touchable({
  role = 'button',
  onPress,
  children,
  ...rippleProps
}: TouchableProps): ReactElement {
  return (
    <TouchableRipple borderless role={role} onPress={() => onPress()} {...rippleProps}>
      <>{children}</>
    </TouchableRipple>
  );
}
