import { LABEL_ROW_HEIGHT } from '../../components/charts/plotLayout';
import type { TimeRange } from '../../domain/calendar/duration';
import { createIndexScale, createLinearScale, type Scale } from '../../theme/chartGeometry';

export const LINE_TOP_Y = 18;
export const LINE_BOTTOM_Y = 198;
export const MARKER_BASELINE_Y = 219;
export const INDEX_PLOT_HEIGHT = MARKER_BASELINE_Y + LABEL_ROW_HEIGHT;

export const scaleIndex = createIndexScale(LINE_TOP_Y, LINE_BOTTOM_Y);

export function createTimeScale({ startMs, endMs }: TimeRange, plotWidth: number): Scale {
  return createLinearScale([startMs, endMs], [0, plotWidth]);
}
