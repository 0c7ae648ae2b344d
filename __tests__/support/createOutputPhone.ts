import { runScheduledTasks } from '../../dev/outputs/runAndroidTasks';
import { MINUTE_MS } from '../../src/domain/calendar/duration';
import type { GoalValues } from '../../src/domain/goals/goals';
import { handleServiceTask } from '../../src/processing/taskHandlers';
import { createTestPhone } from './createTestPhone';

/** Returns an onboarded phone with its screen on, after the service's first run. */
export async function createOutputPhone(
  goals: Partial<GoalValues> = {},
  options?: Parameters<typeof createTestPhone>[0],
) {
  const phone = await createTestPhone(options);
  const { services } = phone;
  phone.turnScreenOn();
  await phone.completeOnboarding(goals);
  await handleServiceTask(services);

  const glowTimesMs: number[] = [];
  services.edgeLight.subscribe(() => glowTimesMs.push(services.clock.getNowMs()));

  return {
    ...phone,
    glowTimesMs,
    runTask: () => handleServiceTask(services),
    /** Runs the task in a new process, which has the same device and none of the cached state. */
    runTaskAfterRestart: () => handleServiceTask({ ...services }),
    /** Passes time with the screen on, and starts the runs that Android would. */
    runTasksForMinutes: (minutes: number) =>
      runScheduledTasks(services, services.clock.getNowMs() + minutes * MINUTE_MS, 'on'),
    repeatUnlock(unlockCount: number) {
      for (let unlockIndex = 0; unlockIndex < unlockCount; unlockIndex += 1) {
        phone.keepScreenOff(0.5);
        phone.unlockScreen();
        phone.advanceMinutes(0.5);
      }
    },
  };
}
