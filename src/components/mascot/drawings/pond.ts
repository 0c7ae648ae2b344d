import type { Stage } from '../../../domain/streak/stage';
import { LOTUS } from './ornaments';
import { ART_COLORS } from './palette';
import { buildEllipsePath, fillPath, strokePath, transformShapes, type Shape } from './shape';

/** The pond's viewBox, centred on the origin. */
export const POND_WIDTH = 240;
export const POND_HEIGHT = 44;

const LILY_PAD = fillPath(
  'M-2 -12C36 -12 68 -7.5 68 -1C68 3 60 6.5 47 8.5L26 3L32 10.4C22 11.5 10 12 -2 12C-40 12 -68 6 -68 -1C-68 -7.5 -40 -12 -2 -12Z',
  ART_COLORS.leaf,
);

export function drawPond(stage: Stage, waterColor: string, rippleColor: string): Shape[] {
  // The egg has its own leaf, and the hatchling swims.
  const hasLilyPad = stage !== 'egg' && stage !== 'hatchling';
  return [
    fillPath(buildEllipsePath(0, 0, 118, 20), waterColor),
    ...(hasLilyPad ? [LILY_PAD] : []),
    strokePath('M-98 3q6 4.5 20 7M72 10q14 -2 22 -6', rippleColor, 1.8),
    fillPath(
      buildEllipsePath(-90, -6, 13, 3.6) + buildEllipsePath(92, -4, 14, 4),
      ART_COLORS.paleLeaf,
    ),
    ...transformShapes('translate(92 -4) scale(.56)', LOTUS),
  ];
}
