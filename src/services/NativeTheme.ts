import type { ThemePreference } from '../domain/settings/settings';

/** The theme of what Android draws for the app: the navigation bar and the text-selection menu. */
export interface NativeTheme {
  applyPreference(preference: ThemePreference): void;
}
