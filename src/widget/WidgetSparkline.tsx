import type { ReactElement } from 'react';
import { getBand } from '../domain/balance/balanceIndex';
import type { Sparkline } from '../domain/outputs/sparkline';
import {
  buildHatchPath,
  buildPolylinePath,
  createIndexScale,
  createLinearScale,
  type Scale,
} from '../theme/chartGeometry';
import { getBandColors, type Palette } from '../theme/colors';
import type { WidgetDetails } from './widgetContent';
import { WidgetSvg } from './WidgetSvg';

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

/** Returns the path through `points`, broken at each null. A flat part needs only its ends. */
function buildLinePath(points: Sparkline, scaleX: Scale, scaleY: Scale): string {
  return buildPolylinePath(
    points.flatMap((value, pointIndex) => {
      if (value === null) return null;
      const isInsideFlatPart = value === points[pointIndex - 1] && value === points[pointIndex + 1];
      return isInsideFlatPart ? [] : { x: scaleX(pointIndex), y: scaleY(value) };
    }),
  );
}

/** Hatches each run of nulls in `points`, whose last value is not null. */
function buildGapsPath(points: Sparkline, scaleX: Scale, height: number): string {
  let path = '';
  let lastDataIndex = 0;
  points.forEach((value, pointIndex) => {
    if (value === null) return;
    if (points[pointIndex - 1] === null) {
      const x = scaleX(lastDataIndex);
      const box = { x, width: scaleX(pointIndex) - x, topY: 0, bottomY: height };
      path += buildHatchPath(box, HATCH_SPACING);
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
  const gaps = buildGapsPath(points, scaleX, height);

  const shapes = [
    gaps && `<path d="${gaps}" fill="none" stroke="${palette.outline}" stroke-width="0.8"/>`,
    `<path d="M0 ${scaleY(floor).toFixed(1)}H${width}" fill="none" stroke="${palette.outline}" stroke-dasharray="3 3"/>`,
    `<path d="${buildLinePath(points, scaleX, scaleY)}" fill="none" stroke="${palette.onSurface}" ` +
      `stroke-width="${LINE_WIDTH}" stroke-linejoin="round" stroke-linecap="round"/>`,
    `<circle cx="${endX}" cy="${scaleY(balanceIndex).toFixed(1)}" r="${DOT_RADIUS}" fill="${fill}" ` +
      `stroke="${palette.surface}" stroke-width="${DOT_BORDER_WIDTH}"/>`,
  ];
  return <WidgetSvg width={width} height={height} shapes={shapes} />;
}
