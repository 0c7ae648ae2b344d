import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useAppTheme } from '../../theme/appTheme';
import { buildBarPath, createLinearScale } from '../../theme/chartGeometry';
import type { ColorToken } from '../../theme/colors';

const COLUMN_WIDTH = 2.6;
const BAR_WIDTH = 1.7;
const HEIGHT = 26;
/** Tells a value of 0 from a missing one, which has no bar. */
const MIN_BAR_HEIGHT = 1;

interface BarSparklineProps {
  values: readonly (number | null)[];
  color: ColorToken;
}

/** Small bars without axes. The text beside them carries the figure. */
export function BarSparkline({ values, color }: BarSparklineProps): ReactElement {
  const { colors } = useAppTheme();
  const maxValue = Math.max(1, ...values.map((value) => value ?? 0));
  const scaleY = createLinearScale([0, maxValue], [HEIGHT - MIN_BAR_HEIGHT, 0]);
  const paths = values.map((value, barIndex) => {
    if (value === null) return '';
    const x = barIndex * COLUMN_WIDTH;
    return buildBarPath({ x, width: BAR_WIDTH, topY: scaleY(value), bottomY: HEIGHT }, 1);
  });
  return (
    <Svg width={values.length * COLUMN_WIDTH} height={HEIGHT}>
      <Path d={paths.join('')} fill={colors[color]} />
    </Svg>
  );
}
