import './runTimersInAct';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { App } from '../../App';
import type { TestPhone } from './createTestPhone';

/** Lets the pending database operations, and the renders that follow them, finish. */
export async function flushApp() {
  await act(() => new Promise((resolve) => setTimeout(resolve, 20)));
}

/** Mounts the whole app on `phone`. It opens on Home after `phone.completeOnboarding()`. */
export async function renderApp({ services }: Pick<TestPhone, 'services'>) {
  render(<App services={services} />);
  await flushApp();
}

export async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name }));
  await flushApp();
}

/** Presses a button whose work outlasts `flushApp`. Follow it with a `findBy` query for the result. */
export async function pressLongTaskButton(buttonName: string) {
  await waitFor(() => fireEvent.press(screen.getByRole('button', { name: buttonName })));
}

/** Sends the app to the background, runs `action`, and brings the app back. */
export async function runInBackground(
  { services }: Pick<TestPhone, 'services'>,
  action: () => unknown,
) {
  await act(async () => {
    services.appLifecycle.setForeground(false);
    await action();
    services.appLifecycle.setForeground(true);
  });
  await flushApp();
}

export async function pressRadio(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('radio', { name }));
  await flushApp();
}
