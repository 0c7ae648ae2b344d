import type { Band } from '../domain/balance/balanceIndex';
import { RATES } from '../domain/balance/rates';
import type { Reason } from '../domain/balance/reason';
import { MINUTES_PER_HOUR, roundToMinutes } from '../domain/calendar/duration';
import type { Language } from '../domain/settings/settings';
import type { Reading } from '../domain/status';
import { formatChange, formatDuration, formatMinutes } from './formatters';
import { getTranslator } from './i18n';
import { stripEmphasis } from './markup';

/** A shorter rest is not worth naming as the day's longest. */
const MIN_NAMED_REST_MINUTES = roundToMinutes(RATES.rest.thresholdMs);

/** The change covers the last hour, which the sentence has to say unless one span fits in it. */
function selectSpanKey({
  isContinuous,
  minutes,
}: Extract<Reason, { kind: 'use' | 'rest' }>): 'several' | 'single' | 'long' {
  if (!isContinuous) return 'several';
  return minutes > MINUTES_PER_HOUR ? 'long' : 'single';
}

export function formatBand(band: Band, language: Language): string {
  return getTranslator(language, 'status')(`band.${band}`);
}

/** Returns the reason line with its figure in `<em>` tags; see `splitEmphasis`. */
export function formatReasonMarkup(reason: Reason, language: Language): string {
  const t = getTranslator(language, 'status');
  switch (reason.kind) {
    case 'use':
      return t(`reason.use.${selectSpanKey(reason)}`, {
        app: reason.appLabel,
        duration: formatMinutes(reason.minutes, language),
        change: formatChange(reason.change),
      });
    case 'rest':
      return t(`reason.rest.${selectSpanKey(reason)}`, {
        duration: formatDuration(reason.minutes, language),
        change: formatChange(reason.change),
      });
    case 'fullyRested':
      return reason.longestRestMin < MIN_NAMED_REST_MINUTES
        ? t('reason.fullyRested')
        : t('reason.fullyRestedWithRest', {
            duration: formatDuration(reason.longestRestMin, language),
          });
    case 'atMinimum':
      return t('reason.atMinimum', { app: reason.appLabel });
    case 'windowShift':
      return t(reason.change > 0 ? 'reason.expiredUse' : 'reason.expiredRest', {
        change: formatChange(reason.change),
      });
    case 'noData':
    case 'steady':
      return t(`reason.${reason.kind}`);
  }
}

export function formatReason(reason: Reason, language: Language): string {
  return stripEmphasis(formatReasonMarkup(reason, language));
}

/** Says "back to" when the index is not rising and was at the target at midnight or an hour ago. */
export function formatRecovery(
  { recovery, balanceIndex, hourChange, today }: Reading,
  language: Language,
): string {
  const t = getTranslator(language, 'status');
  if (!recovery) return t('recovery.notNeeded');
  const earlierIndex = Math.max(balanceIndex - hourChange, today.startIndex ?? 0);
  const isReturn = hourChange <= 0 && earlierIndex >= recovery.targetIndex;
  return t(isReturn ? 'recovery.backTo' : 'recovery.upTo', {
    duration: formatDuration(recovery.minutes, language),
    target: recovery.targetIndex,
  });
}

export function formatBuilding(buildingHours: number, language: Language): string {
  const t = getTranslator(language, 'status');
  return buildingHours === 0 ? t('buildingFirstHour') : t('building', { hours: buildingHours });
}
