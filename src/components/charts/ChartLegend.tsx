import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { useAppTheme } from '../../theme/appTheme';
import type { ColorToken } from '../../theme/colors';
import { SPACING } from '../../theme/layout';
import { AppText } from '../text/AppText';
import { Hatch, ReferenceLine } from './ChartAxes';

const SWATCH_SIZE = 14;

export interface LegendItem {
  label: string;
  swatch: 'hatch' | 'dashes' | { color: ColorToken; height: number };
}

function Swatch({ swatch }: Pick<LegendItem, 'swatch'>): ReactElement {
  const { colors } = useAppTheme();
  if (swatch === 'dashes') return <ReferenceLine y={SWATCH_SIZE / 2} width={SWATCH_SIZE} />;
  if (swatch === 'hatch') {
    return <Hatch boxes={[{ x: 0, width: SWATCH_SIZE, topY: 0, bottomY: SWATCH_SIZE }]} />;
  }
  const height = Math.min(SWATCH_SIZE, swatch.height);
  const y = (SWATCH_SIZE - height) / 2;
  return (
    <Rect x={1} y={y} width={SWATCH_SIZE - 2} height={height} rx={2} fill={colors[swatch.color]} />
  );
}

export const ChartLegend = memo(function ChartLegend({
  items,
}: {
  items: readonly LegendItem[];
}): ReactElement | null {
  if (items.length === 0) return null;
  return (
    <View accessible style={styles.legend}>
      {items.map(({ label, swatch }) => (
        <View key={label} style={styles.item}>
          <Svg width={SWATCH_SIZE} height={SWATCH_SIZE} style={styles.swatch}>
            <Swatch swatch={swatch} />
          </Svg>
          <AppText variant="labelMedium" color="onSurfaceVariant" style={styles.label}>
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md, rowGap: SPACING.xs },
  item: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 5 },
  swatch: { flexShrink: 0 },
  label: { flexShrink: 1 },
});
