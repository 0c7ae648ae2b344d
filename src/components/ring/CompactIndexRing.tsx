import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { getBand, MAX_BALANCE_INDEX } from '../../domain/balance/balanceIndex';
import { useAppTheme } from '../../theme/appTheme';
import { getBandColors } from '../../theme/colors';
import { buildRingArcPath } from '../../theme/ringGeometry';

const SIZE = 54;
const STROKE_WIDTH = 5;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
/** The largest font scale at which two digits fit inside the ring. */
const MAX_FONT_SCALE = 1.5;

/** A still ring around its number, for a list row. */
export function CompactIndexRing({ balanceIndex }: { balanceIndex: number }): ReactElement {
  const { colors, typeScale } = useAppTheme();
  return (
    <View style={styles.ring}>
      <Svg
        width={SIZE}
        height={SIZE}
        viewBox={`${-SIZE / 2} ${-SIZE / 2} ${SIZE} ${SIZE}`}
        style={styles.arcs}
      >
        <G fill="none" strokeWidth={STROKE_WIDTH} strokeLinecap="round">
          <Path d={buildRingArcPath(MAX_BALANCE_INDEX, RADIUS)} stroke={colors.track} />
          <Path
            d={buildRingArcPath(balanceIndex, RADIUS)}
            stroke={getBandColors(colors, getBand(balanceIndex)).fill}
          />
        </G>
      </Svg>
      <Text
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[typeScale.numericMedium, { color: colors.onSurface }]}
      >
        {balanceIndex}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  arcs: { position: 'absolute' },
});
