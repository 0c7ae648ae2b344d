import { SECOND_MS } from '../../src/domain/calendar/duration';
import { EventType, type AndroidEvent } from '../../src/domain/usage/androidEvent';

export const LAUNCHER_PACKAGE_ID = 'com.google.android.apps.nexuslauncher';
export const UNLOCK_DURATION_MS = 2 * SECOND_MS;

interface Activity {
  packageId: string;
  className: string | null;
}

const SYSTEM: Activity = { packageId: 'android', className: null };

/** Records the raw events that Android logs for a user's actions, from `nowMs` onwards. */
export class EventRecorder {
  readonly events: AndroidEvent[] = [];
  private activity: Activity | null;

  /** `foregroundPackageId` is the app on screen at `nowMs`; null when the screen is off. */
  constructor(
    public nowMs: number,
    foregroundPackageId: string | null = null,
  ) {
    this.activity = foregroundPackageId === null ? null : createActivity(foregroundPackageId, 0);
  }

  /** Turns the screen on, unlocks, and shows the launcher for `UNLOCK_DURATION_MS`. */
  unlockScreen(): void {
    this.recordEvent(EventType.SCREEN_INTERACTIVE, SYSTEM);
    this.recordEvent(EventType.KEYGUARD_HIDDEN, SYSTEM);
    this.runApp(LAUNCHER_PACKAGE_ID, UNLOCK_DURATION_MS);
  }

  /** Shows `activityCount` activities of the app in turn, and leaves the last one on screen. */
  runApp(packageId: string, durationMs: number, activityCount = 1): void {
    const startMs = this.nowMs;
    for (let activityIndex = 0; activityIndex < activityCount; activityIndex += 1) {
      this.closeActivity();
      this.activity = createActivity(packageId, activityIndex);
      this.recordEvent(EventType.ACTIVITY_RESUMED, this.activity);
      this.nowMs = startMs + Math.round((durationMs * (activityIndex + 1)) / activityCount);
    }
  }

  lockScreen(): void {
    this.closeActivity();
    this.recordEvent(EventType.SCREEN_NON_INTERACTIVE, SYSTEM);
    this.recordEvent(EventType.KEYGUARD_SHOWN, SYSTEM);
  }

  private closeActivity(): void {
    if (!this.activity) return;
    this.recordEvent(EventType.ACTIVITY_PAUSED, this.activity);
    this.recordEvent(EventType.ACTIVITY_STOPPED, this.activity);
    this.activity = null;
  }

  private recordEvent(eventType: number, activity: Activity): void {
    this.events.push({ timestampMs: this.nowMs, eventType, ...activity });
  }
}

function createActivity(packageId: string, activityIndex: number): Activity {
  const name = activityIndex % 2 === 0 ? 'MainActivity' : 'DetailActivity';
  return { packageId, className: `${packageId}.${name}` };
}
