import type { ReactElement } from 'react';
import { FlexWidget, OverlapWidget } from 'react-native-android-widget';
import { getBand, MAX_BALANCE_INDEX } from '../domain/balance/balanceIndex';
import { getBandColors, type HexColor, type Palette } from '../theme/colors';
import { buildRingArcPath, getRingPoint } from '../theme/ringGeometry';
import { FONT_FAMILIES } from '../theme/typography';
import { TextLine } from './TextLine';
import type { WidgetContent } from './widgetContent';
import { WidgetSvg } from './WidgetSvg';

/** The ring is open at the bottom, so it is less tall than wide. */
export const RING_HEIGHT_RATIO = 0.86;
const FONT_SIZE_RATIO = 0.47;
const TEXT_HEIGHT_RATIO = 0.6;
const TEXT_TOP_RATIO = 0.2;

// Shapes are in hundredths of the ring's width, around its centre.
const RADIUS = 45;
const STROKE_WIDTH = 9.5;
const KNOB_RADIUS = 2.4;
const SYMBOL_PATHS = {
  notSetUp: 'M-12 0H12M0 -12V12',
  starting: 'M-12 0H12',
  paused: 'M-8 -12V12M8 -12V12',
  error: 'M0 -16V2M0 14V14.1',
};

interface WidgetRingProps {
  value: WidgetContent['ringValue'];
  width: number;
  palette: Palette;
}

function drawStroke(path: string, color: HexColor, width = STROKE_WIDTH): string {
  return `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round"/>`;
}

function drawValue(value: WidgetRingProps['value'], palette: Palette): string {
  if (typeof value !== 'number') return drawStroke(SYMBOL_PATHS[value], palette.outline, 7);
  const { x, y } = getRingPoint(value, RADIUS);
  return (
    drawStroke(buildRingArcPath(value, RADIUS), getBandColors(palette, getBand(value)).fill) +
    `<circle cx="${x}" cy="${y}" r="${KNOB_RADIUS}" fill="${palette.surface}"/>`
  );
}

export function WidgetRing({ value, width, palette }: WidgetRingProps): ReactElement {
  const height = Math.round(width * RING_HEIGHT_RATIO);
  const shapes = [
    `<g transform="scale(${width / 100}) translate(50 50)">`,
    drawStroke(buildRingArcPath(MAX_BALANCE_INDEX, RADIUS), palette.track),
    drawValue(value, palette),
    '</g>',
  ];
  return (
    <OverlapWidget style={{ width, height }}>
      <WidgetSvg width={width} height={height} shapes={shapes} />
      {typeof value === 'number' && (
        <FlexWidget style={{ width, paddingTop: width * TEXT_TOP_RATIO, alignItems: 'center' }}>
          <TextLine
            text={String(value)}
            color={palette.onSurface}
            fontFamily={FONT_FAMILIES.serifMedium}
            fontSize={width * FONT_SIZE_RATIO}
            height={width * TEXT_HEIGHT_RATIO}
          />
        </FlexWidget>
      )}
    </OverlapWidget>
  );
}
