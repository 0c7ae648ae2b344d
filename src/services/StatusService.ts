export interface StatusNotification {
  /** `index` is silent with a status-bar icon; `background` has low importance. */
  channel: 'index' | 'background';
  /** The names of both channels in Android's settings, in the app's language. */
  channelNames: { index: string; background: string };
  /** The digits drawn as the small icon; null uses the app's monochrome icon. */
  iconText: string | null;
  /** The accent colour as `#RRGGBB`. */
  color: string;
  title: string;
  text: string;
  expandedText: string;
  /** Replaces `text` and `expandedText` on the lock screen. It holds no app name. */
  lockScreenText: string;
  /** Shown after a restart until the first run ends. It is stored unencrypted: no usage data. */
  startupTitle: string;
}

/**
 * The foreground service. While it runs, it starts the headless task at screen-on, each minute
 * while the screen is on, and at the time given to `scheduleRun`.
 */
export interface StatusService {
  /**
   * Posts `notification`, starts the service if it is not running, and enables its restart after a
   * reboot or update. When Android refuses the start, posts the notification without the service.
   */
  show(notification: StatusNotification): Promise<void>;
  /**
   * `isRunning`: the service is in the foreground. `isPosted`: the notification last passed to
   * `show` in this process has not been replaced by the start-up notification or removed.
   */
  getState(): Promise<{ isRunning: boolean; isPosted: boolean }>;
  /** Stops the service, removes its notification and stored text, and disables its restart. */
  stop(): Promise<void>;
  /** Adds one run after `delayMs`, replacing the previous request. Null or screen-off cancels it. */
  scheduleRun(delayMs: number | null): Promise<void>;
}
