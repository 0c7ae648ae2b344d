import type { Band } from '../../../domain/balance/balanceIndex';
import { drawFrontPaws, drawLyingTail, drawLyingTrunk, drawStandingBody, drawTail } from './bodies';
import { createAwakeFace, createSleepingFace, YAWNING_FACE } from './faces';
import { drawHead, drawLeafGills, type Head, type HeadPose } from './head';
import { drawDrowsyMark, drawSleepMarks } from './ornaments';
import { ADULT_PALETTE as palette } from './palette';
import { ADULT_PATHS } from './paths';
import { fillCircles, type Circle, type Layer } from './shape';

const HEAD: Head = {
  palette,
  rightGills: drawLeafGills(palette),
  details: [
    fillCircles(
      [
        [13, -26, 4.8],
        [26, -21, 3],
        [1, -29, 2.4],
      ],
      palette.spot,
    ),
  ],
};
const HEAD_POSE: HeadPose = {
  x: 68,
  y: 88,
  degrees: -5,
  scale: 0.98,
  chinShadow: 'M-22 33C-6 47 26 46 40 26Z',
};
const TAIL_SPOTS: Circle[] = [
  [161, 132.3, 4.8],
  [179.4, 111.8, 4.3],
  [185.2, 84.7, 3.7],
  [182.2, 60.5, 3.1],
  [164.7, 48.9, 2.6],
  [147.2, 57.3, 2.1],
];
const STANDING_BODY = drawStandingBody(palette, drawTail(ADULT_PATHS, TAIL_SPOTS, palette));

export const ADULT_DRAWINGS: Record<Band, Layer[]> = {
  high: [...STANDING_BODY, ...drawHead(HEAD, createAwakeFace(7.4), HEAD_POSE)],
  mid: [
    ...STANDING_BODY,
    ...drawHead(HEAD, YAWNING_FACE, { ...HEAD_POSE, y: 91, degrees: -11 }),
    drawDrowsyMark(115, 38),
  ],
  low: [
    drawLyingTail(palette),
    { shapes: drawLyingTrunk(palette) },
    ...drawHead(HEAD, createSleepingFace(), { x: 66, y: 135, degrees: 4, scale: 0.95 }),
    { shapes: drawFrontPaws(palette) },
    drawSleepMarks(104, 74),
  ],
};
