import { screen } from '@testing-library/react-native';
import { KeyboardAvoidingView } from 'react-native';
import { updateSettings } from '../../../src/processing/userChanges';
import { PALETTES } from '../../../src/theme/colors';
import { createTestPhone, MANAGED_APP } from '../../support/createTestPhone';
import { renderApp } from '../../support/renderApp';

/** Returns a phone with the dark theme, whose activity was destroyed while its process lives on. */
async function createPhoneWithoutActivity() {
  const phone = await createTestPhone();
  phone.keepScreenOff(10);
  await phone.completeOnboarding();
  await updateSettings(phone.services, { theme: 'dark' });
  await renderApp(phone);
  screen.unmount();
  return phone;
}

it('shows what the tasks recorded while there was no activity', async () => {
  const phone = await createPhoneWithoutActivity();
  phone.runApp(MANAGED_APP, 30);
  await phone.processUsage();

  await renderApp(phone);

  expect(screen.getByText(/TikTok 30 min/)).toBeOnTheScreen();
});

it('sets the night mode again, which Android resets for a new activity', async () => {
  const phone = await createPhoneWithoutActivity();
  phone.services.nativeTheme.preference = 'system';

  await renderApp(phone);

  expect(phone.services.nativeTheme.preference).toBe('dark');
});

it('draws the chosen theme before anything has loaded', async () => {
  const phone = await createPhoneWithoutActivity();
  jest.spyOn(phone.services.database, 'read').mockReturnValue(new Promise(() => {}));
  jest.spyOn(phone.services.flagCache, 'loadFlags').mockReturnValue(new Promise(() => {}));

  await renderApp(phone);

  expect(screen.UNSAFE_getByType(KeyboardAvoidingView).findByType('View')).toHaveStyle({
    backgroundColor: PALETTES.dark.background,
  });
});
