import type { Band } from '../../../domain/balance/balanceIndex';
import { drawFrontPaws, drawLyingTrunk, drawTail } from './bodies';
import { createAwakeFace, createSleepingFace, YAWNING_FACE } from './faces';
import { drawFeatheredGills, drawHead, type Head, type HeadPose } from './head';
import { drawDrowsyMark, drawSleepMarks } from './ornaments';
import { ADULT_PALETTE as palette } from './palette';
import { JUVENILE_PATHS } from './paths';
import {
  createTailLayer,
  fillCircles,
  fillPath,
  strokePath,
  transformShapes,
  type Layer,
} from './shape';

const HEAD: Head = {
  palette,
  rightGills: drawFeatheredGills(palette, 0.71, 0.77),
  details: [
    fillCircles(
      [
        [12, -26, 4],
        [23, -22, 2.4],
      ],
      palette.spot,
    ),
  ],
};
const HEAD_POSE: HeadPose = {
  x: 80,
  y: 104,
  degrees: -6,
  scale: 0.88,
  chinShadow: 'M-18 33C-6 47 22 46 34 28Z',
};
const TAIL = drawTail(
  JUVENILE_PATHS,
  [
    [147.6, 145.2, 3.6],
    [165.9, 135.4, 2.8],
  ],
  palette,
);
const NEAR_TOES =
  'M100 171l5.1 4.7M100 171l-1.4 5.8M100 171l-7 3.1M138 171l7.5 2.4M138 171l2.5 5.6M138 171l-4.1 5.1';
/** Shrinks the grown lying body about the baseline. */
const LYING_TRANSFORM = 'translate(16 24.5) scale(.86)';

const STANDING_BODY: Layer[] = [
  {
    shapes: [
      fillPath(JUVENILE_PATHS.farLeg, palette.shade),
      strokePath('M62 168l2.3 5.7M62 168l-4.4 5M62 168l-8.1 1', palette.shade, 5.6),
    ],
  },
  createTailLayer(118, 150, TAIL),
  {
    shapes: [
      fillPath(
        'M62 120C59 148 68 167 96 167H118C138 164 138 135 120 133C114 131 110 126 108 118Z',
        palette.skin,
      ),
      fillPath('M67 126C65 146 71 163 90 166.7C99 166 98 138 96 126Z', palette.belly),
      fillCircles([[121, 142, 4]], palette.spot),
      fillPath(JUVENILE_PATHS.nearLegs, palette.skin),
      strokePath(NEAR_TOES, palette.skin, 5.6),
      strokePath('M113 155Q113 161 110 166.5M124 156Q123 162 128 166.5', palette.shade, 1.8),
    ],
  },
];

export const JUVENILE_DRAWINGS: Record<Band, Layer[]> = {
  high: [...STANDING_BODY, ...drawHead(HEAD, createAwakeFace(8), HEAD_POSE)],
  mid: [
    ...STANDING_BODY,
    ...drawHead(HEAD, YAWNING_FACE, { ...HEAD_POSE, y: 107, degrees: -12 }),
    drawDrowsyMark(134, 50),
  ],
  low: [
    createTailLayer(122, 156, transformShapes('translate(4 5.5)', TAIL)),
    { shapes: transformShapes(LYING_TRANSFORM, drawLyingTrunk(palette)) },
    ...drawHead(HEAD, createSleepingFace(), { x: 73, y: 140, degrees: 4, scale: 0.84 }),
    { shapes: transformShapes(LYING_TRANSFORM, drawFrontPaws(palette)) },
    drawSleepMarks(120, 80),
  ],
};
