import { getBand } from '../../domain/balance/balanceIndex';
import { MINUTE_MS, roundToMinutes } from '../../domain/calendar/duration';
import type { Language } from '../../domain/settings/settings';
import type { MinuteDetail } from '../../domain/statistics/indexTimeline';
import { formatDuration } from '../../i18n/formatters';
import { getTranslator } from '../../i18n/i18n';
import { formatBand } from '../../i18n/statusText';

export interface MinuteText {
  /** Null in a gap. */
  value: number | null;
  title: string;
  explanation: string;
}

export function formatMinuteDetail(
  detail: MinuteDetail,
  minuteMs: number,
  labelsByPackageId: ReadonlyMap<string, string>,
  language: Language,
): MinuteText {
  const t = getTranslator(language, 'indexDetail');
  if (detail.kind === 'gap') {
    const title = getTranslator(language, 'charts')('noData');
    return { value: null, title, explanation: t(`gap.${detail.cause ?? 'unknown'}`) };
  }

  const { value, span } = detail;
  const title = formatBand(getBand(value), language);
  if (!span) return { value, title, explanation: t('minute.idle') };

  const elapsedMs = Math.min(span.endMs, minuteMs + MINUTE_MS) - span.startMs;
  const duration = formatDuration(Math.max(1, roundToMinutes(elapsedMs)), language);
  const explanation =
    span.packageId === null
      ? t('minute.rest', { duration })
      : t('minute.use', { app: labelsByPackageId.get(span.packageId) ?? span.packageId, duration });
  return { value, title, explanation };
}
