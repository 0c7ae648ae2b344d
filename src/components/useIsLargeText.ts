import { useWindowDimensions } from 'react-native';

const MAX_COMPACT_FONT_SCALE = 1.3;

/** True where text is too large to share a row, so that a layout stacks its parts. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > MAX_COMPACT_FONT_SCALE;
}
