import { Platform } from 'react-native';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// React Native's switch for tests: a sheet, dialog or toast reaches its end state without frames.
Object.defineProperty(Platform, 'isDisableAnimations', { value: true });
