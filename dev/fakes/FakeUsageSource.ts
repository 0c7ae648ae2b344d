import type { AndroidEvent } from '../../src/domain/usage/androidEvent';
import { countEventsThrough } from '../../src/domain/usage/syntheticEvents';
import type { Permissions } from '../../src/services/Permissions';
import type { Unsubscribe } from '../../src/services/Unsubscribe';
import type { UsageSource } from '../../src/services/UsageSource';
import { Emitter } from './Emitter';

/** Android's event log. As on a device, a query without usage access returns no rows. */
export class FakeUsageSource implements UsageSource {
  /** Sorted by timestamp; events with equal timestamps keep their insertion order. */
  events: AndroidEvent[] = [];
  /** True between a reboot and the first unlock. */
  isLocked = false;
  readonly screenStateEmitter = new Emitter<boolean>();

  constructor(private readonly permissions: Permissions) {}

  addEvents(events: readonly AndroidEvent[]): void {
    this.events = this.events
      .concat(events)
      .sort((first, second) => first.timestampMs - second.timestampMs);
  }

  /** Expires old history, as Android does after about ten days. */
  dropEventsBefore(instantMs: number): void {
    this.events = this.events.slice(this.findFirstIndex(instantMs));
  }

  /** Moves every event, as Android does when the wall clock changes. */
  shiftEvents(deltaMs: number): void {
    this.events = this.events.map((event) => ({
      ...event,
      timestampMs: event.timestampMs + deltaMs,
    }));
  }

  async queryEvents(fromMs: number, toMs: number): Promise<AndroidEvent[] | null> {
    if (this.isLocked) return null;
    if (!(await this.hasAccess())) return [];
    return this.events.slice(this.findFirstIndex(fromMs), this.findFirstIndex(toMs));
  }

  onScreenState(listener: (isScreenOn: boolean) => void): Unsubscribe {
    return this.screenStateEmitter.subscribe(listener);
  }

  hasAccess(): Promise<boolean> {
    return this.permissions.isGranted('usageAccess');
  }

  /** Returns the index of the first event at or after `instantMs`. */
  private findFirstIndex(instantMs: number): number {
    return countEventsThrough(this.events, instantMs - 1);
  }
}
