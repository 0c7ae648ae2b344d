import type { StatusNotification, StatusService } from '../../src/services/StatusService';
import { Emitter } from './Emitter';

export class FakeStatusService extends Emitter implements StatusService {
  /** Every notification ever shown, oldest first. */
  readonly shownNotifications: StatusNotification[] = [];
  /** The notification in the shade. */
  notification: StatusNotification | null = null;
  isRunning = false;
  /** False when Android refuses to start the foreground service. */
  canStart = true;
  scheduledDelayMs: number | null = null;

  async show(notification: StatusNotification): Promise<void> {
    this.shownNotifications.push(notification);
    this.notification = notification;
    this.isRunning ||= this.canStart;
    this.emit();
  }

  async getState(): Promise<{ isRunning: boolean; isPosted: boolean }> {
    return { isRunning: this.isRunning, isPosted: this.notification !== null };
  }

  async stop(): Promise<void> {
    this.notification = null;
    this.isRunning = false;
    this.scheduledDelayMs = null;
    this.emit();
  }

  async scheduleRun(delayMs: number | null): Promise<void> {
    this.scheduledDelayMs = delayMs;
  }
}
