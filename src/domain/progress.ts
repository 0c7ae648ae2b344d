/** Receives the finished share, 0 to 1, of a task. */
export type ProgressListener = (fraction: number) => void;

/** Returns the listener of a step that covers `fromFraction` to `toFraction` of the whole task. */
export function scaleProgress(
  onProgress: ProgressListener | undefined,
  fromFraction: number,
  toFraction: number,
): ProgressListener {
  return (fraction) => onProgress?.(fromFraction + fraction * (toFraction - fromFraction));
}
