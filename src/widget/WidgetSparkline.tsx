import type { ReactElement } from 'react';
import { getBand } from '../domain/balance/balanceIndex';
import type { Sparkline } from '../domain/outputs/sparkline';
import { createIndexScale, createLinearScale, type Scale } from '../theme/chartGeometry';
import { getBandColors, type Palette } from '../theme/colors';
import { Drawing } from './Drawing';
import type { WidgetDetails } from './widgetContent';

const LINE_WIDTH = 2.2;
const DOT_RADIUS = 5;
const DOT_BORDER_WIDTH = 2;
const INSET = DOT_RADIUS + DOT_BORDER_WIDTH / 2;
const HATCH_SPACING = 6;

interface WidgetSparklineProps {
  details: WidgetDetails;
  width: number;
  height: number;
  palette: Palette;
}

/** Returns the path through `points`, broken at each null. */
function describeLine(points: Sparkline, scaleX: Scale, scaleY: Scale): string {
  return points
    .map((value, pointIndex) => {
      const previous = points[pointIndex - 1] ?? null;
      if (value === null || (value === previous && value === points[pointIndex + 1])) return '';
      return `${previous === null ? 'M' : 'L'}${scaleX(pointIndex).toFixed(1)} ${scaleY(value).toFixed(1)}`;
    })
    .join('');
}

/** Returns 45° strokes across the area between `startX` and `endX`. */
function describeHatch(startX: number, endX: number, height: number): string {
  let path = '';
  for (let bottomX = startX - height; bottomX < endX; bottomX += HATCH_SPACING) {
    const [fromX, toX] = [Math.max(startX, bottomX), Math.min(endX, bottomX + height)];
    const formatPoint = (x: number): string =>
      `${x.toFixed(1)} ${(height - x + bottomX).toFixed(1)}`;
    path += `M${formatPoint(fromX)}L${formatPoint(toX)}`;
  }
  return path;
}

/** Hatches each run of nulls in `points`, whose last value is not null. */
function describeGaps(points: Sparkline, scaleX: Scale, height: number): string {
  let path = '';
  let lastDataIndex = 0;
  points.forEach((value, pointIndex) => {
    if (value === null) return;
    if (points[pointIndex - 1] === null) {
      path += describeHatch(scaleX(lastDataIndex), scaleX(pointIndex), height);
    }
    lastDataIndex = pointIndex;
  });
  return path;
}

/** The index over 24 hours, with the floor dashed and missing data hatched. */
export function WidgetSparkline({
  details,
  width,
  height,
  palette,
}: WidgetSparklineProps): ReactElement {
  const { balanceIndex, floor, sparkline } = details;
  const points = [...sparkline, balanceIndex];
  const endX = width - INSET;
  const scaleX = createLinearScale([0, sparkline.length], [LINE_WIDTH / 2, endX]);
  const scaleY = createIndexScale(INSET, height - INSET);
  const { fill } = getBandColors(palette, getBand(balanceIndex));
  const gaps = describeGaps(points, scaleX, height);

  const shapes = [
    gaps && `<path d="${gaps}" fill="none" stroke="${palette.outline}" stroke-width="0.8"/>`,
    `<path d="M0 ${scaleY(floor).toFixed(1)}H${width}" fill="none" stroke="${palette.outline}" stroke-dasharray="3 3"/>`,
    `<path d="${describeLine(points, scaleX, scaleY)}" fill="none" stroke="${palette.onSurface}" ` +
      `stroke-width="${LINE_WIDTH}" stroke-linejoin="round" stroke-linecap="round"/>`,
    `<circle cx="${endX}" cy="${scaleY(balanceIndex).toFixed(1)}" r="${DOT_RADIUS}" fill="${fill}" ` +
      `stroke="${palette.surface}" stroke-width="${DOT_BORDER_WIDTH}"/>`,
  ];
  return <Drawing width={width} height={height} shapes={shapes} />;
}
