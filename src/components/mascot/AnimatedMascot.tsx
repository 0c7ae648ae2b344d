import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  FadeIn,
  FadeOut,
  LayoutAnimationConfig,
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import type { Band } from '../../domain/balance/balanceIndex';
import type { Stage } from '../../domain/streak/stage';
import { useIsMotionReduced } from '../system/reducedMotion';
import { getDrawing } from './drawings/getDrawing';
import { MovingLayer } from './MovingLayer';
import { ShapeCanvas } from './ShapeCanvas';

const CROSS_FADE_MS = 300;
const NEW_STAGE_SCALE = 0.9;

interface AnimatedMascotProps {
  stage: Stage;
  band: Band;
  size: number;
}

export function AnimatedMascot({ stage, band, size }: AnimatedMascotProps): ReactElement {
  const isFocused = useIsFocused();
  const isMotionReduced = useIsMotionReduced();
  const isPlaying = isFocused && !isMotionReduced;
  const scale = useSharedValue(1);
  const previousStageRef = useRef(stage);

  useEffect(() => {
    if (previousStageRef.current === stage) return;
    previousStageRef.current = stage;
    scale.set(
      withSequence(
        withTiming(NEW_STAGE_SCALE, { duration: 0 }),
        withSpring(1, { duration: 600, dampingRatio: 0.5 }),
      ),
    );
  }, [scale, stage]);

  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  return (
    <LayoutAnimationConfig skipEntering skipExiting>
      <Animated.View style={[StyleSheet.absoluteFill, styles.bottomOrigin, scaleStyle]}>
        <Animated.View
          key={stage === 'egg' ? stage : `${stage}-${band}`}
          entering={FadeIn.duration(CROSS_FADE_MS)}
          exiting={FadeOut.duration(CROSS_FADE_MS)}
          needsOffscreenAlphaCompositing
          style={StyleSheet.absoluteFill}
        >
          {getDrawing(stage, band).map(({ shapes, motion }, layerIndex) =>
            motion ? (
              <MovingLayer
                key={layerIndex}
                shapes={shapes}
                motion={motion}
                size={size}
                isPlaying={isPlaying}
              />
            ) : (
              <View key={layerIndex} style={StyleSheet.absoluteFill}>
                <ShapeCanvas shapes={shapes} width={size} />
              </View>
            ),
          )}
        </Animated.View>
      </Animated.View>
    </LayoutAnimationConfig>
  );
}

const styles = StyleSheet.create({
  bottomOrigin: { transformOrigin: 'bottom' },
});
