import { screen } from '@testing-library/react-native';
import { createTestPhone } from '../support/createTestPhone';
import { pressButton, renderApp } from '../support/renderApp';

it('check 1: without usage access, onboarding stays on the permission step with Continue disabled', async () => {
  const phone = await createTestPhone();
  phone.services.permissions.setGranted('usageAccess', false);
  await renderApp(phone);

  await pressButton('Get started');
  await pressButton('Open usage access');
  await pressButton('Continue');

  expect(screen.getByRole('heading', { name: 'Allow usage access' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
  expect((await phone.loadState()).settings.onboarded).toBe(false);
});
