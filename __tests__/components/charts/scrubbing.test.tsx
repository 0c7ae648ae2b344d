import { act, fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import Svg from 'react-native-svg';
import { VALUE_AXIS_WIDTH } from '../../../src/components/charts/plotLayout';
import { createTestPhone, MANAGED_APP } from '../../support/createTestPhone';
import { pressButton, renderApp } from '../../support/renderApp';

/** One dp for each minute of the 24-hour chart. */
const PLOT_WIDTH = 1440;

/** Rests from Monday 09:00, and uses the managed app on Tuesday from 09:00 to 10:00. */
async function createPhone() {
  const phone = await createTestPhone();
  phone.keepScreenOff(1440);
  phone.runApp(MANAGED_APP, 60);
  await phone.completeOnboarding();
  return phone;
}

const getChart = () => screen.getByRole('adjustable');

async function openChart(buttonName: string | RegExp) {
  await renderApp(await createPhone());
  await pressButton(buttonName);
  const renderSpy = jest.spyOn(Svg.prototype, 'render');
  fireEvent(getChart(), 'layout', {
    nativeEvent: { layout: { width: PLOT_WIDTH + VALUE_AXIS_WIDTH } },
  });
  await act(async () => {});
  return renderSpy;
}

function dragChartTo(x: number) {
  act(() => fireGestureHandler(getByGestureTestId('chart-drag'), [{ x }, { x }, { x }]));
}

function sendAccessibilityAction(actionName: 'increment' | 'decrement') {
  fireEvent(getChart(), 'accessibilityAction', { nativeEvent: { actionName } });
}

afterEach(() => jest.restoreAllMocks());

describe('the 24-hour chart', () => {
  it('reads the minute under the finger', async () => {
    await openChart(/^Index \d/);
    dragChartTo(PLOT_WIDTH - 30.5);
    expect(getChart()).toHaveAccessibilityValue({
      text: '09:30, 90, Balanced, TikTok, 30 min in a row',
    });
  });

  it('stops at the first minute when the finger leaves the plot', async () => {
    await openChart(/^Index \d/);
    dragChartTo(-50);
    expect(getChart()).toHaveAccessibilityValue({ text: /^Yesterday 10:01, / });
  });

  it('moves 30 minutes for each screen-reader swipe', async () => {
    await openChart(/^Index \d/);
    sendAccessibilityAction('decrement');
    sendAccessibilityAction('decrement');
    expect(getChart()).toHaveAccessibilityValue({
      text: '09:00, 99, Balanced, Screen off for 24 h',
    });
  });
});

describe('a bar chart', () => {
  it('selects the previous bar for a screen-reader swipe', async () => {
    await openChart('Statistics');
    fireEvent.press(screen.getByRole('radio', { name: 'Managed' }));
    sendAccessibilityAction('decrement');
    expect(getChart()).toHaveAccessibilityValue({ text: '09:00–10:00 · usually 0 min, 60 min' });
  });

  it('reads a date without data as missing and not as 0', async () => {
    await openChart('Statistics');
    fireEvent.press(screen.getByRole('radio', { name: 'Daily' }));
    sendAccessibilityAction('decrement');
    sendAccessibilityAction('decrement');
    expect(getChart()).toHaveAccessibilityValue({ text: 'Sun 3 Jan, No data' });
  });
});

describe.each([
  ['Index Detail', /^Index \d/],
  ['Statistics', 'Statistics'],
])('%s', (_name, buttonName) => {
  it('renders no SVG again while the chart is scrubbed', async () => {
    const renderSpy = await openChart(buttonName);
    expect(renderSpy).toHaveBeenCalledTimes(1);

    const valueTexts = [100, 400, 700, 1400].map((x) => {
      dragChartTo(x);
      return getChart().props['aria-valuetext'];
    });

    expect(new Set(valueTexts).size).toBe(4);
    expect(renderSpy).toHaveBeenCalledTimes(1);
  });

  it('offers Retry after a failed load', async () => {
    const phone = await createPhone();
    await renderApp(phone);
    jest.spyOn(phone.services.database, 'read').mockRejectedValueOnce(new Error('disk I/O error'));
    await pressButton(buttonName);
    await pressButton('Retry');
    expect(getChart()).toBeOnTheScreen();
  });
});
