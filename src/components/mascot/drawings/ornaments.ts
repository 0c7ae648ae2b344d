import { ART_COLORS } from './palette';
import { fillPath, strokePath, transformShapes, type Layer, type Shape } from './shape';

const PETAL = 'M0 0C-9 -5 -7 -16 0 -22C7 -16 9 -5 0 0Z';
const PETALS: [degrees: number, color: string][] = [
  [-60, ART_COLORS.rose],
  [60, ART_COLORS.rose],
  [-30, ART_COLORS.pink],
  [30, ART_COLORS.pink],
  [0, ART_COLORS.palePink],
];

/** A lotus flower whose base is at the origin. */
export const LOTUS: Shape[] = PETALS.flatMap(([degrees, color]) =>
  transformShapes(`rotate(${degrees})`, [fillPath(PETAL, color)]),
);

/** One "z" whose top left corner is at (`x`, `y`). */
export function drawDrowsyMark(x: number, y: number): Layer {
  return { shapes: [strokePath(`M${x} ${y}h11l-11 12h11`, ART_COLORS.sleepMark, 3.1)] };
}

/** The drowsy mark, with a larger "z" above and to its right. */
export function drawSleepMarks(x: number, y: number): Layer {
  const largeMark = strokePath(`M${x + 17} ${y - 22}h14l-14 15.4h14`, ART_COLORS.sleepMark, 3.6);
  return { shapes: [...drawDrowsyMark(x, y).shapes, largeMark] };
}
