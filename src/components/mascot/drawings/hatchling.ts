import type { Band } from '../../../domain/balance/balanceIndex';
import { createAwakeFace, createSleepingFace, YAWNING_FACE } from './faces';
import { drawFeatheredGills, drawHead, type Head, type HeadPose } from './head';
import { drawDrowsyMark, drawSleepMarks } from './ornaments';
import { ART_COLORS, LARVA_PALETTE as palette } from './palette';
import { HATCHLING_PATHS } from './paths';
import {
  buildEllipsePath,
  createTailLayer,
  fillCircles,
  fillPath,
  transformShapes,
  type Layer,
} from './shape';

const HEAD: Head = { palette, rightGills: drawFeatheredGills(palette, 1, 1), details: [] };
const HEAD_POSE: HeadPose = {
  x: 96,
  y: 103,
  degrees: -5,
  scale: 0.8,
  chinShadow: 'M-26 32C-12 44 16 44 26 32Z',
};

const BODY: Layer[] = [
  createTailLayer(94, 126, [
    fillPath(HATCHLING_PATHS.fin, ART_COLORS.pink),
    fillPath(HATCHLING_PATHS.tail, palette.skin),
  ]),
  {
    shapes: [
      ...transformShapes('rotate(-18 94 149)', [
        fillPath(buildEllipsePath(94, 149, 12, 14), palette.belly),
      ]),
      fillPath(HATCHLING_PATHS.arms, palette.shade),
    ],
  },
];

const BUBBLES: Layer = {
  shapes: [
    fillCircles(
      [
        [166, 46, 7],
        [152, 31, 4],
      ],
      ART_COLORS.bubble,
    ),
    fillCircles([[168, 44, 2]], ART_COLORS.highlight),
  ],
};

export const HATCHLING_DRAWINGS: Record<Band, Layer[]> = {
  high: [...BODY, ...drawHead(HEAD, createAwakeFace(9, 'M-8 13Q0 21 8 13'), HEAD_POSE), BUBBLES],
  mid: [
    ...BODY,
    ...drawHead(HEAD, YAWNING_FACE, { ...HEAD_POSE, y: 105, degrees: -11 }),
    drawDrowsyMark(150, 38),
  ],
  low: [
    ...BODY,
    ...drawHead(
      { ...HEAD, rightGills: transformShapes('rotate(14)', HEAD.rightGills) },
      createSleepingFace(),
      { ...HEAD_POSE, x: 90, y: 112, degrees: -18 },
    ),
    drawSleepMarks(146, 62),
  ],
};
