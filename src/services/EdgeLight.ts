export interface Glow {
  /** The colour at the screen's edge as `#RRGGBB`. */
  color: string;
  depthDp: number;
  fadeInMs: number;
  holdMs: number;
  fadeOutMs: number;
}

export interface EdgeLight {
  /** Starts `glow` in an untouchable overlay. Does nothing without the overlay permission. */
  showGlow(glow: Glow): Promise<void>;
}
