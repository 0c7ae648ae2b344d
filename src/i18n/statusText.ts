import type { Band } from '../domain/balance/balanceIndex';
import type { Reason } from '../domain/balance/reason';
import type { Language } from '../domain/settings/settings';
import type { Reading } from '../domain/status';
import { formatChange, formatDuration, formatMinutes } from './formatters';
import { getTranslator } from './i18n';
import { stripEmphasis } from './markup';

export function formatBand(band: Band, language: Language): string {
  return getTranslator(language, 'status')(`band.${band}`);
}

/** Returns the reason line with its figure in `<em>` tags; see `splitEmphasis`. */
export function formatReasonMarkup(reason: Reason, language: Language): string {
  const t = getTranslator(language, 'status');
  switch (reason.kind) {
    case 'use':
      return t(reason.isContinuous ? 'reason.continuousUse' : 'reason.use', {
        app: reason.appLabel,
        duration: formatMinutes(reason.minutes, language),
        change: formatChange(reason.change),
      });
    case 'rest':
      return t(reason.isContinuous ? 'reason.continuousRest' : 'reason.rest', {
        duration: formatDuration(reason.minutes, language),
        change: formatChange(reason.change),
      });
    case 'fullyRested':
      return reason.longestRestMin === 0
        ? t('reason.fullyRested')
        : t('reason.fullyRestedWithRest', {
            duration: formatDuration(reason.longestRestMin, language),
          });
    case 'atMinimum':
      return t('reason.atMinimum', { app: reason.appLabel });
    case 'steady':
      return t('reason.steady');
  }
}

export function formatReason(reason: Reason, language: Language): string {
  return stripEmphasis(formatReasonMarkup(reason, language));
}

/** Says "back to" after a fall, and "up to" otherwise. */
export function formatRecovery(
  { recovery, hourChange }: Pick<Reading, 'recovery' | 'hourChange'>,
  language: Language,
): string {
  const t = getTranslator(language, 'status');
  if (!recovery) return t('recovery.notNeeded');
  return t(hourChange < 0 ? 'recovery.backTo' : 'recovery.upTo', {
    duration: formatDuration(recovery.minutes, language),
    target: recovery.targetIndex,
  });
}

export function formatBuilding(buildingHours: number, language: Language): string {
  const t = getTranslator(language, 'status');
  return buildingHours === 0 ? t('buildingFirstHour') : t('building', { hours: buildingHours });
}
