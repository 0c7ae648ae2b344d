import type { Notice, Notifier } from '../../src/services/Notifier';
import { Emitter } from './Emitter';

export class FakeNotifier extends Emitter implements Notifier {
  /** Every notice ever posted, oldest first. */
  readonly postedNotices: Notice[] = [];
  /** The notices in the notification shade. */
  visibleNotices: Notice[] = [];

  async postNotice(notice: Notice): Promise<void> {
    this.postedNotices.push(notice);
    this.visibleNotices = [...this.visibleNotices.filter(({ id }) => id !== notice.id), notice];
    this.emit();
  }

  async dismissAllNotices(): Promise<void> {
    this.visibleNotices = [];
    this.emit();
  }
}
