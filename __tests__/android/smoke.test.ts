import '../support/runTimersInAct';
import { render, screen } from '@testing-library/react-native';
import { createElement } from 'react';
import { AppRegistry, AppState, NativeModules } from 'react-native';
import { createTestPhone, MANAGED_APP, type TestPhone } from '../support/createTestPhone';
import { mockNativeModules } from './nativeModules';

// One process, in Android's order: a task starts it, and an activity follows.

const UI_LIBRARIES = [
  '@react-navigation/native',
  'react-native-gesture-handler',
  'react-native-paper',
  'react-native-reanimated',
  'react-native-svg',
];
const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask');
const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');

let phone: TestPhone;
const loadedLibraries: string[] = [];

beforeAll(async () => {
  phone = await createTestPhone();
  phone.keepScreenOff(10);
  await phone.completeOnboarding();
  phone.runApp(MANAGED_APP, 30);
  mockNativeModules(phone);
  for (const name of UI_LIBRARIES) {
    jest.doMock(name, () => {
      loadedLibraries.push(name);
      return jest.requireActual(name);
    });
  }

  jest.requireActual('../../index');
  const [, getTask] = registerHeadlessTask.mock.calls.find(([key]) => key === 'DorongServiceTask');
  await getTask()({});
});

describe('a headless task', () => {
  it('posts the status notification', () => {
    expect(JSON.stringify(phone.services.statusService.notification)).toContain('TikTok 30 min');
  });

  it('draws the widget', () => {
    const [drawings] = NativeModules.AndroidWidget.drawWidgetById.mock.lastCall;
    expect(drawings.light.props.accessibilityLabel).toContain('TikTok 30 min');
  });

  it('loads no UI library', () => {
    expect(loadedLibraries).toEqual([]);
  });
});

it('opens on Home in the first activity', async () => {
  AppState.currentState = 'active';
  const [, getRootComponent] = registerComponent.mock.lastCall;

  render(createElement(getRootComponent()));

  expect(await screen.findByText(/TikTok 30 min/, {}, { timeout: 20_000 })).toBeOnTheScreen();
});
