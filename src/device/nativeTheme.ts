import { Appearance } from 'react-native';
import type { NativeTheme } from '../services/NativeTheme';

export const nativeTheme: NativeTheme = {
  applyPreference: (preference) =>
    Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference),
};
