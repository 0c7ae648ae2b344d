import type { ReactElement } from 'react';
import { SvgWidget } from 'react-native-android-widget';

interface WidgetSvgProps {
  width: number;
  height: number;
  /** SVG elements in dp. They hold numbers and colours only, never text. */
  shapes: string[];
}

export function WidgetSvg({ width, height, shapes }: WidgetSvgProps): ReactElement {
  // AndroidSVG sizes its picture from `width` and `height`; without them it is 512 px square.
  const svg =
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" ` +
    `viewBox="0 0 ${width} ${height}">${shapes.join('')}</svg>`;
  return <SvgWidget svg={svg} style={{ width, height }} />;
}
