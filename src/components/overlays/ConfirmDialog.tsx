import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useAppTheme } from '../../theme/appTheme';
import { RADII, SPACING } from '../../theme/layout';
import { Button } from '../controls/Button';
import { useIsLargeText } from '../layout/useIsLargeText';
import { AppText } from '../text/AppText';
import { Overlay } from './Overlay';

export interface ConfirmDialogProps {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** Shows a spinner and prevents dismissal. */
  isBusy?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  /** Details shown below `message`. */
  children?: ReactNode;
}

/** Asks before an action that loses data. */
export function ConfirmDialog({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isBusy = false,
  onConfirm,
  onCancel,
  children,
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  // Large text can continue beneath the actions, which the line shows.
  const lineStyle = useIsLargeText() && { borderTopWidth: 1, borderColor: colors.outlineVariant };
  return (
    <Overlay isVisible={isVisible} position="center" onDismiss={() => !isBusy && onCancel()}>
      <View
        role="alertdialog"
        aria-label={title}
        style={[styles.dialog, { backgroundColor: colors.surface }]}
      >
        <ScrollView persistentScrollbar contentContainerStyle={styles.content}>
          <AppText role="heading" variant="titleLarge">
            {title}
          </AppText>
          <AppText variant="bodyLarge" color="onSurfaceVariant">
            {message}
          </AppText>
          {children}
        </ScrollView>
        <View style={[styles.actions, lineStyle]}>
          <Button variant="destructive" label={confirmLabel} isBusy={isBusy} onPress={onConfirm} />
          <Button
            variant="text"
            label={cancelLabel ?? t('cancel')}
            isDisabled={isBusy}
            onPress={onCancel}
          />
        </View>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: {
    width: '100%',
    maxWidth: 420,
    flexShrink: 1,
    borderRadius: RADII.extraLarge,
    overflow: 'hidden',
  },
  content: { padding: SPACING.xxl, paddingBottom: SPACING.sm, gap: SPACING.md },
  // Outside the scroll view, so that both stay visible below a long message.
  actions: { paddingHorizontal: SPACING.xxl, paddingVertical: SPACING.md, gap: SPACING.xs },
});
