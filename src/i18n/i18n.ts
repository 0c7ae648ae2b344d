// Hermes has no Intl.PluralRules, from which i18next selects plural forms.
import 'intl-pluralrules';
import { createInstance, type TFunction } from 'i18next';
import type { Language } from '../domain/settings/settings';
import * as en from './locales/en';
import * as ko from './locales/ko';
import { escapeMarkup } from './markup';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

export const i18n = createInstance();

void i18n.init({
  resources: { en: { ...en }, ko: { ...ko } },
  lng: 'en',
  fallbackLng: 'en',
  defaultNS: 'common',
  initAsync: false,
  interpolation: { escape: escapeMarkup },
});

/** Returns a `t` that ignores the UI's current language, for code that runs with no UI mounted. */
export function getTranslator<Namespace extends keyof typeof en>(
  language: Language,
  namespace: Namespace,
): TFunction<Namespace> {
  return i18n.getFixedT(language, namespace);
}
