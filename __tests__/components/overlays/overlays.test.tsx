import { fireEvent, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { createOutputPhone } from '../../support/createOutputPhone';
import { flushApp, pressButton, renderApp } from '../../support/renderApp';

const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

beforeEach(async () => {
  await renderApp(await createOutputPhone());
  await pressButton(/^Today’s goals/);
  await pressButton('Increase Unlocks');
  dismissKeyboard.mockClear();
});

it('closes the keyboard, which would cover a toast', async () => {
  await pressButton('Save goals');

  expect(dismissKeyboard).toHaveBeenCalled();
});

describe('a dialog', () => {
  beforeEach(() => pressButton('Back'));

  it('closes the keyboard', () => {
    expect(dismissKeyboard).toHaveBeenCalled();
  });

  it('keeps TalkBack off its scrim', () => {
    expect(screen.queryByTestId('scrim')).toBeNull();
  });

  it('closes on a tap on its scrim', async () => {
    fireEvent.press(screen.getByTestId('scrim', { includeHiddenElements: true }));
    await flushApp();

    expect(screen.queryByRole('button', { name: 'Keep editing' })).toBeNull();
  });
});
