import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { registerBackgroundTask } from '../../src/device/registerBackgroundTask';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(async () => undefined),
}));

it('schedules the task that it defines, every 15 minutes', () => {
  registerBackgroundTask(async () => true);
  const [taskName] = jest.mocked(defineTask).mock.lastCall;
  expect(registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 15 });
});

it.each([
  [true, 'Success'],
  [false, 'Failed'],
])('reports the handler result %s as %s', async (isSuccess, expectedResult) => {
  registerBackgroundTask(async () => isSuccess);
  const [, runTask] = jest.mocked(defineTask).mock.lastCall;
  expect(await runTask(undefined)).toBe(BackgroundTaskResult[expectedResult]);
});
