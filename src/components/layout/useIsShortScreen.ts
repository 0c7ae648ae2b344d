import { useSafeAreaFrame } from 'react-native-safe-area-context';

const SHORT_SCREEN_HEIGHT = 760;

/** True where illustrations must shrink or go to leave space for the text and the buttons. */
export function useIsShortScreen(): boolean {
  return useSafeAreaFrame().height < SHORT_SCREEN_HEIGHT;
}
