import { createStore, type StoreApi } from 'zustand';
import {
  DEFAULT_SETTINGS,
  getEffectiveLanguage,
  type Language,
  type Settings,
} from '../../domain/settings/settings';
import { i18n } from '../../i18n/i18n';
import type { Services } from '../../services/Services';

export interface SettingsState {
  /** The defaults, then the cached flags, then the stored settings, as each becomes available. */
  settings: Settings;
  language: Language;
  applySettings(settings: Partial<Settings>): void;
}

export function createSettingsStore({ deviceInfo }: Services): StoreApi<SettingsState> {
  function applyLanguage(settings: Settings): Language {
    const language = getEffectiveLanguage(settings, deviceInfo.getLanguageCode());
    if (i18n.language !== language) void i18n.changeLanguage(language);
    return language;
  }

  return createStore((set, get) => ({
    settings: DEFAULT_SETTINGS,
    language: applyLanguage(DEFAULT_SETTINGS),
    applySettings(changes) {
      const settings = { ...get().settings, ...changes };
      set({ settings, language: applyLanguage(settings) });
    },
  }));
}
