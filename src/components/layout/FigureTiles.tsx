import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACING } from '../../theme/layout';
import { AppText } from '../text/AppText';
import { Tile } from './Tile';
import { useIsLargeText } from './useIsLargeText';

/** The narrowest tile at a font scale of 1. Tiles wrap when they do not fit. */
const MIN_TILE_WIDTH = 88;

interface Figure {
  value: string | number;
  label: string;
}

/** A row of summary figures, each above its label. */
export function FigureTiles({ figures }: { figures: Figure[] }): ReactElement {
  const { fontScale } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.row}>
      {figures.map(({ value, label }) => (
        <Tile
          key={label}
          accessible
          aria-label={`${value} ${label}`}
          style={[
            styles.tile,
            { flexBasis: MIN_TILE_WIDTH * fontScale },
            isLargeText && styles.wideTile,
          ]}
        >
          <AppText variant="numericLarge">{value}</AppText>
          <AppText variant="labelMedium" color="onSurfaceVariant" style={styles.label}>
            {label}
          </AppText>
        </Tile>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: { flexGrow: 1, gap: 0, paddingVertical: SPACING.md, paddingLeft: 14, paddingRight: 2 },
  label: { flexShrink: 1 },
  wideTile: {
    flexBasis: '100%',
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: SPACING.md,
  },
});
