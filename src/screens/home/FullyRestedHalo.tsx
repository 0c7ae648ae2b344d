import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn, ZoomIn } from 'react-native-reanimated';
import { Icon } from '../../components/icons/Icon';
import { RING_SIZE } from '../../components/ring/IndexRing';
import { useAppTheme } from '../../theme/appTheme';
import { RADII } from '../../theme/layout';

/** Positions from the ring's centre and sizes, in dp at a scale of 1. */
const STARS = [
  { x: -156, y: 104, size: 14 },
  { x: -152, y: -96, size: 14 },
  { x: -132, y: -132, size: 26 },
  { x: -98, y: -153, size: 10 },
  { x: 112, y: -144, size: 14 },
  { x: 146, y: -118, size: 28 },
  { x: 163, y: -74, size: 11 },
  { x: 154, y: 108, size: 18 },
];
const HALO_OUTSET = 5;
/** The stars appear one by one once the arc has nearly closed. */
const FIRST_STAR_DELAY_MS = 400;
const STAR_INTERVAL_MS = 70;

/** Drawn behind the ring at an index of 99. */
export function FullyRestedHalo({ scale }: { scale: number }): ReactElement {
  const { colors } = useAppTheme();
  const ringSize = RING_SIZE * scale;
  return (
    <View aria-hidden style={[styles.frame, { width: ringSize, height: ringSize }]}>
      <Animated.View
        entering={FadeIn}
        style={[styles.halo, { backgroundColor: colors.bandHighContainer }]}
      />
      {STARS.map(({ x, y, size }, starIndex) => (
        <Animated.View
          key={starIndex}
          entering={ZoomIn.delay(FIRST_STAR_DELAY_MS + starIndex * STAR_INTERVAL_MS)}
          style={[
            styles.frame,
            {
              left: (RING_SIZE / 2 + x - size / 2) * scale,
              top: (RING_SIZE / 2 + y - size / 2) * scale,
            },
          ]}
        >
          <Icon name="star-four-points" size={size * scale} color="bandMidFill" />
        </Animated.View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute' },
  halo: { flex: 1, margin: -HALO_OUTSET, borderRadius: RADII.full },
});
