import type { Goals } from '../goals/goals';
import type { Reading, Status } from '../status';

/** Why the notification and the widget show no index. */
export type InactiveState = 'notSetUp' | 'starting' | 'paused' | 'error';

export type DisplayState =
  { kind: 'active'; reading: Reading; goals: Goals } | { kind: InactiveState };

/** `status` is null when the database is unreadable. */
export function getDisplayState(status: Status | null): DisplayState {
  if (!status) return { kind: 'error' };
  const { settings, goals, pausedSinceMs, reading } = status;
  if (!settings.onboarded) return { kind: 'notSetUp' };
  if (pausedSinceMs !== null) return { kind: 'paused' };
  return reading ? { kind: 'active', reading, goals } : { kind: 'starting' };
}
