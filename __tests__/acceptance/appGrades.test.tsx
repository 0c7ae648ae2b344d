import { screen } from '@testing-library/react-native';
import { createTestPhone, MANAGED_APP } from '../support/createTestPhone';
import { openAppGrades } from '../support/openAppGrades';
import { flushApp, pressButton, pressRadio, runInBackground } from '../support/renderApp';

const NEUTRAL_WEIGHT = 0.4;
const MANAGED_RATE = -0.25;

async function regradeToNeutral() {
  const phone = await createTestPhone();
  phone.runApp(MANAGED_APP, 5);
  await phone.completeOnboarding();
  await openAppGrades(phone);
  await pressButton(/^TikTok, Managed/);
  await pressRadio(/^Neutral,/);
  await flushApp();
  return phone;
}

/** Returns the delta of every minute so far, after five more minutes in the app. */
async function listDeltasAfterUse(phone) {
  await runInBackground(phone, async () => {
    phone.runApp(MANAGED_APP, 5);
    await phone.processUsage();
  });
  return (await phone.listSamples()).map((sample) => sample.delta);
}

it('check 5: a regraded app shows "custom", and only later minutes use weight 0.4', async () => {
  const phone = await regradeToNeutral();

  expect(await screen.findByRole('button', { name: /^TikTok, Neutral, custom/ })).toHaveTextContent(
    /custom/,
  );
  expect(await listDeltasAfterUse(phone)).toEqual([
    ...Array(5).fill(MANAGED_RATE),
    ...Array(5).fill(MANAGED_RATE * NEUTRAL_WEIGHT),
  ]);
});

it('check 5: "Reset to preset" restores managed', async () => {
  const phone = await regradeToNeutral();
  await pressButton(/^TikTok, Neutral/);
  await pressButton('Reset to preset');

  expect(await screen.findByRole('button', { name: /^TikTok, Managed/ })).not.toHaveTextContent(
    /custom/,
  );
  expect(await listDeltasAfterUse(phone)).toEqual(Array(10).fill(MANAGED_RATE));
});
