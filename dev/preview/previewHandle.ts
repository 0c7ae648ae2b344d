import type { Unsubscribe } from '../../src/services/Unsubscribe';
import type { PhoneSimulator } from './PhoneSimulator';

const READY_EVENT = 'previewready';

/** What the app's window offers to the control panel and to browser tests. */
interface PreviewHandle {
  phone: PhoneSimulator;
  /** Resolves once a reload would resume from the present state. */
  save(): Promise<void>;
}

declare global {
  interface Window {
    preview?: PreviewHandle;
  }
}

/** Sets `window.preview` in the top window, which is the panel's when the app is in its frame. */
export function exposePreviewHandle(handle: PreviewHandle): void {
  window.parent.preview = handle;
  window.parent.dispatchEvent(new Event(READY_EVENT));
}

export function onPreviewReady(listener: () => void): Unsubscribe {
  window.addEventListener(READY_EVENT, listener);
  return () => window.removeEventListener(READY_EVENT, listener);
}
