import { render, screen } from '@testing-library/react-native';
import { defineTask } from 'expo-task-manager';
import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { SERVICE_TASK_KEY } from '../../modules/status-service';
import * as taskHandlers from '../../src/processing/taskHandlers';

const mockServices = { name: 'device services' };

const mockLoadApp = jest.fn(() => ({ App: 'App' }));

jest.mock('../../App', () => mockLoadApp());
jest.mock('../../modules/status-service', () => ({ SERVICE_TASK_KEY: 'service-task' }));
jest.mock('../../src/device/createDeviceServices', () => ({
  createDeviceServices: () => mockServices,
}));
jest.mock('../../src/processing/taskHandlers');
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: {},
  registerTaskAsync: jest.fn(async () => undefined),
}));

const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask');
const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');

function runHeadlessTask(taskKey, data) {
  const [, getTask] = registerHeadlessTask.mock.calls.find(([key]) => key === taskKey);
  return getTask()(data);
}

// No component is mounted, as in a process that Android starts for a task.
beforeAll(() => jest.requireActual('../../index'));

it('handles the periodic task with the device services', async () => {
  const [, runTask] = jest.mocked(defineTask).mock.lastCall;
  await runTask(undefined);
  expect(taskHandlers.handleBackgroundTask).toHaveBeenCalledWith(mockServices);
});

it("handles the service's task with the device services", async () => {
  await runHeadlessTask(SERVICE_TASK_KEY, {});
  expect(taskHandlers.handleServiceTask).toHaveBeenCalledWith(mockServices);
});

it("handles the widget's task with the device services", async () => {
  await runHeadlessTask('RNWidgetBackgroundTask', { widgetAction: 'WIDGET_RESIZED' });
  expect(taskHandlers.handleWidgetTask).toHaveBeenCalledWith(
    mockServices,
    expect.objectContaining({ widgetAction: 'WIDGET_RESIZED' }),
  );
});

it('loads the UI only when Android renders it', () => {
  expect(mockLoadApp).not.toHaveBeenCalled();
  const [, getRootComponent] = registerComponent.mock.lastCall;
  render(createElement(getRootComponent()));
  expect(screen.UNSAFE_getByType('App').props.services).toBe(mockServices);
});
