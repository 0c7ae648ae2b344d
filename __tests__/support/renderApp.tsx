import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../../App';
import { TRANSITION_MS } from '../../src/theme/motion';
import type { TestPhone } from './createTestPhone';

/** Lets the pending database operations, and the renders that follow them, finish. */
export async function flushApp() {
  await act(() => new Promise((resolve) => setTimeout(resolve, 20)));
}

/** Lets a sheet or dialog finish opening or closing, so that no update falls outside `act`. */
export async function finishTransition() {
  await act(() => new Promise((resolve) => setTimeout(resolve, 1.5 * TRANSITION_MS)));
}

/** Mounts the whole app on `phone`. It opens on Home after `phone.onboard()`. */
export async function renderApp({ services }: Pick<TestPhone, 'services'>) {
  render(<App services={services} />);
  await flushApp();
}

export async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name }));
  await flushApp();
}

/** Sends the app to the background, runs `whileAway`, and brings the app back. */
export async function leaveAndReturn(
  { services }: Pick<TestPhone, 'services'>,
  whileAway: () => unknown,
) {
  await act(async () => {
    services.appLifecycle.setForeground(false);
    await whileAway();
    services.appLifecycle.setForeground(true);
  });
  await flushApp();
}
