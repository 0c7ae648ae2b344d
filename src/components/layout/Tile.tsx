import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useAppTheme } from '../../theme/appTheme';
import { RADII, TILE_GAP, TILE_PADDING } from '../../theme/layout';

interface TileProps extends ViewProps {
  /** False for a tile of `ListRow`s, which bring their own padding. */
  isPadded?: boolean;
}

export function Tile({ isPadded = true, style, ...viewProps }: TileProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View
      {...viewProps}
      style={[styles.tile, isPadded && styles.padded, { backgroundColor: colors.surface }, style]}
    />
  );
}

const styles = StyleSheet.create({
  tile: { borderRadius: RADII.large, overflow: 'hidden' },
  padded: { padding: TILE_PADDING, gap: TILE_GAP },
});
