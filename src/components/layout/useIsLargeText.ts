import { useWindowDimensions } from 'react-native';

const MAX_COMPACT_FONT_SCALE = 1.3;
/** The window width that the compact layouts need for each unit of font scale. */
const MIN_COMPACT_WIDTH = 300;

/** True where text is too large to share a row, so that a layout stacks its parts. */
export function useIsLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  const fittingFontScale = Math.max(1, width / MIN_COMPACT_WIDTH);
  return fontScale > Math.min(MAX_COMPACT_FONT_SCALE, fittingFontScale);
}
