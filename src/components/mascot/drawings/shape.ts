/** The side of the square viewBox in which every mascot is drawn. */
export const VIEW_BOX_SIZE = 200;
/** The y at which the feet touch the ground. */
export const BASELINE_Y = 175;

export interface Shape {
  d: string;
  color: string;
  /** The path is stroked when this is set, and filled otherwise. */
  strokeWidth?: number;
  transform?: string;
}

export type MotionName = 'tail' | 'leftGills' | 'rightGills' | 'blink' | 'yawn';

export interface Motion {
  name: MotionName;
  pivot: { x: number; y: number };
  /** The rotation of the axes along which the layer scales. */
  axisDegrees: number;
}

/** Shapes that move together. A drawing lists its layers from back to front. */
export interface Layer {
  shapes: Shape[];
  motion?: Motion;
}

export type Circle = [x: number, y: number, radius: number];

export function fillPath(d: string, color: string): Shape {
  return { d, color };
}

export function strokePath(d: string, color: string, strokeWidth: number): Shape {
  return { d, color, strokeWidth };
}

export function buildEllipsePath(x: number, y: number, radiusX: number, radiusY: number): string {
  const arc = `a${radiusX} ${radiusY} 0 1 0`;
  return `M${x - radiusX} ${y}${arc} ${2 * radiusX} 0${arc} ${-2 * radiusX} 0Z`;
}

export function fillCircles(circles: Circle[], color: string): Shape {
  return fillPath(
    circles.map(([x, y, radius]) => buildEllipsePath(x, y, radius, radius)).join(''),
    color,
  );
}

/** Applies `transform` on top of each shape's own. */
export function transformShapes(transform: string, shapes: Shape[]): Shape[] {
  return shapes.map((shape) => ({
    ...shape,
    transform: shape.transform ? `${transform} ${shape.transform}` : transform,
  }));
}

export function mirrorShapes(shapes: Shape[]): Shape[] {
  return transformShapes('scale(-1 1)', shapes);
}

/** Returns `shapes` with their reflection in the y axis. */
export function addMirroredShapes(shapes: Shape[]): Shape[] {
  return [...shapes, ...mirrorShapes(shapes)];
}

export function createTailLayer(x: number, y: number, shapes: Shape[]): Layer {
  return { shapes, motion: { name: 'tail', pivot: { x, y }, axisDegrees: 0 } };
}
