import { getBand } from '../domain/balance/balanceIndex';
import type { Goals } from '../domain/goals/goals';
import type { DisplayState, InactiveState } from '../domain/outputs/displayState';
import type { Sparkline } from '../domain/outputs/sparkline';
import type { Language } from '../domain/settings/settings';
import type { Reading } from '../domain/status';
import { getTranslator } from '../i18n/i18n';
import { formatBand, formatBuilding, formatReason, formatReasonMarkup } from '../i18n/statusText';
import type { WidgetLayout } from './widgetLayout';

export interface WidgetDetails {
  balanceIndex: number;
  sparkline: Sparkline;
  floor: number;
  managedMin: number;
  managedLimitMin: number;
}

/** Exactly what one layout shows, so that equal content needs no new drawing. */
export interface WidgetContent {
  language: Language;
  /** The index, or why there is none. */
  ringValue: number | InactiveState;
  title: string;
  /** May hold `<em>` tags. Null in the small layout. */
  sentence: string | null;
  /** Null unless the layout is large and there is an index. */
  details: WidgetDetails | null;
  accessibilityLabel: string;
}

function formatTitle(
  { balanceIndex, buildingHours }: Reading,
  layout: WidgetLayout,
  language: Language,
): string {
  if (buildingHours === null) return formatBand(getBand(balanceIndex), language);
  const t = getTranslator(language, 'outputs');
  return layout === 'small' || buildingHours === 0
    ? t('widget.building')
    : t('widget.buildingHours', { hours: buildingHours });
}

function formatAccessibilityLabel(
  reading: Reading,
  goals: Goals,
  layout: WidgetLayout,
  language: Language,
): string {
  const t = getTranslator(language, 'outputs');
  const { balanceIndex, buildingHours, reason, today } = reading;
  return [
    t('widget.indexLabel', { balanceIndex, band: formatBand(getBand(balanceIndex), language) }),
    buildingHours !== null && formatBuilding(buildingHours, language),
    layout !== 'small' && formatReason(reason, language),
    layout === 'large' && t('managedTime', { minutes: today.managedMin, limit: goals.managedMin }),
  ]
    .filter(Boolean)
    .join('\n');
}

function buildInactiveContent(
  kind: InactiveState,
  layout: WidgetLayout,
  language: Language,
): WidgetContent {
  const t = getTranslator(language, 'outputs');
  const title = t(`inactive.${kind}.title`);
  const text = t(`inactive.${kind}.text`);
  return {
    language,
    ringValue: kind,
    title,
    sentence: layout === 'small' ? null : text,
    details: null,
    accessibilityLabel: t('widget.inactiveLabel', { title, text }),
  };
}

export function buildWidgetContent(
  state: DisplayState,
  layout: WidgetLayout,
  sparkline: Sparkline,
  language: Language,
): WidgetContent {
  if (state.kind !== 'active') return buildInactiveContent(state.kind, layout, language);

  const { reading, goals } = state;
  const details = {
    balanceIndex: reading.balanceIndex,
    sparkline,
    floor: goals.floor,
    managedMin: reading.today.managedMin,
    managedLimitMin: goals.managedMin,
  };
  return {
    language,
    ringValue: reading.balanceIndex,
    title: formatTitle(reading, layout, language),
    sentence: layout === 'small' ? null : formatReasonMarkup(reading.reason, language),
    details: layout === 'large' ? details : null,
    accessibilityLabel: formatAccessibilityLabel(reading, goals, layout, language),
  };
}
