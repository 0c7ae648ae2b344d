import type { Activity } from '../../domain/statistics/indexTimeline';
import { GRADE_TOKENS } from '../../theme/colors';

/** In the legend's order. */
export const ACTIVITIES: readonly Activity[] = ['managed', 'neutral', 'essential', 'rest'];

export const ACTIVITY_TOKENS = { ...GRADE_TOKENS, rest: 'rest' } as const;

/** The height of a span's marker repeats its activity without colour. */
export const MARKER_HEIGHTS: Record<Activity, number> = {
  managed: 16,
  neutral: 10,
  essential: 6,
  rest: 3,
};
