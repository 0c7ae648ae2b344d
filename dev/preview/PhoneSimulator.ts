import { MINUTE_MS, SECOND_MS } from '../../src/domain/calendar/duration';
import type { PermissionName } from '../../src/services/Permissions';
import type { WidgetSize } from '../../src/services/WidgetHost';
import type { FakeServices } from '../fakes/createFakeServices';
import { Emitter } from '../fakes/Emitter';
import { runScheduledTasks, runWidgetTask } from '../outputs/runAndroidTasks';
import { EventRecorder, UNLOCK_DURATION_MS } from '../scenarios/EventRecorder';

export const PERMISSION_LABELS: Record<PermissionName, string> = {
  usageAccess: 'Usage access',
  notifications: 'Notifications',
  overlay: 'Display over apps',
};

const BRIEF_SCREEN_OFF_MS = 3 * SECOND_MS;

/**
 * What a user does outside Dorong. Each action starts and ends with Dorong on screen, and is the
 * only thing that moves the clock. Listeners are called when an action starts and when it ends.
 */
export class PhoneSimulator extends Emitter {
  isBusy = false;

  constructor(readonly services: FakeServices) {
    super();
  }

  runApp(packageId: string, minutes: number): Promise<void> {
    return this.runInBackground(
      (recorder) => recorder.runApp(packageId, minutes * MINUTE_MS),
      'on',
    );
  }

  /** Ends with one unlock. */
  turnScreenOff(minutes: number): Promise<void> {
    return this.lockAndUnlock(minutes * MINUTE_MS - UNLOCK_DURATION_MS);
  }

  unlockScreen(): Promise<void> {
    return this.lockAndUnlock(BRIEF_SCREEN_OFF_MS);
  }

  /** Replaces the widgets on the home screen. */
  async placeWidgets(sizes: WidgetSize[]): Promise<void> {
    this.services.widgetHost.widgets = [];
    await Promise.all(
      sizes.map((size, widgetId) => runWidgetTask(this.services, { ...size, widgetId })),
    );
  }

  setPermission(permission: PermissionName, isGranted: boolean): void {
    this.changeSetting(() => this.services.permissions.setGranted(permission, isGranted));
  }

  setBatteryRestricted(isRestricted: boolean): void {
    this.changeSetting(() => (this.services.permissions.hasBatteryRestriction = isRestricted));
  }

  setKeyStoreReachable(isReachable: boolean): void {
    this.services.keyStore.isReachable = isReachable;
    this.emit();
  }

  /** Applies `change` during a visit to Android's settings. */
  private changeSetting(change: () => void): void {
    this.services.appLifecycle.setForeground(false);
    change();
    this.services.appLifecycle.setForeground(true);
    this.emit();
  }

  private lockAndUnlock(screenOffMs: number): Promise<void> {
    return this.runInBackground((recorder) => {
      recorder.lockScreen();
      recorder.nowMs += screenOffMs;
      recorder.unlockScreen();
    }, 'off');
  }

  /** Logs the events of `act`, and starts the runs that Android would start meanwhile. */
  private async runInBackground(
    act: (recorder: EventRecorder) => void,
    screen: 'on' | 'off',
  ): Promise<void> {
    const { appLifecycle, clock, deviceInfo, usageSource } = this.services;
    const recorder = new EventRecorder(clock.getNowMs(), deviceInfo.applicationId);
    act(recorder);
    recorder.runApp(deviceInfo.applicationId, SECOND_MS);
    usageSource.addEvents(recorder.events);

    this.setBusy(true);
    appLifecycle.setForeground(false);
    await runScheduledTasks(this.services, recorder.nowMs, screen);
    appLifecycle.setForeground(true);
    this.setBusy(false);
  }

  private setBusy(isBusy: boolean): void {
    this.isBusy = isBusy;
    this.emit();
  }
}
