import { fireEvent, screen } from '@testing-library/react-native';
import { PASSWORD } from './backups';
import { pressLongTaskButton } from './renderApp';

/** For a `findBy` query that follows a key derivation. */
export const BACKUP_WAIT_OPTIONS = { timeout: 30_000 };

export async function submitExportPasswords(password: string, confirmation = password) {
  fireEvent.changeText(screen.getByLabelText('Password'), password);
  fireEvent.changeText(screen.getByLabelText('Password again'), confirmation);
  await pressLongTaskButton('Export backup');
}

export async function submitImportPassword(password = PASSWORD) {
  fireEvent.changeText(await screen.findByLabelText('Password'), password);
  await pressLongTaskButton('Import backup');
}
