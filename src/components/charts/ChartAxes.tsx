import type { ReactElement } from 'react';
import { G, Line, Path, Text } from 'react-native-svg';
import { useAppTheme } from '../../theme/appTheme';
import { buildHatchPath, type Box, type Scale } from '../../theme/chartGeometry';
import { VALUE_AXIS_WIDTH } from './plotLayout';

/** Android's name for the system font, which also covers Hangul. */
const SYSTEM_FONT_FAMILY = 'sans-serif';
const WORD_FONT_SIZE = 12;
/** The offset from a label's vertical centre to its baseline. */
const BASELINE_OFFSET = 4;
/** Lines at 45° that are 6 dp apart. */
const HATCH_SPACING = 6 * Math.SQRT2;

interface PlotTextProps {
  x: number;
  centerY: number;
  anchor: 'start' | 'middle' | 'end';
  isStrong?: boolean;
  children: string;
}

/** Sets figures in the monospaced face and words in the system's. */
export function PlotText({ x, centerY, anchor, isStrong, children }: PlotTextProps): ReactElement {
  const { colors, typeScale } = useAppTheme();
  const isNumeric = /^[\d:]+$/.test(children);
  return (
    <Text
      x={x}
      y={centerY + BASELINE_OFFSET}
      textAnchor={anchor}
      fontFamily={isNumeric ? typeScale.numericSmall.fontFamily : SYSTEM_FONT_FAMILY}
      fontSize={isNumeric ? typeScale.numericSmall.fontSize : WORD_FONT_SIZE}
      fill={isStrong ? colors.onSurface : colors.onSurfaceVariant}
    >
      {children}
    </Text>
  );
}

interface ValueAxisProps {
  ticks: readonly number[];
  scaleY: Scale;
  plotWidth: number;
}

/** A grid line for each tick, labelled at the right of the plot. */
export function ValueAxis({ ticks, scaleY, plotWidth }: ValueAxisProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <>
      {ticks.map((tick) => (
        <G key={tick}>
          <Line x2={plotWidth} y1={scaleY(tick)} y2={scaleY(tick)} stroke={colors.outlineVariant} />
          <PlotText x={plotWidth + VALUE_AXIS_WIDTH} centerY={scaleY(tick)} anchor="end">
            {String(tick)}
          </PlotText>
        </G>
      ))}
    </>
  );
}

/** The dashed line of a floor, limit or average. Its filled gaps keep it visible over a bar. */
export function DashedPath({ path }: { path: string }): ReactElement {
  const { colors } = useAppTheme();
  return (
    <G fill="none" strokeWidth={1.2}>
      <Path d={path} stroke={colors.surface} />
      <Path d={path} stroke={colors.onSurface} strokeDasharray="3 3" />
    </G>
  );
}

export function ReferenceLine({ y, width }: { y: number; width: number }): ReactElement {
  return <DashedPath path={`M0 ${y}H${width}`} />;
}

/** Marks `boxes` as having no data. */
export function Hatch({ boxes }: { boxes: readonly Box[] }): ReactElement | null {
  const { colors } = useAppTheme();
  const path = boxes.map((box) => buildHatchPath(box, HATCH_SPACING)).join('');
  return path ? <Path d={path} stroke={colors.outline} strokeWidth={0.8} fill="none" /> : null;
}
