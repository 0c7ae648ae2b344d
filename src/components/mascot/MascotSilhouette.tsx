import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Stage } from '../../domain/streak/stage';
import { useAppTheme } from '../../theme/appTheme';
import { getDrawing } from './drawings/getDrawing';
import { ShapeCanvas } from './ShapeCanvas';

interface MascotSilhouetteProps {
  stage: Stage;
  size: number;
}

/** A stage that the user has not reached. */
export function MascotSilhouette({ stage, size }: MascotSilhouetteProps): ReactElement {
  const { colors } = useAppTheme();
  const shapes = getDrawing(stage, 'high')
    .flatMap((layer) => layer.shapes)
    .map((shape) => ({ ...shape, color: colors.track }));
  return (
    <View aria-hidden>
      <ShapeCanvas shapes={shapes} width={size} />
    </View>
  );
}
