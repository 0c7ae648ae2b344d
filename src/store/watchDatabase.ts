import type { Services } from '../services/Services';
import type { Unsubscribe } from '../services/Unsubscribe';

/**
 * Calls `reload` after each database change. The background runs share this JavaScript runtime, so
 * their changes cause one call, on return to the foreground.
 */
export function watchDatabase(
  { database, appLifecycle }: Pick<Services, 'database' | 'appLifecycle'>,
  reload: () => unknown,
): Unsubscribe {
  let isStale = false;
  const reloadIfVisible = (): void => {
    if (!isStale || !appLifecycle.isForeground()) return;
    isStale = false;
    reload();
  };
  const subscriptions = [
    database.onChange(() => {
      isStale = true;
      reloadIfVisible();
    }),
    appLifecycle.onForegroundChange(reloadIfVisible),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
