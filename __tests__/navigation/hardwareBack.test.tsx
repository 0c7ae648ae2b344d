import { screen } from '@testing-library/react-native';
import { pressHardwareBack } from '../support/androidEvents';
import { createOutputPhone } from '../support/createOutputPhone';
import { createTestPhone } from '../support/createTestPhone';
import { pressButton, renderApp } from '../support/renderApp';

async function pressButtons(...names: (string | RegExp)[]) {
  for (const name of names) await pressButton(name);
}

describe('after onboarding', () => {
  beforeEach(async () => renderApp(await createOutputPhone()));

  it('returns to the previous screen', async () => {
    await pressButtons('Settings', 'Backup and restore');

    await pressHardwareBack();

    expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
  });

  it('closes a dialog and keeps its screen', async () => {
    await pressButtons('Settings', 'Delete all data');

    await pressHardwareBack();

    expect(screen.queryByRole('button', { name: 'Cancel' })).toBeNull();
    expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
  });

  it('asks before it discards edits', async () => {
    await pressButtons(/^Today’s goals/, 'Increase Unlocks');

    await pressHardwareBack();

    expect(screen.getByRole('button', { name: 'Keep editing' })).toBeOnTheScreen();
  });
});

describe('during onboarding', () => {
  it('returns to the previous step', async () => {
    await renderApp(await createTestPhone());
    await pressButtons('Get started', 'Continue');

    await pressHardwareBack();

    expect(screen.getByRole('heading', { name: 'Allow usage access' })).toBeOnTheScreen();
  });

  it('stays on the first import', async () => {
    const phone = await createTestPhone();
    jest.spyOn(phone.services.usageSource, 'queryEvents').mockReturnValue(new Promise(() => {}));
    await renderApp(phone);
    await pressButtons('Get started', 'Continue', 'Continue', 'Continue', 'Start with these goals');

    await pressHardwareBack();

    expect(screen.getByRole('progressbar', { name: 'Reading your recent days' })).toBeOnTheScreen();
  });
});
