import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  cancelAnimation,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { transformShapes, VIEW_BOX_SIZE, type Motion, type Shape } from './drawings/shape';
import { MOTION_LOOPS } from './motionLoops';
import { ShapeCanvas } from './ShapeCanvas';

interface MovingLayerProps {
  shapes: Shape[];
  motion: Motion;
  size: number;
  isPlaying: boolean;
}

/**
 * Moves a view that holds a static SVG. react-native-svg turns `transform` into a native `matrix`
 * during render, so Reanimated cannot drive a group's transform on Android.
 */
export function MovingLayer({ shapes, motion, size, isPlaying }: MovingLayerProps): ReactElement {
  const { name, pivot, axisDegrees } = motion;
  const { property, restValue, createAnimation } = MOTION_LOOPS[name];
  const value = useSharedValue(restValue);

  useEffect(() => {
    value.set(isPlaying ? createAnimation() : restValue);
    return () => cancelAnimation(value);
  }, [createAnimation, isPlaying, restValue, value]);

  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      { rotate: `${axisDegrees + (property === 'rotate' ? value.get() : 0)}deg` },
      { scaleY: property === 'scaleY' ? value.get() : 1 },
    ],
  }));

  // An Android view cannot skew, so the shapes are drawn upright and the view restores the angle.
  const uprightShapes = transformShapes(`rotate(${-axisDegrees} ${pivot.x} ${pivot.y})`, shapes);
  const unit = size / VIEW_BOX_SIZE;
  const transformOrigin = [pivot.x * unit, pivot.y * unit, 0];
  return (
    <Animated.View style={[StyleSheet.absoluteFill, { transformOrigin }, animatedStyle]}>
      <ShapeCanvas shapes={uprightShapes} width={size} />
    </Animated.View>
  );
}
