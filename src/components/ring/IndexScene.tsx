import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { getBand } from '../../domain/balance/balanceIndex';
import type { Stage } from '../../domain/streak/stage';
import { getBaselineOffset, MascotPond } from '../mascot/MascotPond';
import { IndexRing, RING_SIZE } from './IndexRing';

const MASCOT_SIZE = 146;
/** The distance from the ring's centre down to the mascot's feet. */
const BASELINE_DISTANCE = 154;
const POND_OVERLAP = RING_SIZE / 2 - BASELINE_DISTANCE + getBaselineOffset(MASCOT_SIZE);
/** Centres `children` in the part of the disc above the mascot. */
const CONTENT_BOTTOM_MARGIN = 74;

interface IndexSceneProps {
  /** Null empties the ring and puts the mascot to sleep. */
  balanceIndex: number | null;
  stage: Stage;
  /** At 1 the scene is 320 dp wide and 340 dp high. */
  scale?: number;
  hasTicks?: boolean;
  children: ReactNode;
}

/** The ring with the mascot's pond in its opening. */
export function IndexScene({
  balanceIndex,
  stage,
  scale = 1,
  hasTicks,
  children,
}: IndexSceneProps): ReactElement {
  return (
    <View>
      <IndexRing balanceIndex={balanceIndex} scale={scale} hasTicks={hasTicks}>
        <View style={{ alignItems: 'center', marginBottom: CONTENT_BOTTOM_MARGIN * scale }}>
          {children}
        </View>
      </IndexRing>
      <View style={{ marginTop: -POND_OVERLAP * scale, pointerEvents: 'none' }}>
        <MascotPond
          stage={stage}
          band={balanceIndex === null ? 'low' : getBand(balanceIndex)}
          size={MASCOT_SIZE * scale}
          isAnimated
        />
      </View>
    </View>
  );
}
