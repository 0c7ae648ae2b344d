import type { Language } from '../../domain/settings/settings';
import { getTranslator } from '../../i18n/i18n';

/** `values` are the index of each recorded minute, oldest first. */
export function formatTimelineSentence(
  values: readonly number[],
  isPaused: boolean,
  language: Language,
): string {
  const t = getTranslator(language, 'indexDetail');
  const figures = { min: Math.min(...values), max: Math.max(...values), now: values.at(-1) };
  if (figures.min === figures.max) return t('summary.steady', figures);
  if (isPaused) return t('summary.paused', figures);
  if (figures.now === figures.min) return t('summary.atLow', figures);
  return t(figures.now === figures.max ? 'summary.atHigh' : 'summary.between', figures);
}
