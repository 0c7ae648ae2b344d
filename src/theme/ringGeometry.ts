import { MAX_BALANCE_INDEX, MIN_BALANCE_INDEX } from '../domain/balance/balanceIndex';

// The functions are worklets, so that the animated ring can call them on the UI thread.
// Coordinates are relative to the ring's centre, with y pointing down.

const SWEEP_DEGREES = 264;
/** An arc of zero length is not drawn, and the lowest index still has to show its round cap. */
const MIN_ARC_INDEX = MIN_BALANCE_INDEX + 0.05;

/** Returns the clockwise angle of `balanceIndex` from the top of the ring. */
function getRingDegrees(balanceIndex: number): number {
  'worklet';
  const fraction = (balanceIndex - MIN_BALANCE_INDEX) / (MAX_BALANCE_INDEX - MIN_BALANCE_INDEX);
  return (fraction - 0.5) * SWEEP_DEGREES;
}

export function getRingPoint(balanceIndex: number, radius: number): { x: number; y: number } {
  'worklet';
  const radians = (getRingDegrees(balanceIndex) * Math.PI) / 180;
  // Rounding keeps exponent notation out of path data.
  return {
    x: Math.round(100 * radius * Math.sin(radians)) / 100,
    y: Math.round(-100 * radius * Math.cos(radians)) / 100,
  };
}

/** Returns the SVG path from the lowest index to `balanceIndex`; the track ends at the highest. */
export function buildRingArcPath(balanceIndex: number, radius: number): string {
  'worklet';
  const endIndex = Math.max(balanceIndex, MIN_ARC_INDEX);
  const start = getRingPoint(MIN_BALANCE_INDEX, radius);
  const end = getRingPoint(endIndex, radius);
  const largeArcFlag = getRingDegrees(endIndex) - getRingDegrees(MIN_BALANCE_INDEX) > 180 ? 1 : 0;
  return `M${start.x} ${start.y}A${radius} ${radius} 0 ${largeArcFlag} 1 ${end.x} ${end.y}`;
}
