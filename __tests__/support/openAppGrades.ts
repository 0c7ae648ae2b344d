import { fireEvent, screen } from '@testing-library/react-native';
import type { TestPhone } from './createTestPhone';
import { flushApp, pressButton, renderApp } from './renderApp';

/** Mounts the app on the onboarded `phone` and navigates from Home to App Grades. */
export async function openAppGrades(phone: TestPhone) {
  await renderApp(phone);
  await pressButton(/^Today’s goals/);
  await pressButton(/^App grades/);
}

export async function pressRadio(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('radio', { name }));
  await flushApp();
}
