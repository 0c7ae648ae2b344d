import { roundToMinutes } from '../../domain/calendar/duration';
import type { Language } from '../../domain/settings/settings';
import { formatMinutes } from '../../i18n/formatters';
import { getTranslator } from '../../i18n/i18n';

export function formatTodayUse(todayMs: number, language: Language): string {
  const t = getTranslator(language, 'appGrades');
  if (todayMs === 0) return t('notUsedToday');
  const minutes = roundToMinutes(todayMs);
  return minutes === 0
    ? t('usedBrieflyToday')
    : t('usedToday', { duration: formatMinutes(minutes, language) });
}
