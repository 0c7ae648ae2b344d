import { act, renderHook } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import {
  ReducedMotionProvider,
  useIsMotionReduced,
} from '../../../src/components/system/reducedMotion';

// Reanimated warns in development when its start-up value is overridden.
beforeEach(() => jest.spyOn(console, 'warn').mockImplementation());

async function renderPreference() {
  const { result } = renderHook(useIsMotionReduced, { wrapper: ReducedMotionProvider });
  await act(async () => {});
  return result;
}

it('reads a setting that changed after the runtime started', async () => {
  jest.mocked(AccessibilityInfo.isReduceMotionEnabled).mockResolvedValueOnce(true);

  expect((await renderPreference()).current).toBe(true);
});

it('follows a change while the app is open', async () => {
  const result = await renderPreference();
  const [, listener] = jest.mocked(AccessibilityInfo.addEventListener).mock.lastCall;

  act(() => listener(true));

  expect(result.current).toBe(true);
});
