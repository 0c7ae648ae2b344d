import { fireEvent, screen } from '@testing-library/react-native';
import { version } from '../../../package.json';
import { createTestPhone } from '../../support/createTestPhone';
import { pressButton, renderApp } from '../../support/renderApp';

const DETAILS = `Dorong ${version} (build 1)\nGoogle Pixel 8\nAndroid 15`;

async function writeReport(description: string) {
  const phone = await createTestPhone();
  await phone.completeOnboarding();
  await renderApp(phone);
  await pressButton('Settings');
  await pressButton('Report a bug');
  fireEvent.changeText(screen.getByLabelText('What happened'), description);
  return phone.services.documents;
}

it('shares the text and exactly the details that it shows', async () => {
  const documents = await writeReport(' The {{ring}} is <em>blank</em>. \n');

  await pressButton('Share report');

  expect(screen.getByText(DETAILS)).toBeOnTheScreen();
  expect(documents.sharedTexts).toEqual([`The {{ring}} is <em>blank</em>.\n\n${DETAILS}`]);
});

it('shares only the text when the details are switched off', async () => {
  const documents = await writeReport('The ring is blank.');

  fireEvent.press(screen.getByRole('switch', { name: /device info/ }));
  await pressButton('Share report');

  expect(documents.sharedTexts).toEqual(['The ring is blank.']);
});

it('asks for a description instead of sharing a blank one', async () => {
  const documents = await writeReport('  \n');

  await pressButton('Share report');

  expect(screen.getByRole('alert')).toHaveTextContent(/Write a few words/);
  expect(documents.sharedTexts).toEqual([]);
});

it('keeps the text when the share sheet fails', async () => {
  const documents = await writeReport('The ring is blank.');
  jest.spyOn(documents, 'shareText').mockRejectedValueOnce(new Error('No activity found'));

  await pressButton('Share report');

  expect(screen.getByText(/Couldn’t open sharing/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('The ring is blank.')).toBeOnTheScreen();
});

it('asks before leaving with typed text', async () => {
  await writeReport('The ring is blank.');

  await pressButton('Back');
  await pressButton('Keep editing');

  expect(screen.getByDisplayValue('The ring is blank.')).toBeOnTheScreen();
});

it('leaves without asking when nothing is typed', async () => {
  await writeReport('');

  await pressButton('Back');

  expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});
