import type { Face } from './faces';
import type { MascotPalette } from './palette';
import { HEAD_PATHS } from './paths';
import {
  addMirroredShapes,
  buildEllipsePath,
  fillCircles,
  fillPath,
  mirrorShapes,
  strokePath,
  transformShapes,
  type Layer,
  type Motion,
  type MotionName,
  type Shape,
} from './shape';

/** What a stage's head keeps in every mood, in the head's coordinates. */
export interface Head {
  palette: MascotPalette;
  rightGills: Shape[];
  /** Drawn over the skin and under the face. */
  details: Shape[];
}

/** Maps the head's coordinates into the viewBox. */
export interface HeadPose {
  x: number;
  y: number;
  degrees: number;
  scale: number;
  /** The path of the shadow under the chin. */
  chinShadow?: string;
}

const HEAD_OUTLINE =
  'M0 -38C30 -38 53 -20 53 6C53 28 30 37 0 37C-30 37 -53 28 -53 6C-53 -20 -30 -38 0 -38Z';
const EYES_CENTER_Y = 1;
const MOUTH_CENTER_Y = 20;

export function drawFeatheredGills(
  palette: MascotPalette,
  scaleX: number,
  scaleY: number,
): Shape[] {
  const gill = transformShapes(`scale(${scaleX} ${scaleY})`, [
    fillPath(HEAD_PATHS.featheredGill, palette.gill),
    strokePath('M0 0H34.1', palette.gillVein, 4.6),
  ]);
  return [
    'translate(30 -23) rotate(-56) scale(.96)',
    'translate(41 -10) rotate(-22)',
    'translate(44 6) rotate(13) scale(.83)',
  ].flatMap((transform) => transformShapes(transform, gill));
}

export function drawLeafGills(palette: MascotPalette): Shape[] {
  const gill = [
    fillPath(HEAD_PATHS.leafGill, palette.gill),
    strokePath('M0 0H10.5', palette.gillVein, 2),
  ];
  return [
    'translate(36 -22) rotate(-52)',
    'translate(45 -11) rotate(-26)',
    'translate(49 3) rotate(2) scale(.83 1)',
  ].flatMap((transform) => transformShapes(transform, gill));
}

/** Returns a motion that pivots on the head's point (0, `localY`). */
function createHeadMotion(name: MotionName, pose: HeadPose, localY: number): Motion {
  const radians = (pose.degrees * Math.PI) / 180;
  const distance = localY * pose.scale;
  return {
    name,
    pivot: { x: pose.x - distance * Math.sin(radians), y: pose.y + distance * Math.cos(radians) },
    axisDegrees: pose.degrees,
  };
}

export function drawHead(
  { palette, rightGills, details }: Head,
  face: Face,
  pose: HeadPose,
): Layer[] {
  const skin = [
    ...(pose.chinShadow ? [fillPath(pose.chinShadow, palette.shade)] : []),
    fillPath(HEAD_OUTLINE, palette.skin),
    ...addMirroredShapes([
      fillPath(buildEllipsePath(38, 15, 7.5, 4.8), palette.cheek),
      fillCircles([[4.5, 7, 1.3]], palette.nostril),
    ]),
    ...details,
  ];
  const layers: Layer[] = [
    { shapes: rightGills, motion: createHeadMotion('rightGills', pose, 0) },
    { shapes: mirrorShapes(rightGills), motion: createHeadMotion('leftGills', pose, 0) },
    { shapes: skin },
    {
      shapes: face.eyes,
      motion:
        face.motionName === 'blink' ? createHeadMotion('blink', pose, EYES_CENTER_Y) : undefined,
    },
    {
      shapes: face.mouth,
      motion:
        face.motionName === 'yawn' ? createHeadMotion('yawn', pose, MOUTH_CENTER_Y) : undefined,
    },
  ];
  const transform = `translate(${pose.x} ${pose.y}) rotate(${pose.degrees}) scale(${pose.scale})`;
  return layers.map((layer) => ({ ...layer, shapes: transformShapes(transform, layer.shapes) }));
}
