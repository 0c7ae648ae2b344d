import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { HOME_LINK } from '../../src/domain/outputs/homeLink';
import { createOutputPhone } from '../support/createOutputPhone';
import { flushApp, pressButton, renderApp } from '../support/renderApp';

it('returns to Home when the widget’s link opens the running app', async () => {
  await renderApp(await createOutputPhone());
  await pressButton('Settings');
  expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();

  act(() => {
    jest
      .mocked(Linking.addEventListener)
      .mock.calls.forEach(([, listener]) => listener({ url: HOME_LINK }));
  });
  await flushApp();

  expect(screen.queryByRole('heading', { name: 'Settings' })).toBeNull();
});
