import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedProps,
  useDerivedValue,
  withTiming,
  type DerivedValue,
} from 'react-native-reanimated';
import Svg, { Circle, G, Line, Path, Text } from 'react-native-svg';
import {
  getBand,
  HIGH_BAND_START,
  MAX_BALANCE_INDEX,
  MID_BAND_START,
  type Band,
} from '../../domain/balance/balanceIndex';
import { useAppTheme } from '../../theme/appTheme';
import { getBandColors } from '../../theme/colors';
import { buildRingArcPath, getRingPoint } from '../../theme/ringGeometry';
import { useIndexTransition } from './useIndexTransition';

/** The side of the ring's square at scale 1, in dp, tick labels included. */
export const RING_SIZE = 320;
const VIEW_BOX = `${-RING_SIZE / 2} ${-RING_SIZE / 2} ${RING_SIZE} ${RING_SIZE}`;
const RADIUS = 145;
const STROKE_WIDTH = 16;
const DISC_RADIUS = 130;
const KNOB_RADIUS = 4.2;
const TICK_RADII = { start: 157, end: 161, label: 170 };
const COLOR_FADE_MS = 200;
const BANDS: Band[] = ['low', 'mid', 'high'];

const AnimatedPath = Animated.createAnimatedComponent(Path);
const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface BandArcProps {
  band: Band;
  isVisible: boolean;
  transition: DerivedValue<number>;
}

function BandArc({ band, isVisible, transition }: BandArcProps): ReactElement {
  const { colors } = useAppTheme();
  const opacity = useDerivedValue(() => withTiming(isVisible ? 1 : 0, { duration: COLOR_FADE_MS }));
  const animatedProps = useAnimatedProps(() => ({
    d: buildRingArcPath(transition.get(), RADIUS),
    strokeOpacity: opacity.get(),
  }));
  return (
    <AnimatedPath
      animatedProps={animatedProps}
      fill="none"
      stroke={getBandColors(colors, band).fill}
      strokeWidth={STROKE_WIDTH}
      strokeLinecap="round"
    />
  );
}

/** Stacks one arc for each band, and changes colour by cross-fading them. */
function IndexArc({ balanceIndex }: { balanceIndex: number }): ReactElement {
  const { colors } = useAppTheme();
  const transition = useIndexTransition(balanceIndex);
  const knobProps = useAnimatedProps(() => {
    const { x, y } = getRingPoint(transition.get(), RADIUS);
    return { cx: x, cy: y };
  });
  return (
    <>
      {BANDS.map((band) => (
        <BandArc
          key={band}
          band={band}
          isVisible={band === getBand(balanceIndex)}
          transition={transition}
        />
      ))}
      <AnimatedCircle animatedProps={knobProps} r={KNOB_RADIUS} fill={colors.surface} />
    </>
  );
}

function BandTick({ balanceIndex }: { balanceIndex: number }): ReactElement {
  const { colors, typeScale } = useAppTheme();
  const { fontFamily, fontSize } = typeScale.numericSmall;
  const start = getRingPoint(balanceIndex, TICK_RADII.start);
  const end = getRingPoint(balanceIndex, TICK_RADII.end);
  const label = getRingPoint(balanceIndex, TICK_RADII.label);
  return (
    <G>
      <Line
        x1={start.x}
        y1={start.y}
        x2={end.x}
        y2={end.y}
        stroke={colors.outline}
        strokeWidth={1.5}
        strokeLinecap="round"
      />
      <Text
        x={label.x}
        y={label.y + fontSize / 3}
        textAnchor="middle"
        fontFamily={fontFamily}
        fontSize={fontSize}
        fill={colors.onSurfaceVariant}
      >
        {balanceIndex}
      </Text>
    </G>
  );
}

interface IndexRingProps {
  /** Null draws the empty track, for a paused or unknown index. */
  balanceIndex: number | null;
  /** Multiplies `RING_SIZE`. */
  scale?: number;
  /** Marks where the mid and high bands start. */
  hasTicks?: boolean;
  /** Laid over the ring, centred. */
  children?: ReactNode;
}

/** The ring is decorative; `children` carry the value for screen readers. */
export function IndexRing({
  balanceIndex,
  scale = 1,
  hasTicks = true,
  children,
}: IndexRingProps): ReactElement {
  const { colors } = useAppTheme();
  const size = RING_SIZE * scale;
  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width={size} height={size} viewBox={VIEW_BOX}>
          <Circle r={DISC_RADIUS} fill={colors.surface} />
          <Path
            d={buildRingArcPath(MAX_BALANCE_INDEX, RADIUS)}
            fill="none"
            stroke={colors.track}
            strokeWidth={STROKE_WIDTH}
            strokeLinecap="round"
          />
          {balanceIndex !== null && <IndexArc balanceIndex={balanceIndex} />}
          {hasTicks &&
            [MID_BAND_START, HIGH_BAND_START].map((bandStart) => (
              <BandTick key={bandStart} balanceIndex={bandStart} />
            ))}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
});
