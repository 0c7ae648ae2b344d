import type { ReactElement, ReactNode } from 'react';
import { Keyboard, Pressable, StyleSheet } from 'react-native';
import Modal from 'react-native-modal';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { SCRIM } from '../../theme/colors';
import { SPACING } from '../../theme/layout';
import { TRANSITION_MS } from '../../theme/motion';
import { useIsMotionReduced } from '../system/reducedMotion';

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
  const durationMs = useIsMotionReduced() ? 1 : TRANSITION_MS;
  const isSheet = position === 'bottom';
  return (
    <Modal
      isVisible={isVisible}
      onBackButtonPress={onDismiss}
      onModalWillShow={() => Keyboard.dismiss()}
      animationIn={isSheet ? 'slideInUp' : 'fadeIn'}
      animationOut={isSheet ? 'slideOutDown' : 'fadeOut'}
      animationInTiming={durationMs}
      animationOutTiming={durationMs}
      backdropTransitionInTiming={durationMs}
      backdropTransitionOutTiming={durationMs}
      // The default backdrop is a button without a name, on which TalkBack would start.
      customBackdrop={
        <Pressable
          testID="scrim"
          aria-hidden
          accessible={false}
          focusable={false}
          onPress={onDismiss}
          style={styles.scrim}
        />
      }
      backdropOpacity={SCRIM.opacity}
      deviceWidth={frame.width}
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
  scrim: { flex: 1, backgroundColor: SCRIM.color },
  sheet: { justifyContent: 'flex-end' },
});
