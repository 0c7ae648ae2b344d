import AsyncStorage from '@react-native-async-storage/async-storage';
import { flagCache } from '../../src/device/flagCache';
import { DEFAULT_SETTINGS } from '../../src/domain/settings/settings';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

it('stores the three flags and no other setting', async () => {
  await flagCache.saveFlags({ ...DEFAULT_SETTINGS, theme: 'dark' });
  const expectedFlags = { theme: 'dark', language: null, onboarded: false };
  expect(JSON.parse(await AsyncStorage.getItem('flags'))).toEqual(expectedFlags);
  expect(await flagCache.loadFlags()).toEqual(expectedFlags);
});

it('returns null after clearFlags', async () => {
  await flagCache.saveFlags(DEFAULT_SETTINGS);
  await flagCache.clearFlags();
  expect(await flagCache.loadFlags()).toBeNull();
});

it('returns null for a value that this version does not know', async () => {
  await AsyncStorage.setItem('flags', '{"theme":"sepia","language":null,"onboarded":true}');
  expect(await flagCache.loadFlags()).toBeNull();
});
