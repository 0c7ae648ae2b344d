import type { ReactElement } from 'react';
import { getBand } from '../domain/balance/balanceIndex';
import { getBandColors, type Palette } from '../theme/colors';
import { TextLine } from './TextLine';
import type { WidgetContent } from './widgetContent';

export const TITLE_HEIGHT = 18;

interface WidgetTitleProps {
  content: WidgetContent;
  fontSize: number;
  palette: Palette;
}

export function WidgetTitle({
  content: { ringValue, title },
  fontSize,
  palette,
}: WidgetTitleProps): ReactElement {
  const color =
    typeof ringValue === 'number'
      ? getBandColors(palette, getBand(ringValue)).text
      : palette.onSurfaceVariant;
  return (
    <TextLine
      text={title}
      color={color}
      fontSize={fontSize}
      fontWeight="500"
      height={TITLE_HEIGHT}
    />
  );
}
