import type { StoreApi } from 'zustand';
import { MINUTE_MS } from '../../domain/calendar/duration';
import type { Services } from '../../services/Services';
import type { Unsubscribe } from '../../services/Unsubscribe';
import type { StatusState } from './statusStore';

/** An older result means that the service's runs fail or are late. */
const MAX_SERVICE_RESULT_AGE_MS = 1.5 * MINUTE_MS;

/**
 * Refreshes each minute and at screen-on while the app is showing. The foreground service has the
 * same schedule, so this leaves the runs to it for as long as they succeed.
 */
export function startMinuteRefresh(
  { appLifecycle, clock, statusService, usageSource }: Services,
  statusStore: StoreApi<StatusState>,
): Unsubscribe {
  let isScreenOn = true;

  async function isRefreshedByService(): Promise<boolean> {
    const { status, refreshFailure } = statusStore.getState();
    // Only a run of the app's own clears `refreshFailure`.
    if (refreshFailure) return false;
    const resultAgeMs = Math.abs(clock.getNowMs() - (status?.lastProcessedAtMs ?? 0));
    return resultAgeMs < MAX_SERVICE_RESULT_AGE_MS && (await statusService.getState()).isRunning;
  }

  async function refreshIfDue(): Promise<void> {
    if (!isScreenOn || !appLifecycle.isForeground()) return;
    if (await isRefreshedByService().catch(console.warn)) return;
    await statusStore.getState().refreshStatus();
  }

  const timer = setInterval(() => void refreshIfDue(), MINUTE_MS);
  const subscriptions = [
    // A return to the foreground refreshes by itself, and can precede the screen-on broadcast.
    appLifecycle.onForegroundChange((isForeground) => {
      isScreenOn ||= isForeground;
    }),
    usageSource.onScreenState((isNowOn) => {
      if (isNowOn === isScreenOn) return;
      isScreenOn = isNowOn;
      void refreshIfDue();
    }),
  ];
  return () => {
    clearInterval(timer);
    subscriptions.forEach((unsubscribe) => unsubscribe());
  };
}
