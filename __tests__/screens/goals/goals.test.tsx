import { fireEvent, screen } from '@testing-library/react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { StorageError } from '../../../src/services/StorageError';
import { createTestPhone } from '../../support/createTestPhone';
import { flushApp, runInBackground, pressButton, renderApp } from '../../support/renderApp';

async function openGoals() {
  const phone = await createTestPhone();
  phone.keepScreenOff(10);
  await phone.completeOnboarding();
  await renderApp(phone);
  await pressButton(/^Today’s goals/);
  return phone;
}

async function typeValue(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushApp();
}

it('saves every field and returns to Home', async () => {
  const phone = await openGoals();
  fireEvent(screen.getByRole('slider'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });
  await pressButton('Decrease Managed time');
  await typeValue('Unlocks', '60');
  await pressButton('Increase Glow after');
  fireEvent.press(screen.getByRole('switch'));

  await pressButton('Save goals');

  expect((await phone.loadState()).goals).toMatchObject({
    floor: 41,
    managedMin: 115,
    unlocks: 60,
    edgeLightOn: false,
    edgeLightMin: 35,
  });
  expect(screen.getByText('60 left')).toBeOnTheScreen();
});

it.each([
  ['Unlocks', '800', 'Enter 0 to 500.'],
  ['Unlocks', '', 'Enter 0 to 500.'],
  ['Unlocks', '1.5', 'Enter 0 to 500.'],
  ['Managed time', '92', 'Use steps of 5.'],
  ['Glow after', '5', 'Enter 10 to 120.'],
])('refuses %s "%s" with "%s"', async (label, text, expected) => {
  await openGoals();

  await typeValue(label, text);

  expect(screen.getByRole('alert')).toHaveTextContent(expected, { exact: false });
  expect(screen.getByRole('button', { name: 'Save goals' })).toBeDisabled();
});

it.each([' 60 ', '060', '６０'])('reads "%s" as 60', async (text) => {
  await openGoals();

  await typeValue('Unlocks', text);

  expect(screen.getByText('Up to 60 a day.')).toBeOnTheScreen();
});

it.each([
  ['92', 'Increase', '95'],
  ['92', 'Decrease', '90'],
  ['720', 'Increase', '720'],
  ['9000', 'Decrease', '720'],
  ['', 'Increase', '0'],
])('steps from "%s" with %s to %s', async (text, action, expected) => {
  await openGoals();
  await typeValue('Managed time', text);

  await pressButton(`${action} Managed time`);

  expect(screen.getByLabelText('Managed time')).toHaveDisplayValue(expected);
});

describe('with unsaved edits', () => {
  it('keeps them when the user chooses to stay', async () => {
    await openGoals();
    await typeValue('Unlocks', '60');

    await pressButton('Back');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Unlocks')).toHaveDisplayValue('60');
  });

  it('leaves without saving when the user discards them', async () => {
    await openGoals();
    await typeValue('Unlocks', '60');

    await pressButton('Back');
    await pressButton('Discard');

    expect(screen.getByText('80 left')).toBeOnTheScreen();
  });

  it('keeps them and names the cause when the save fails', async () => {
    const phone = await openGoals();
    await typeValue('Unlocks', '60');
    jest
      .spyOn(phone.services.database, 'write')
      .mockRejectedValueOnce(new StorageError('diskFull', 'Failed.'));

    await pressButton('Save goals');

    expect(screen.getByText(/your phone is out of space/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Unlocks')).toHaveDisplayValue('60');
  });
});

it('offers the overlay permission while it is missing', async () => {
  const phone = await openGoals();
  await runInBackground(phone, () => phone.services.permissions.setGranted('overlay', false));

  await pressButton('Allow');

  expect(phone.services.permissions.prompts).toEqual([
    { method: 'request', permission: 'overlay' },
  ]);
});

it('previews the edge light', async () => {
  const phone = await openGoals();
  const showGlow = jest.spyOn(phone.services.edgeLight, 'showGlow');

  await pressButton('Preview');

  expect(showGlow).toHaveBeenCalledTimes(1);
});

it('leaves a drag that is mostly vertical to the scroll view', async () => {
  await openGoals();

  const { activeOffsetXEnd, failOffsetYEnd } = getByGestureTestId('slider-drag').config;

  expect(failOffsetYEnd).toBeLessThanOrEqual(activeOffsetXEnd);
});
