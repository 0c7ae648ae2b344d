import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppTheme } from '../../theme/appTheme';
import { GUTTER, RADII, SPACING } from '../../theme/layout';
import { Overlay, type OverlayProps } from './Overlay';

interface BottomSheetProps extends Omit<OverlayProps, 'position'> {
  /** The accessible name of the sheet. */
  label: string;
  /** False when `children` hold their own virtualised list; the sheet is then full height. */
  isScrollable?: boolean;
}

export function BottomSheet({
  isVisible,
  onDismiss,
  label,
  isScrollable = true,
  children,
}: BottomSheetProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const contentStyle = [styles.content, { paddingBottom: insets.bottom + SPACING.md }];
  return (
    <Overlay isVisible={isVisible} position="bottom" onDismiss={onDismiss}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        aria-label={label}
        style={[styles.sheet, !isScrollable && styles.fill, { backgroundColor: colors.surface }]}
      >
        <Pressable
          role="button"
          aria-label={t('close')}
          hitSlop={{ bottom: SPACING.lg }}
          onPress={() => onDismiss()}
          style={styles.handleArea}
        >
          <View style={[styles.handle, { backgroundColor: colors.outline }]} />
        </Pressable>
        {isScrollable ? (
          <ScrollView contentContainerStyle={contentStyle}>{children}</ScrollView>
        ) : (
          <View style={[contentStyle, styles.fill]}>{children}</View>
        )}
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  sheet: {
    width: '100%',
    maxWidth: 600,
    flexShrink: 1,
    borderTopLeftRadius: RADII.extraLarge,
    borderTopRightRadius: RADII.extraLarge,
  },
  fill: { flex: 1 },
  handleArea: { height: 32, alignItems: 'center', justifyContent: 'center' },
  handle: { width: 36, height: 4, borderRadius: RADII.full },
  content: { paddingHorizontal: GUTTER, gap: SPACING.sm },
});
