/** The duration of a segment thumb, switch, sheet or dialog transition. */
export const TRANSITION_MS = 220;
