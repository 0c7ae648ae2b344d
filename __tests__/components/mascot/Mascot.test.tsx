import { useIsFocused } from '@react-navigation/native';
import { act, render, screen } from '@testing-library/react-native';
import { getAnimatedStyle } from 'react-native-reanimated';
import { getDrawing } from '../../../src/components/mascot/drawings/getDrawing';
import { Mascot } from '../../../src/components/mascot/Mascot';
import { useIsMotionReduced } from '../../../src/components/system/reducedMotion';
import { STAGES } from '../../../src/domain/streak/stage';

jest.mock('@react-navigation/native', () => ({ useIsFocused: jest.fn() }));
jest.mock('../../../src/components/system/reducedMotion');

const BANDS = ['low', 'mid', 'high'] as const;
const HALF_TAIL_PERIOD_MS = 1600;

async function measureTailDegrees({ isFocused = true, isMotionReduced = false }) {
  jest.mocked(useIsFocused).mockReturnValue(isFocused);
  jest.mocked(useIsMotionReduced).mockReturnValue(isMotionReduced);
  render(<Mascot stage="adult" band="high" size={200} isAnimated />);
  await act(() => jest.advanceTimersByTimeAsync(HALF_TAIL_PERIOD_MS));
  const tailLayer = screen.UNSAFE_root.find((node) => node.props.motion?.name === 'tail');
  const { transform } = getAnimatedStyle(tailLayer.findByType('View'));
  return parseFloat(transform[0].rotate);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it.each(STAGES.slice(1))('draws three different moods for the %s', (stage) => {
  const drawings = BANDS.map((band) => JSON.stringify(getDrawing(stage, band)));

  expect(new Set(drawings).size).toBe(3);
});

it.each(STAGES)('gives every transform of the %s a finite matrix on Android', (stage) => {
  render(
    <>
      {BANDS.map((band) => (
        <Mascot key={band} stage={stage} band={band} size={200} />
      ))}
    </>,
  );
  const transformCount = BANDS.flatMap((band) => getDrawing(stage, band))
    .flatMap((layer) => layer.shapes)
    .filter((shape) => shape.transform).length;

  const matrices = screen.UNSAFE_getAllByType('RNSVGPath').map((path) => path.props.matrix);

  expect(matrices.filter((matrix) => matrix?.every(Number.isFinite))).toHaveLength(transformCount);
});

it('sways the tail on a focused screen', async () => {
  expect(await measureTailDegrees({})).toBeCloseTo(-4, 1);
});

it('keeps still on a screen that is not focused', async () => {
  expect(await measureTailDegrees({ isFocused: false })).toBe(0);
});

it('keeps still with reduced motion', async () => {
  expect(await measureTailDegrees({ isMotionReduced: true })).toBe(0);
});
