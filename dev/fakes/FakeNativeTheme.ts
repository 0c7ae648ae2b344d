import type { ThemePreference } from '../../src/domain/settings/settings';
import type { NativeTheme } from '../../src/services/NativeTheme';

export class FakeNativeTheme implements NativeTheme {
  preference: ThemePreference = 'system';

  applyPreference(preference: ThemePreference): void {
    this.preference = preference;
  }
}
