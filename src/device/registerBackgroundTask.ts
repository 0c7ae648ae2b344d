import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK_NAME = 'process-usage';
const INTERVAL_MINUTES = 15;

/**
 * Schedules `handleTask`, which returns true on success. Call it while the bundle loads: a process
 * that starts headless mounts no component. Android keeps a schedule that already exists.
 */
export function registerBackgroundTask(handleTask: () => Promise<boolean>): void {
  defineTask(TASK_NAME, async () =>
    (await handleTask()) ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed,
  );
  registerTaskAsync(TASK_NAME, { minimumInterval: INTERVAL_MINUTES }).catch((error: unknown) =>
    console.warn(
      `registerTaskAsync failed for taskName=${TASK_NAME}; the next start retries`,
      error,
    ),
  );
}
