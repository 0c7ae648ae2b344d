import * as fc from 'fast-check';
import { MAX_FILE_BYTE_COUNT, sealPayload } from '../../src/backup/envelope';
import { readBackupFile } from '../../src/backup/importBackup';
import type { Services } from '../../src/services/Services';
import {
  createUsedPhone,
  editFile,
  exportBytes,
  openBytes,
  PASSWORD,
  reduceKeyIterations,
} from '../support/backups';

const VERSION_OFFSET = 8;
const ITERATION_COUNT_OFFSET = 12;

let services: Services;
let bytes: Uint8Array;

beforeAll(async () => {
  ({ services } = await createUsedPhone());
  reduceKeyIterations(services);
  bytes = await exportBytes(services);
});

afterEach(() => jest.restoreAllMocks());

const getFailure = (fileBytes: Uint8Array, password?: string) =>
  openBytes(services, fileBytes, password).then(
    () => 'accepted',
    (error) => error.failure ?? error,
  );

const setHeaderField = (offset: number, value: number) =>
  editFile(services, bytes, (view) => view.setUint32(offset, value));

it.each(['wrong', 'TEST1234', '', ' '])('reports the password "%s" as wrong', async (password) => {
  expect(await getFailure(bytes, password)).toBe('wrongPassword');
});

it.each([0, 5, 40, 200, -1])('reports a file cut at byte %d as damaged', async (endOffset) => {
  expect(await getFailure(bytes.slice(0, endOffset))).toBe('damaged');
});

it.each(['%PDF-1.7', '{"settings":{}}', 'x'])('reports "%s" as no backup', async (text) => {
  expect(await getFailure(new TextEncoder().encode(text))).toBe('notBackup');
});

it('reports a newer format version', async () => {
  expect(await getFailure(await setHeaderField(VERSION_OFFSET, 2))).toBe('newerVersion');
});

it('reports a damaged version field as damage', async () => {
  const damagedBytes = bytes.slice();
  damagedBytes[VERSION_OFFSET] = 1;

  expect(await getFailure(damagedBytes)).toBe('damaged');
});

it.each([0, 99_999, 5_000_001, 2 ** 32 - 1])(
  'refuses %d iterations before deriving a key',
  async (iterationCount) => {
    const deriveKey = jest.spyOn(services.cryptography, 'deriveKey');

    const failure = await getFailure(await setHeaderField(ITERATION_COUNT_OFFSET, iterationCount));

    expect(failure).toBe('unsupportedParameters');
    expect(deriveKey).not.toHaveBeenCalled();
  },
);

it('authenticates the header', async () => {
  // The fast derivation ignores the iteration count, so only the additional data can differ.
  const editedBytes = await setHeaderField(ITERATION_COUNT_OFFSET, 100_000);

  expect(await getFailure(editedBytes)).toBe('wrongPassword');
});

it('refuses a file over 64 MB before reading it', async () => {
  const document = { name: 'a.mp4', sizeBytes: MAX_FILE_BYTE_COUNT + 1, readBytes: jest.fn() };

  await expect(readBackupFile(services, document)).rejects.toMatchObject({ failure: 'tooLarge' });
  expect(document.readBytes).not.toHaveBeenCalled();
});

it('seals no payload whose file would be over 64 MB', async () => {
  const payload = new Uint8Array(MAX_FILE_BYTE_COUNT - 91);

  await expect(sealPayload(services.cryptography, PASSWORD, payload)).rejects.toMatchObject({
    failure: 'tooLarge',
  });
});

it('reports a failed read', async () => {
  const document = { name: 'a', sizeBytes: 9, readBytes: () => Promise.reject(new Error('EIO')) };

  await expect(readBackupFile(services, document)).rejects.toMatchObject({ failure: 'unreadable' });
});

it('refuses 1,000 corrupted backups, each with a known cause', async () => {
  const corruptions: Record<string, (offset: number, noise: Uint8Array) => unknown> = {
    flipBits: (offset, noise) => bytes.map((byte, i) => (i === offset ? byte ^ noise[0]! : byte)),
    truncate: (offset) => bytes.slice(0, offset),
    insert: (offset, noise) => Buffer.concat([bytes.slice(0, offset), noise, bytes.slice(offset)]),
    remove: (offset, noise) =>
      Buffer.concat([bytes.slice(0, offset), bytes.slice(offset + noise.length)]),
    append: (_offset, noise) => Buffer.concat([bytes, noise]),
    flipBitsUnderValidChecksum: (offset, noise) =>
      editFile(services, bytes, (view) => {
        const bodyOffset = offset % view.byteLength;
        view.setUint8(bodyOffset, view.getUint8(bodyOffset) ^ noise[0]!);
      }),
  };

  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...Object.keys(corruptions)),
      fc.oneof(fc.nat(63), fc.nat(bytes.length - 1)),
      fc.uint8Array({ min: 1, minLength: 1, maxLength: 64 }),
      async (name, offset, noise) => {
        const corruptedBytes = new Uint8Array((await corruptions[name]!(offset, noise)) as Buffer);
        await expect(openBytes(services, corruptedBytes)).rejects.toMatchObject({
          name: 'BackupError',
        });
      },
    ),
    { seed: 5, numRuns: 1000 },
  );
});
