import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESSealedData,
  CryptoDigestAlgorithm,
  digest,
  getRandomBytesAsync,
} from 'expo-crypto';
import { keyDerivationModule } from '../../modules/key-derivation';
import type { Cryptography } from '../services/Cryptography';

const NONCE_BYTE_COUNT = 12;
const TAG_BYTE_COUNT = 16;

export const cryptography: Cryptography = {
  getRandomBytes: (byteCount) => getRandomBytesAsync(byteCount),

  async computeSha256(bytes) {
    // `digest` excludes views of a SharedArrayBuffer, which Dorong never creates.
    const hash = await digest(CryptoDigestAlgorithm.SHA256, bytes as Uint8Array<ArrayBuffer>);
    return new Uint8Array(hash);
  },

  deriveKey: (passwordHex, salt, iterationCount) =>
    keyDerivationModule.deriveKey(passwordHex, salt, iterationCount),

  async encrypt(key, plaintext, additionalData) {
    const sealedData = await aesEncryptAsync(plaintext, await AESEncryptionKey.import(key), {
      nonce: { length: NONCE_BYTE_COUNT },
      tagLength: TAG_BYTE_COUNT,
      additionalData,
    });
    return sealedData.combined();
  },

  async decrypt(key, sealed, additionalData) {
    const sealedData = AESSealedData.fromCombined(sealed, {
      ivLength: NONCE_BYTE_COUNT,
      tagLength: TAG_BYTE_COUNT,
    });
    return aesDecryptAsync(sealedData, await AESEncryptionKey.import(key), { additionalData });
  },
};
