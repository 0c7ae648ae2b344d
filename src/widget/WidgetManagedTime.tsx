import type { ReactElement } from 'react';
import { FlexWidget } from 'react-native-android-widget';
import type { Language } from '../domain/settings/settings';
import { getTranslator } from '../i18n/i18n';
import type { HexColor, Palette } from '../theme/colors';
import { FONT_FAMILIES } from '../theme/typography';
import { TextLine } from './TextLine';
import type { WidgetDetails } from './widgetContent';
import { WidgetSvg } from './WidgetSvg';

const ROW_HEIGHT = 20;
const BAR_AREA_HEIGHT = 16;
const BAR_HEIGHT = 6;
const BAR_TOP = 7;
const TICK_HEIGHT = 12;
const MIN_WIDTH_FOR_NOTE = 270;
export const MANAGED_TIME_HEIGHT = ROW_HEIGHT + BAR_AREA_HEIGHT;

interface WidgetManagedTimeProps {
  details: WidgetDetails;
  language: Language;
  width: number;
  palette: Palette;
}

function drawBar(width: number, color: HexColor): string {
  return `<rect y="${BAR_TOP}" width="${width.toFixed(1)}" height="${BAR_HEIGHT}" rx="${BAR_HEIGHT / 2}" fill="${color}"/>`;
}

function drawTick(x: number, width: number, color: HexColor): string {
  const top = BAR_TOP + (BAR_HEIGHT - TICK_HEIGHT) / 2;
  return `<path d="M${x.toFixed(1)} ${top}v${TICK_HEIGHT}" stroke="${color}" stroke-width="${width}"/>`;
}

/** Past the limit the bar is full, and a tick marks the limit. */
function drawProgress({
  details: { managedMin, managedLimitMin },
  width,
  palette,
}: WidgetManagedTimeProps): string[] {
  if (managedMin > managedLimitMin) {
    const limitX = Math.max(1, (width * managedLimitMin) / managedMin);
    return [
      drawBar(width, palette.bandLowFill),
      drawTick(limitX, 6, palette.surface),
      drawTick(limitX, 2, palette.onSurface),
    ];
  }
  const track = drawBar(width, palette.track);
  if (managedMin === 0) return [track];
  return [
    track,
    drawBar(Math.max(BAR_HEIGHT, (width * managedMin) / managedLimitMin), palette.primary),
  ];
}

export function WidgetManagedTime(props: WidgetManagedTimeProps): ReactElement {
  const { details, language, width, palette } = props;
  const t = getTranslator(language, 'outputs');
  const remainingMin = details.managedLimitMin - details.managedMin;
  const isOver = remainingMin < 0;
  const note = t(isOver ? 'widget.minutesOver' : 'widget.minutesLeft', {
    count: Math.abs(remainingMin),
  });
  const line = { height: ROW_HEIGHT, fontSize: 14, color: palette.onSurface };

  return (
    <FlexWidget>
      <FlexWidget style={{ width, flexDirection: 'row' }}>
        <TextLine {...line} text={t('widget.managedTime')} fontSize={15} />
        <TextLine
          {...line}
          text={width < MIN_WIDTH_FOR_NOTE ? '' : `  ${note}`}
          fontSize={13}
          color={isOver ? palette.bandLow : palette.onSurfaceVariant}
          isFlexible
        />
        <TextLine
          {...line}
          text={String(details.managedMin)}
          fontFamily={FONT_FAMILIES.monoMedium}
        />
        <TextLine
          {...line}
          text={`/${details.managedLimitMin}`}
          fontFamily={FONT_FAMILIES.mono}
          color={palette.onSurfaceVariant}
        />
      </FlexWidget>
      <WidgetSvg width={width} height={BAR_AREA_HEIGHT} shapes={drawProgress(props)} />
    </FlexWidget>
  );
}
