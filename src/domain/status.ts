import type { ActivitySpan } from './balance/rates';
import type { Reason } from './balance/reason';
import type { Recovery } from './balance/recovery';
import type { DaySummary } from './calendar/daySummary';
import type { Goals } from './goals/goals';
import type { Settings } from './settings/settings';
import type { Streak } from './streak/streak';

export type TodayTotals = Pick<
  DaySummary,
  'date' | 'startIndex' | 'minIndex' | 'screenMin' | 'managedMin' | 'unlocks' | 'checks'
>;

export interface Reading {
  balanceIndex: number;
  /** The change of `balanceIndex` over the last 60 minutes. */
  hourChange: number;
  reason: Reason;
  /** Null at 99, where no rest is needed. */
  recovery: Recovery | null;
  /** Whole hours of data while there are fewer than 24; otherwise null. */
  buildingHours: number | null;
  today: TodayTotals;
  /** The session or screen-off span that is running at `lastProcessedAtMs`. */
  runningSpan: ActivitySpan | null;
}

/** What Home, the notification and the widget show, as of the last run. */
export interface Status {
  settings: Settings;
  goals: Goals;
  streak: Streak;
  /** Null before the first run. */
  lastProcessedAtMs: number | null;
  /** While usage access is revoked, the time of the last run that had it; otherwise null. */
  pausedSinceMs: number | null;
  /** Null before the first run. */
  reading: Reading | null;
}
