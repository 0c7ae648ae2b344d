import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { VIEW_BOX_SIZE, type Shape } from './drawings/shape';

interface ShapeCanvasProps {
  shapes: Shape[];
  width: number;
  height?: number;
  viewBox?: string;
}

export function ShapeCanvas({
  shapes,
  width,
  height = width,
  viewBox = `0 0 ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}`,
}: ShapeCanvasProps): ReactElement {
  return (
    <Svg width={width} height={height} viewBox={viewBox}>
      {shapes.map(({ d, color, strokeWidth, transform }, shapeIndex) => (
        <Path
          key={shapeIndex}
          d={d}
          transform={transform}
          fill={strokeWidth ? 'none' : color}
          stroke={strokeWidth ? color : undefined}
          strokeWidth={strokeWidth}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      ))}
    </Svg>
  );
}
