import { Easing, withDelay, withRepeat, withSequence, withTiming } from 'react-native-reanimated';
import type { MotionName } from './drawings/shape';

interface MotionLoop {
  /** `rotate` is in degrees. */
  property: 'rotate' | 'scaleY';
  /** The value that shows the layer as drawn. */
  restValue: number;
  createAnimation(): number;
}

const TAIL_PERIOD_MS = 3200;
const GILL_PERIOD_MS = 2400;
const BLINK_MS = 160;
/** Uneven pauses, so that blinking does not look mechanical. */
const BLINK_PAUSES_MS = [4000, 6500, 5000, 7000, 4500];
const YAWN_MS = 1600;
const YAWN_PERIOD_MS = 9000;
const CLOSED_MOUTH_SCALE = 0.4;

function easeTo(value: number, duration: number): number {
  return withTiming(value, { duration, easing: Easing.inOut(Easing.sin) });
}

function repeatSequence(...steps: number[]): number {
  return withRepeat(withSequence(...steps), -1);
}

function createSwayLoop(firstDegrees: number, secondDegrees: number, periodMs: number): MotionLoop {
  return {
    property: 'rotate',
    restValue: 0,
    // Reversing replays from the start value, so the first step moves to one end of the range.
    createAnimation: () =>
      withSequence(
        easeTo(firstDegrees, periodMs / 2),
        withRepeat(easeTo(secondDegrees, periodMs / 2), -1, true),
      ),
  };
}

export const MOTION_LOOPS: Record<MotionName, MotionLoop> = {
  tail: createSwayLoop(-4, 0, TAIL_PERIOD_MS),
  leftGills: createSwayLoop(3, -3, GILL_PERIOD_MS),
  rightGills: createSwayLoop(-3, 3, GILL_PERIOD_MS),
  blink: {
    property: 'scaleY',
    restValue: 1,
    createAnimation: () =>
      repeatSequence(
        ...BLINK_PAUSES_MS.flatMap((pauseMs) => [
          withDelay(pauseMs, easeTo(0.1, BLINK_MS / 2)),
          easeTo(1, BLINK_MS / 2),
        ]),
      ),
  },
  yawn: {
    property: 'scaleY',
    restValue: 1,
    createAnimation: () =>
      repeatSequence(
        easeTo(CLOSED_MOUTH_SCALE, YAWN_MS / 2),
        withDelay(YAWN_PERIOD_MS - YAWN_MS, easeTo(1, YAWN_MS / 2)),
      ),
  },
};
