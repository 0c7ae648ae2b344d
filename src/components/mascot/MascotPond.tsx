import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppTheme } from '../../theme/appTheme';
import { drawPond, POND_HEIGHT, POND_WIDTH } from './drawings/pond';
import { BASELINE_Y, VIEW_BOX_SIZE } from './drawings/shape';
import { Mascot, type MascotProps } from './Mascot';
import { ShapeCanvas } from './ShapeCanvas';

const POND_VIEW_BOX = `${-POND_WIDTH / 2} ${-POND_HEIGHT / 2} ${POND_WIDTH} ${POND_HEIGHT}`;
const POND_WIDTH_PER_MASCOT_SIZE = 1.92;

interface MascotPondProps extends MascotProps {
  pondWidth?: number;
}

/** Returns the distance from the top of the scene to the mascot's feet and the pond's centre. */
export function getBaselineOffset(mascotSize: number): number {
  return (mascotSize * BASELINE_Y) / VIEW_BOX_SIZE;
}

/** The mascot standing in the middle of its pond. `size` is the mascot's. */
export function MascotPond({
  pondWidth: customPondWidth,
  ...mascotProps
}: MascotPondProps): ReactElement {
  const { colors } = useAppTheme();
  const pondWidth = customPondWidth ?? mascotProps.size * POND_WIDTH_PER_MASCOT_SIZE;
  const pondHeight = (pondWidth * POND_HEIGHT) / POND_WIDTH;
  const height = getBaselineOffset(mascotProps.size) + pondHeight / 2;
  return (
    <View aria-hidden style={[styles.scene, { width: pondWidth, height }]}>
      <View style={styles.pond}>
        <ShapeCanvas
          shapes={drawPond(mascotProps.stage, colors.primaryContainer, colors.surface)}
          width={pondWidth}
          height={pondHeight}
          viewBox={POND_VIEW_BOX}
        />
      </View>
      <Mascot {...mascotProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { alignItems: 'center', alignSelf: 'center', pointerEvents: 'none' },
  pond: { position: 'absolute', bottom: 0 },
});
