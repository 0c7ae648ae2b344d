import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsLargeText } from '../../components/layout/useIsLargeText';
import { RING_SIZE } from '../../components/ring/IndexRing';
import { GUTTER } from '../../theme/layout';

const SCENE_HEIGHT = 340;
/** The height of the rest of Home with a one-line reason, at a font scale of 1. */
const OTHER_CONTENT_HEIGHT = 450;
const MIN_SCALE = 0.75;

/** Shrinks the scene so that Home fits without scrolling, which large text rules out. */
export function useSceneScale(): number {
  const { width, height } = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const isLargeText = useIsLargeText();
  const heightScale = isLargeText
    ? 1
    : (height - insets.top - insets.bottom - OTHER_CONTENT_HEIGHT) / SCENE_HEIGHT;
  const widthScale = (width - 2 * GUTTER) / RING_SIZE;
  return Math.max(MIN_SCALE, Math.min(1, heightScale, widthScale));
}
