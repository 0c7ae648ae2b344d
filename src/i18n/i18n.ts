// Hermes has no Intl.PluralRules, from which i18next selects plural forms.
import 'intl-pluralrules';
import { createInstance, type TFunction, type TOptions } from 'i18next';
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

const MAX_CACHED_TEXTS = 500;
const textsByRequest = new Map<string, unknown>();

/** The resources never change, and a run repeats most of the previous run's lookups. */
function translateCached(key: string, options: TOptions): unknown {
  const request = key + JSON.stringify(options);
  if (!textsByRequest.has(request)) {
    if (textsByRequest.size >= MAX_CACHED_TEXTS) textsByRequest.clear();
    textsByRequest.set(request, i18n.t(key as never, options as never));
  }
  return textsByRequest.get(request);
}

/** Returns a `t` that ignores the UI's current language, for code that runs with no UI mounted. */
export function getTranslator<Namespace extends keyof typeof en>(
  language: Language,
  namespace: Namespace,
): TFunction<Namespace> {
  const t = (key: string, options?: TOptions): unknown =>
    translateCached(key, { lng: language, ns: namespace, ...options });
  return t as TFunction<Namespace>;
}
