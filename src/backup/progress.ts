import type { ProgressListener } from '../processing/recordTimeline';

/** Returns the listener of a step that covers `fromFraction` to `toFraction` of the whole task. */
export function scaleProgress(
  onProgress: ProgressListener | undefined,
  fromFraction: number,
  toFraction: number,
): ProgressListener {
  return (fraction) => onProgress?.(fromFraction + fraction * (toFraction - fromFraction));
}
