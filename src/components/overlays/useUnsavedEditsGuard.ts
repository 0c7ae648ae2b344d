import {
  StackActions,
  useNavigation,
  usePreventRemove,
  useRoute,
  type NavigationAction,
} from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ConfirmDialogProps } from './ConfirmDialog';

/**
 * Intercepts every way of leaving the screen while `hasUnsavedEdits` is true. Returns the props of
 * the `ConfirmDialog` that the screen must render.
 */
export function useUnsavedEditsGuard(hasUnsavedEdits: boolean): ConfirmDialogProps {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const route = useRoute();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedEdits, ({ data }) => {
    // The widget's link can arrive under a later screen; Android detaches a covered screen's dialog.
    if (!navigation.isFocused()) navigation.dispatch(StackActions.popTo(route.name, route.params));
    setPendingAction(data.action);
  });
  return {
    isVisible: pendingAction !== null,
    title: t('unsavedEdits.title'),
    message: t('unsavedEdits.message'),
    confirmLabel: t('unsavedEdits.discard'),
    cancelLabel: t('unsavedEdits.keepEditing'),
    onConfirm: () => {
      setPendingAction(null);
      if (pendingAction) navigation.dispatch(pendingAction);
    },
    onCancel: () => setPendingAction(null),
  };
}
