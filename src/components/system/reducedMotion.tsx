import {
  createContext,
  useContext,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { AccessibilityInfo } from 'react-native';
import { ReducedMotionConfig, ReduceMotion, useReducedMotion } from 'react-native-reanimated';

const ReducedMotionContext = createContext(false);

/** Follows Android's "Remove animations". Reanimated reads it once, and the runtime lives for days. */
export function ReducedMotionProvider({ children }: { children: ReactNode }): ReactElement {
  const wasReducedAtLoad = useReducedMotion();
  const [isReduced, setIsReduced] = useState(wasReducedAtLoad);

  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setIsReduced);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsReduced);
    return () => subscription.remove();
  }, []);

  return (
    <ReducedMotionContext value={isReduced}>
      {isReduced !== wasReducedAtLoad && (
        <ReducedMotionConfig mode={isReduced ? ReduceMotion.Always : ReduceMotion.Never} />
      )}
      {children}
    </ReducedMotionContext>
  );
}

export function useIsMotionReduced(): boolean {
  return useContext(ReducedMotionContext);
}
