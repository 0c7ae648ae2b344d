import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { DAYS_PER_WEEK } from '../../domain/calendar/duration';
import { GUTTER, MIN_HEIGHTS, SPACING } from '../../theme/layout';

const MIN_GRID_WIDTH = DAYS_PER_WEEK * MIN_HEIGHTS.touchTarget;

/**
 * Returns the space on each side of a grid of full-size touch targets between the gutters.
 * It is negative on a narrow screen, where the tiles take that much of the gutters.
 */
export function useCalendarMargin(): number {
  const margin = (useSafeAreaFrame().width - 2 * GUTTER - MIN_GRID_WIDTH) / 2;
  return Math.max(-SPACING.sm, Math.min(SPACING.sm, margin));
}
