import { z } from 'zod';
import type { Cryptography } from '../services/Cryptography';
import { BackupError } from './BackupError';
import { concatBytes, startsWithBytes } from './bytes';
import { normalizePassword } from '../domain/backupPassword';

// The layout is in docs/backup-format.md.
const SIGNATURE = new TextEncoder().encode('DORONGBK');
const FORMAT_VERSION = 1;
const VERSION_OFFSET = 8;
const ITERATION_COUNT_OFFSET = 12;
const SALT_OFFSET = 16;
const HEADER_BYTE_COUNT = 32;
const NONCE_AND_TAG_BYTE_COUNT = 28;
const CHECKSUM_BYTE_COUNT = 32;

const ITERATION_COUNT = 600_000;
const MIN_ITERATION_COUNT = 100_000;
const MAX_ITERATION_COUNT = 5_000_000;

export const MAX_FILE_BYTE_COUNT = 64 * 1024 * 1024;

/** An undamaged file of a supported version, still encrypted. */
export interface Envelope {
  header: Uint8Array;
  sealedPayload: Uint8Array;
}

function viewBytes(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

function deriveKey(
  cryptography: Cryptography,
  password: string,
  header: Uint8Array,
): Promise<Uint8Array> {
  return cryptography.deriveKey(
    z.util.uint8ArrayToHex(new TextEncoder().encode(normalizePassword(password))),
    header.slice(SALT_OFFSET),
    viewBytes(header).getUint32(ITERATION_COUNT_OFFSET),
  );
}

export function assertFileSize(byteCount: number): void {
  if (byteCount > MAX_FILE_BYTE_COUNT) {
    throw new BackupError('tooLarge', `byteCount ${byteCount} exceeds ${MAX_FILE_BYTE_COUNT}.`);
  }
}

/** Returns the bytes of the backup file that holds `payload`. */
export async function sealPayload(
  cryptography: Cryptography,
  password: string,
  payload: Uint8Array,
): Promise<Uint8Array> {
  assertFileSize(
    HEADER_BYTE_COUNT + NONCE_AND_TAG_BYTE_COUNT + payload.length + CHECKSUM_BYTE_COUNT,
  );
  const header = new Uint8Array(HEADER_BYTE_COUNT);
  header.set(SIGNATURE);
  viewBytes(header).setUint32(VERSION_OFFSET, FORMAT_VERSION);
  viewBytes(header).setUint32(ITERATION_COUNT_OFFSET, ITERATION_COUNT);
  header.set(await cryptography.getRandomBytes(HEADER_BYTE_COUNT - SALT_OFFSET), SALT_OFFSET);

  const key = await deriveKey(cryptography, password, header);
  const body = concatBytes([header, await cryptography.encrypt(key, payload, header)]);
  return concatBytes([body, await cryptography.computeSha256(body)]);
}

function assertSupportedHeader(header: Uint8Array): void {
  const version = viewBytes(header).getUint32(VERSION_OFFSET);
  if (version !== FORMAT_VERSION) {
    throw new BackupError(
      version > FORMAT_VERSION ? 'newerVersion' : 'damaged',
      `The file has format version ${version}; this build reads ${FORMAT_VERSION}.`,
    );
  }
  const iterationCount = viewBytes(header).getUint32(ITERATION_COUNT_OFFSET);
  if (iterationCount < MIN_ITERATION_COUNT || iterationCount > MAX_ITERATION_COUNT) {
    throw new BackupError(
      'unsupportedParameters',
      `iterationCount ${iterationCount} is outside ${MIN_ITERATION_COUNT}–${MAX_ITERATION_COUNT}.`,
    );
  }
}

/** Makes every check that needs no password. */
export async function parseEnvelope(
  cryptography: Cryptography,
  fileBytes: Uint8Array,
): Promise<Envelope> {
  assertFileSize(fileBytes.length);
  // A file that ends inside the signature, or is empty, is an interrupted copy of a backup.
  if (!startsWithBytes(fileBytes, SIGNATURE.subarray(0, fileBytes.length))) {
    throw new BackupError('notBackup', 'The file does not start with the backup signature.');
  }
  const bodyByteCount = fileBytes.length - CHECKSUM_BYTE_COUNT;
  if (bodyByteCount < HEADER_BYTE_COUNT + NONCE_AND_TAG_BYTE_COUNT) {
    throw new BackupError('damaged', `The file has only ${fileBytes.length} bytes.`);
  }
  // The checksum comes first, so that a damaged version field does not read as a newer version.
  const checksum = await cryptography.computeSha256(fileBytes.slice(0, bodyByteCount));
  if (!startsWithBytes(fileBytes.subarray(bodyByteCount), checksum)) {
    throw new BackupError('damaged', 'The SHA-256 checksum does not match the file.');
  }
  const header = fileBytes.slice(0, HEADER_BYTE_COUNT);
  assertSupportedHeader(header);
  return { header, sealedPayload: fileBytes.slice(HEADER_BYTE_COUNT, bodyByteCount) };
}

export async function unsealPayload(
  cryptography: Cryptography,
  password: string,
  { header, sealedPayload }: Envelope,
): Promise<Uint8Array> {
  // Key derivation providers can reject an empty password, and no backup has one.
  if (normalizePassword(password) === '') {
    throw new BackupError('wrongPassword', 'password is empty.');
  }
  const key = await deriveKey(cryptography, password, header);
  return cryptography.decrypt(key, sealedPayload, header).catch((cause: unknown) => {
    throw new BackupError('wrongPassword', 'AES-GCM authentication failed.', { cause });
  });
}
