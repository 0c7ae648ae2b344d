import { ART_COLORS } from './palette';
import {
  addMirroredShapes,
  buildEllipsePath,
  fillCircles,
  fillPath,
  strokePath,
  type Shape,
} from './shape';

/** Eyes and mouth, in the head's coordinates. */
export interface Face {
  eyes: Shape[];
  mouth: Shape[];
  motionName?: 'blink' | 'yawn';
}

const { ink, highlight, pink } = ART_COLORS;
const EYE_OFFSET_X = 27;

function drawOpenEye(x: number, radius: number): Shape[] {
  return [
    fillPath(buildEllipsePath(x, 1, radius, 1.1 * radius), ink),
    fillCircles(
      [
        [x + 0.3 * radius, 1 - 0.42 * radius, 0.37 * radius],
        [x - 0.36 * radius, 1 + 0.42 * radius, 0.16 * radius],
      ],
      highlight,
    ),
  ];
}

export function createAwakeFace(eyeRadius: number, smile = 'M-12 14Q0 24 12 14'): Face {
  return {
    eyes: [...drawOpenEye(-EYE_OFFSET_X, eyeRadius), ...drawOpenEye(EYE_OFFSET_X, eyeRadius)],
    mouth: [strokePath(smile, ink, 2.8)],
    motionName: 'blink',
  };
}

export function createSleepingFace(strokeWidth = 3.2): Face {
  return {
    eyes: addMirroredShapes([strokePath('M19 3Q27 11 35 3', ink, strokeWidth)]),
    mouth: [strokePath('M-7 17Q0 22.5 7 17', ink, strokeWidth)],
  };
}

export const YAWNING_FACE: Face = {
  eyes: addMirroredShapes([strokePath('M19 1Q27 9 35 4', ink, 3.2)]),
  mouth: [
    fillPath(buildEllipsePath(0, 20, 7.5, 8.6), ink),
    fillPath('M-5.2 24.6Q0 19 5.2 24.6Q0 30 -5.2 24.6Z', pink),
  ],
  motionName: 'yawn',
};

export const SMILING_FACE: Face = {
  eyes: addMirroredShapes([strokePath('M19.5 5Q27 -4 34.5 5', ink, 3.2)]),
  mouth: [strokePath('M-11 17Q0 25 11 17', ink, 3)],
};
