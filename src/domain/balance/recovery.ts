export interface Recovery {
  /** Minutes of screen-off that reach `targetIndex`. */
  minutes: number;
  targetIndex: number;
}
