import { createSleepingFace } from './faces';
import { drawFeatheredGills, drawHead } from './head';
import { ART_COLORS, LARVA_PALETTE as palette } from './palette';
import { EGG_PATHS } from './paths';
import { createTailLayer, fillCircles, fillPath, strokePath, type Layer } from './shape';

export const EGG_DRAWING: Layer[] = [
  {
    shapes: [
      fillPath('M18 166C40 150 144 146 184 160C172 184 56 188 18 166Z', ART_COLORS.leaf),
      strokePath('M32 167Q100 182 170 164', ART_COLORS.paleLeaf, 2.2),
      fillCircles([[100, 107, 66]], ART_COLORS.bubble),
      fillCircles([[100, 108, 56]], ART_COLORS.paleBubble),
      strokePath('M55 84A51 51 0 0 1 76 63', ART_COLORS.highlight, 5),
      fillCircles([[87, 59, 2.8]], ART_COLORS.highlight),
    ],
  },
  createTailLayer(104, 110, [
    fillPath(EGG_PATHS.tail, ART_COLORS.eggTail),
    fillPath(EGG_PATHS.fin, ART_COLORS.pink),
  ]),
  ...drawHead(
    { palette, rightGills: drawFeatheredGills(palette, 0.56, 0.73), details: [] },
    createSleepingFace(4),
    { x: 98, y: 106, degrees: -10, scale: 0.62 },
  ),
];
