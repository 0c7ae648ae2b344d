import type { WidgetSize } from '../services/WidgetHost';

export type WidgetLayout = 'small' | 'medium' | 'large';

const MIN_MEDIUM_WIDTH_DP = 200;
const MIN_LARGE_HEIGHT_DP = 200;
/** The size at which the library draws a side that the launcher reports as 0. */
const FALLBACK_SIDE_DP = 110;

export function resolveSize({ widthDp, heightDp }: WidgetSize): WidgetSize {
  return { widthDp: widthDp || FALLBACK_SIDE_DP, heightDp: heightDp || FALLBACK_SIDE_DP };
}

export function selectLayout({ widthDp, heightDp }: WidgetSize): WidgetLayout {
  if (widthDp < MIN_MEDIUM_WIDTH_DP) return 'small';
  return heightDp < MIN_LARGE_HEIGHT_DP ? 'medium' : 'large';
}
