import type { ReactElement } from 'react';
import { AccessibilityInfo, Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { i18n } from '../../i18n/i18n';
import { isStorageFailure } from '../../services/StorageError';
import { useAppTheme } from '../../theme/appTheme';
import type { IconName } from '../../theme/icons';
import { GUTTER, MIN_HEIGHTS, RADII, SPACING } from '../../theme/layout';
import { TRANSITION_MS } from '../../theme/motion';
import { Icon } from '../icons/Icon';
import { useIsMotionReduced } from '../system/reducedMotion';
import { AppText } from '../text/AppText';

/** Clears a screen's pinned footer button. */
const BOTTOM_OFFSET = MIN_HEIGHTS.button + SPACING.xxl;

export function showToast(message: string, type: 'success' | 'error' = 'success'): void {
  // The library avoids the keyboard only on iOS.
  Keyboard.dismiss();
  Toast.show({ type, text1: message });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showSaveError(error: unknown): void {
  const isDiskFull = isStorageFailure(error, 'diskFull');
  showToast(i18n.t(isDiskFull ? 'diskFullError' : 'saveError'), 'error');
}

function ToastBody({ icon, message }: { icon: IconName; message?: string }): ReactElement | null {
  const { colors } = useAppTheme();
  if (!message) return null;
  return (
    <View style={[styles.body, { backgroundColor: colors.inverseSurface }]}>
      <Icon name={icon} size={20} color="inverseOnSurface" />
      <AppText color="inverseOnSurface" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  success: ({ text1 }) => <ToastBody icon="check" message={text1} />,
  error: ({ text1 }) => <ToastBody icon="alert-circle-outline" message={text1} />,
};

export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  const duration = useIsMotionReduced() ? 0 : TRANSITION_MS;
  return (
    <Toast
      config={TOAST_CONFIG}
      position="bottom"
      animationConfig={{ type: 'timing', duration }}
      bottomOffset={insets.bottom + BOTTOM_OFFSET}
    />
  );
}

const styles = StyleSheet.create({
  body: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginHorizontal: GUTTER,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADII.medium,
  },
  message: { flexShrink: 1 },
});
