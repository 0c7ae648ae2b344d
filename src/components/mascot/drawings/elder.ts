import type { Band } from '../../../domain/balance/balanceIndex';
import { drawFrontPaws, drawLyingTail, drawLyingTrunk, drawStandingBody, drawTail } from './bodies';
import { createSleepingFace, SMILING_FACE, YAWNING_FACE } from './faces';
import { drawHead, drawLeafGills, type Head, type HeadPose } from './head';
import { drawDrowsyMark, drawSleepMarks, LOTUS } from './ornaments';
import { ART_COLORS, ELDER_PALETTE as palette } from './palette';
import { ELDER_PATHS, HEAD_PATHS } from './paths';
import {
  addMirroredShapes,
  buildEllipsePath,
  fillPath,
  strokePath,
  transformShapes,
  type Circle,
  type Layer,
} from './shape';

const HEAD: Head = {
  palette,
  rightGills: drawLeafGills(palette),
  details: [
    // Glasses and brows.
    strokePath('M-13 -1Q0 -7 13 -1', palette.spot, 2.6),
    ...addMirroredShapes([
      strokePath(buildEllipsePath(27, 1, 14, 14), palette.spot, 2.6),
      fillPath(HEAD_PATHS.brow, ART_COLORS.highlight),
    ]),
    // A lotus on its leaf.
    fillPath('M-22 -37C-14 -45 14 -45 22 -37C14 -31 -14 -31 -22 -37Z', ART_COLORS.leaf),
    ...transformShapes('translate(0 -37)', LOTUS),
  ],
};
const HEAD_POSE: HeadPose = { x: 69, y: 84, degrees: -3, scale: 0.97 };
const TAIL_SPOTS: Circle[] = [
  [159, 131.8, 5.2],
  [176, 111.2, 4.7],
  [181.9, 82.6, 4.2],
  [182, 53.7, 3.7],
  [172.6, 34.1, 3.2],
  [153.8, 28.9, 2.8],
  [138.8, 39.3, 2.4],
  [140.1, 56.6, 2],
  [154, 62.7, 1.6],
];

const STANDING_BODY: Layer[] = [
  ...drawStandingBody(palette, drawTail(ELDER_PATHS, TAIL_SPOTS, palette)),
  {
    shapes: [
      fillPath('M58 122L74 126L68 153Q59 154 51 148Z', ART_COLORS.scarfShade),
      strokePath('M55 142L67 146', palette.spot, 2.2),
      fillPath(
        'M42 108C60 116 94 114 112 100C117 106 117 113 114 118C96 135 62 137 44 125C40 120 40 113 42 108Z',
        ART_COLORS.scarf,
      ),
    ],
  },
];

const LYING_SCARF = fillPath('M100 120C128 126 136 162 110 172H70V130Z', ART_COLORS.scarf);

export const ELDER_DRAWINGS: Record<Band, Layer[]> = {
  high: [...STANDING_BODY, ...drawHead(HEAD, SMILING_FACE, HEAD_POSE)],
  mid: [
    ...STANDING_BODY,
    ...drawHead(HEAD, YAWNING_FACE, { ...HEAD_POSE, y: 87, degrees: -10 }),
    drawDrowsyMark(96, 28),
  ],
  low: [
    drawLyingTail(palette),
    { shapes: [...drawLyingTrunk(palette), LYING_SCARF] },
    ...drawHead(HEAD, createSleepingFace(), { x: 66, y: 135, degrees: 4, scale: 0.95 }),
    { shapes: drawFrontPaws(palette) },
    drawSleepMarks(108, 74),
  ],
};
