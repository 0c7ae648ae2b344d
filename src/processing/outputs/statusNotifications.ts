import { getBand } from '../../domain/balance/balanceIndex';
import type { DisplayState } from '../../domain/outputs/displayState';
import type { Language } from '../../domain/settings/settings';
import { getTranslator } from '../../i18n/i18n';
import { formatBand, formatBuilding, formatReason, formatRecovery } from '../../i18n/statusText';
import type { StatusNotification } from '../../services/StatusService';
import { getBandColors, PALETTES } from '../../theme/colors';

/** Android adapts an accent colour to its dark theme. */
const PALETTE = PALETTES.light;

/** Returns a low-importance notification that holds no usage data. */
function buildMessage(title: string, text: string, language: Language): StatusNotification {
  const t = getTranslator(language, 'outputs');
  return {
    channel: 'background',
    channelNames: { index: t('channels.index'), background: t('channels.background') },
    iconText: null,
    color: PALETTE.primary,
    title,
    text,
    expandedText: text,
    lockScreenText: text,
    startupTitle: t('notification.startupTitle'),
  };
}

/** Says why the service runs while the status-bar index is off. */
export function buildEdgeLightNotification(language: Language): StatusNotification {
  const t = getTranslator(language, 'outputs');
  return buildMessage(t('notification.edgeLightTitle'), t('notification.edgeLightText'), language);
}

export function buildIndexNotification(
  state: DisplayState,
  language: Language,
): StatusNotification {
  const t = getTranslator(language, 'outputs');
  if (state.kind !== 'active') {
    return buildMessage(
      t(`inactive.${state.kind}.title`),
      t(`inactive.${state.kind}.text`),
      language,
    );
  }

  const { reading, goals } = state;
  const { balanceIndex, buildingHours, today } = reading;
  const band = getBand(balanceIndex);
  const title = t('notification.title', { band: formatBand(band, language), balanceIndex });
  const reason = formatReason(reading.reason, language);
  const recovery = formatRecovery(reading, language);
  const expandedLines = [
    reason,
    recovery,
    t('managedTime', { minutes: today.managedMin, limit: goals.managedMin }),
    t('notification.unlocks', { unlocks: today.unlocks, limit: goals.unlocks }),
    ...(buildingHours === null ? [] : [formatBuilding(buildingHours, language)]),
  ];
  return {
    ...buildMessage(title, reason, language),
    channel: 'index',
    iconText: String(balanceIndex),
    color: getBandColors(PALETTE, band).text,
    expandedText: expandedLines.join('\n'),
    lockScreenText: recovery,
  };
}
