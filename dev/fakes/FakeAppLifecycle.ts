import type { AppLifecycle } from '../../src/services/AppLifecycle';
import type { Unsubscribe } from '../../src/services/Unsubscribe';
import { Emitter } from './Emitter';

export class FakeAppLifecycle implements AppLifecycle {
  private isInForeground = true;
  private readonly emitter = new Emitter<boolean>();

  setForeground(isForeground: boolean): void {
    this.isInForeground = isForeground;
    this.emitter.emit(isForeground);
  }

  isForeground(): boolean {
    return this.isInForeground;
  }

  onForegroundChange(listener: (isForeground: boolean) => void): Unsubscribe {
    return this.emitter.subscribe(listener);
  }
}
