import { Easing, useDerivedValue, withTiming, type DerivedValue } from 'react-native-reanimated';
import { INDEX_TRANSITION_MS } from '../../theme/motion';

const TIMING = { duration: INDEX_TRANSITION_MS, easing: Easing.out(Easing.cubic) };

/** Starts at `balanceIndex` and eases to each new one. With reduced motion it jumps. */
export function useIndexTransition(balanceIndex: number): DerivedValue<number> {
  return useDerivedValue(() => withTiming(balanceIndex, TIMING));
}
