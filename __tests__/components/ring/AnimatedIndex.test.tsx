import { act, render, screen } from '@testing-library/react-native';
import { ThemeProvider } from 'react-native-paper';
import { AnimatedIndex } from '../../../src/components/ring/AnimatedIndex';
import { createAppTheme } from '../../../src/theme/appTheme';
import { INDEX_TRANSITION_MS } from '../../../src/theme/motion';

const theme = createAppTheme('light', 'en');
const wrapper = ({ children }) => <ThemeProvider theme={theme}>{children}</ThemeProvider>;
const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('AnimatedIndex', () => {
  it('shows the first index at once', () => {
    render(<AnimatedIndex balanceIndex={72} />, { wrapper });

    expect(screen.getByText('72')).toBeOnTheScreen();
  });

  it('counts through the values between two indexes', async () => {
    render(<AnimatedIndex balanceIndex={72} />, { wrapper });
    screen.rerender(<AnimatedIndex balanceIndex={22} />);
    await advanceTime(INDEX_TRANSITION_MS / 3);

    expect(screen.getByText(/^[3-6]\d$/)).toBeOnTheScreen();
  });

  it('stops at the new index', async () => {
    render(<AnimatedIndex balanceIndex={72} />, { wrapper });
    screen.rerender(<AnimatedIndex balanceIndex={22} />);
    await advanceTime(2 * INDEX_TRANSITION_MS);

    expect(screen.getByText('22')).toBeOnTheScreen();
  });
});
