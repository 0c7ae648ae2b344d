import type { AppState } from '../appState';
import type { ActivitySpan } from '../balance/rates';
import { MINUTE_MS, SECOND_MS } from '../calendar/duration';
import type { Status } from '../status';

const REPEAT_INTERVAL_MS = 15 * MINUTE_MS;
/** The service runs each minute, so a run that finds an older due time is a catch-up. */
const MAX_LATENESS_MS = MINUTE_MS;
/** An older run no longer tells which app is in the foreground. */
const MAX_STATUS_AGE_MS = 5 * SECOND_MS;

interface GlowConditions {
  sessionStartMs: number;
  thresholdMin: number;
  lastGlow: AppState['lastGlow'];
  nowMs: number;
}

interface GlowPlan {
  isDue: boolean;
  /** When the next glow is due if the session continues. */
  nextDueAtMs: number;
}

/** Returns the managed session that is in the foreground at `nowMs`. */
export function findManagedSession({ reading }: Status, nowMs: number): ActivitySpan | null {
  const session = reading?.runningSpan;
  if (session?.activity !== 'managed') return null;
  return Math.abs(nowMs - session.endMs) <= MAX_STATUS_AGE_MS ? session : null;
}

/** A due time that was missed is skipped, and the next one follows a repeat interval after it. */
export function planGlow({
  sessionStartMs,
  thresholdMin,
  lastGlow,
  nowMs,
}: GlowConditions): GlowPlan {
  const thresholdMs = sessionStartMs + thresholdMin * MINUTE_MS;
  const firstDueAtMs =
    lastGlow?.sessionStartMs === sessionStartMs
      ? Math.max(thresholdMs, lastGlow.shownAtMs + REPEAT_INTERVAL_MS)
      : thresholdMs;
  if (nowMs < firstDueAtMs) return { isDue: false, nextDueAtMs: firstDueAtMs };

  const latenessMs = (nowMs - firstDueAtMs) % REPEAT_INTERVAL_MS;
  const isDue = latenessMs < MAX_LATENESS_MS;
  return { isDue, nextDueAtMs: nowMs + REPEAT_INTERVAL_MS - (isDue ? 0 : latenessMs) };
}
