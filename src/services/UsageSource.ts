import type { AndroidEvent } from '../domain/usage/androidEvent';
import type { Unsubscribe } from './Unsubscribe';

export interface UsageSource {
  /** Returns the rows of `[fromMs, toMs)` in Android's order; null before the first unlock. */
  queryEvents(fromMs: number, toMs: number): Promise<AndroidEvent[] | null>;
  onScreenState(listener: (isScreenOn: boolean) => void): Unsubscribe;
  hasAccess(): Promise<boolean>;
}
