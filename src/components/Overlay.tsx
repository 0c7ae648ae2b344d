import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { SCRIM } from '../theme/colors';
import { SPACING } from '../theme/layout';
import { TRANSITION_MS } from '../theme/motion';

export interface OverlayProps {
  isVisible: boolean;
  /** Called for the back button and for a tap on the scrim. */
  onDismiss: () => void;
  position: 'center' | 'bottom';
  children: ReactNode;
}

/** The scrim, transition and dismissal that dialogs and sheets share. */
export function Overlay({ isVisible, onDismiss, position, children }: OverlayProps): ReactElement {
  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  // react-native-modal replaces a duration of 0 with its default.
  const durationMs = useReducedMotion() ? 1 : TRANSITION_MS;
  const isSheet = position === 'bottom';
  return (
    <Modal
      isVisible={isVisible}
      onBackButtonPress={onDismiss}
      onBackdropPress={onDismiss}
      animationIn={isSheet ? 'slideInUp' : 'fadeIn'}
      animationOut={isSheet ? 'slideOutDown' : 'fadeOut'}
      animationInTiming={durationMs}
      animationOutTiming={durationMs}
      backdropTransitionInTiming={durationMs}
      backdropTransitionOutTiming={durationMs}
      backdropColor={SCRIM.color}
      backdropOpacity={SCRIM.opacity}
      deviceHeight={frame.height}
      statusBarTranslucent
      style={[
        styles.modal,
        { paddingTop: insets.top + SPACING.xxl },
        isSheet
          ? styles.sheet
          : { paddingBottom: insets.bottom + SPACING.xxl, paddingHorizontal: SPACING.xxl },
      ]}
    >
      {children}
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: { margin: 0, alignItems: 'center' },
  sheet: { justifyContent: 'flex-end' },
});
