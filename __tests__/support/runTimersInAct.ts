import { act } from '@testing-library/react-native';

// Reanimated's frames, list batches and timeouts fire between the steps of a test, and set state.

const { setTimeout: setNativeTimeout } = globalThis;

globalThis.setTimeout = Object.assign(
  (callback, delayMs, ...args) =>
    setNativeTimeout(() => act(() => void callback(...args)), delayMs),
  setNativeTimeout,
);

// The library's own stand-in defers to a microtask, which would run after the frame's `act`.
jest.mock('react-native-worklets', () => ({
  ...jest.requireActual('react-native-worklets'),
  scheduleOnRN: (callback, ...args) => callback(...args),
}));
