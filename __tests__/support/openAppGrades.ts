import type { TestPhone } from './createTestPhone';
import { pressButton, renderApp } from './renderApp';

/** Mounts the app on the onboarded `phone` and navigates from Home to App Grades. */
export async function openAppGrades(phone: TestPhone) {
  await renderApp(phone);
  await pressButton(/^Today’s goals/);
  await pressButton(/^App grades/);
}
