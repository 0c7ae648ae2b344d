import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { openHomeLink } from '../support/androidEvents';
import { createOutputPhone } from '../support/createOutputPhone';
import { pressButton, renderApp } from '../support/renderApp';

beforeEach(async () => {
  jest.mocked(Linking.addEventListener).mockClear();
  await renderApp(await createOutputPhone());
});

it('returns to Home when the widget’s link opens the running app', async () => {
  await pressButton('Settings');

  await openHomeLink();

  expect(screen.getByRole('heading', { name: 'Dorong' })).toBeOnTheScreen();
});

describe('with unsaved goals under another screen', () => {
  beforeEach(async () => {
    await pressButton(/^Today’s goals/);
    await pressButton('Increase Unlocks');
    await pressButton(/^App grades/);
    await openHomeLink();
  });

  it('shows the goals when the user keeps editing', async () => {
    await pressButton('Keep editing');

    expect(screen.getByRole('button', { name: 'Save goals' })).toBeOnTheScreen();
  });

  it('returns to Home when the user discards them', async () => {
    await pressButton(/^Discard/);

    expect(screen.getByRole('heading', { name: 'Dorong' })).toBeOnTheScreen();
  });
});
