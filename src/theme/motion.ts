/** The duration of a segment thumb, switch, sheet or dialog transition. */
export const TRANSITION_MS = 220;

/** The duration in which the ring and its number move to a new index. */
export const INDEX_TRANSITION_MS = 700;
