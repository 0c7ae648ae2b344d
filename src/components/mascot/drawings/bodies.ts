import type { MascotPalette } from './palette';
import { ADULT_PATHS, LYING_PATHS } from './paths';
import {
  buildEllipsePath,
  createTailLayer,
  fillCircles,
  fillPath,
  strokePath,
  type Circle,
  type Layer,
  type Shape,
} from './shape';

export function drawTail(
  paths: { tail: string; tailShade: string },
  spots: Circle[],
  palette: MascotPalette,
): Shape[] {
  return [
    fillPath(paths.tail, palette.skin),
    fillPath(paths.tailShade, palette.shade),
    fillCircles(spots, palette.spot),
  ];
}

/** The grown body on four legs, without the head. */
export function drawStandingBody(palette: MascotPalette, tail: Shape[]): Layer[] {
  const farToes =
    'M48 167l2.6 6.6M48 167l-5 5.8M48 167l-9.4 1.2M119 167l3.4 5.8M119 167l-3.7 5.7M119 167l-8.4 1.8';
  const nearToes =
    'M95 170l5.8 5.4M95 170l-1.6 6.7M95 170l-8.1 3.6M149 170l8.7 2.8M149 170l2.9 6.5M149 170l-4.7 5.9';
  return [
    {
      shapes: [
        fillPath(ADULT_PATHS.farLegs, palette.shade),
        strokePath(farToes, palette.shade, 6.6),
      ],
    },
    createTailLayer(122, 143, tail),
    {
      shapes: [
        fillPath(
          'M48 104C43 140 55 165 88 165.5H124C150 163 150 124 126 121C116 119 112 112 108 100Z',
          palette.skin,
        ),
        fillPath('M54 112C51 138 59 161 82 165.2C92 165.5 93 128 90 112Z', palette.belly),
        fillPath(ADULT_PATHS.nearLegs, palette.skin),
        strokePath(nearToes, palette.skin, 6.6),
        strokePath('M111 150Q110.5 158 107 165M132 150Q131 158 137 165', palette.shade, 2),
        fillCircles(
          [
            [120, 132, 5.2],
            [132, 138, 2.8],
          ],
          palette.spot,
        ),
      ],
    },
  ];
}

export function drawLyingTail(palette: MascotPalette): Layer {
  const spots: Circle[] = [
    [169.2, 143.9, 3.8],
    [183.8, 126.1, 3.4],
    [182.4, 106.7, 2.8],
    [166.1, 98.2, 2.3],
    [151.2, 106.1, 1.8],
  ];
  return createTailLayer(124, 153, drawTail(LYING_PATHS, spots, palette));
}

export function drawLyingTrunk(palette: MascotPalette): Shape[] {
  return [
    fillPath('M70 124C96 116 112 128 130 134.5C150 142 146 172 124 172H70Z', palette.skin),
    fillPath('M108 126C128 140 122 168 100 172H44L40 150Z', palette.shade),
    fillCircles([[135, 145, 4]], palette.spot),
    strokePath('M128 164C130 152 148 152 150 166', palette.shade, 2),
    fillPath(buildEllipsePath(137, 170, 12, 6), palette.paw),
    strokePath('M131 171v3M137 171.5v3.5', palette.shade, 1.8),
  ];
}

/** The front paws of a lying body, drawn over the head. */
export function drawFrontPaws(palette: MascotPalette): Shape[] {
  return [38, 88].flatMap((x) => [
    fillPath(buildEllipsePath(x, 169, 13, 7.5), palette.paw),
    strokePath(`M${x - 4} 171v4M${x + 4} 171v4`, palette.shade, 1.8),
  ]);
}
