import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import type { Band } from '../../domain/balance/balanceIndex';
import type { Stage } from '../../domain/streak/stage';
import { AnimatedMascot } from './AnimatedMascot';
import { getDrawing } from './drawings/getDrawing';
import { ShapeCanvas } from './ShapeCanvas';

export interface MascotProps {
  stage: Stage;
  /** Sets the mood. The egg has only one. */
  band: Band;
  /** The side of the square, in dp. */
  size: number;
  /** Requires an enclosing navigator, since the loops stop while the screen is not focused. */
  isAnimated?: boolean;
}

/** The salamander. It is decorative: the text beside it names the stage and the band. */
export const Mascot = memo(function Mascot({
  stage,
  band,
  size,
  isAnimated = false,
}: MascotProps): ReactElement {
  return (
    <View aria-hidden style={{ width: size, height: size, pointerEvents: 'none' }}>
      {isAnimated ? (
        <AnimatedMascot stage={stage} band={band} size={size} />
      ) : (
        <ShapeCanvas
          shapes={getDrawing(stage, band).flatMap((layer) => layer.shapes)}
          width={size}
        />
      )}
    </View>
  );
});
