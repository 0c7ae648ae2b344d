import type { Cryptography } from '../../src/services/Cryptography';

const NONCE_BYTE_COUNT = 12;
const KEY_BIT_COUNT = 256;

/** Returns a copy whose type WebCrypto accepts: it rejects views of a `SharedArrayBuffer`. */
function copyBytes(bytes: Uint8Array): Uint8Array<ArrayBuffer> {
  return new Uint8Array(bytes);
}

function importAesKey(key: Uint8Array): Promise<CryptoKey> {
  return crypto.subtle.importKey('raw', copyBytes(key), 'AES-GCM', false, ['encrypt', 'decrypt']);
}

/** The real algorithms on WebCrypto, which Node and browsers both provide. */
export class WebCryptography implements Cryptography {
  async getRandomBytes(byteCount: number): Promise<Uint8Array> {
    return crypto.getRandomValues(new Uint8Array(byteCount));
  }

  async computeSha256(bytes: Uint8Array): Promise<Uint8Array> {
    return new Uint8Array(await crypto.subtle.digest('SHA-256', copyBytes(bytes)));
  }

  async deriveKey(
    passwordHex: string,
    salt: Uint8Array,
    iterationCount: number,
  ): Promise<Uint8Array> {
    const passwordBytes = new TextEncoder().encode(passwordHex);
    const password = await crypto.subtle.importKey('raw', passwordBytes, 'PBKDF2', false, [
      'deriveBits',
    ]);
    const algorithm = {
      name: 'PBKDF2',
      hash: 'SHA-256',
      salt: copyBytes(salt),
      iterations: iterationCount,
    };
    return new Uint8Array(await crypto.subtle.deriveBits(algorithm, password, KEY_BIT_COUNT));
  }

  async encrypt(
    key: Uint8Array,
    plaintext: Uint8Array,
    additionalData: Uint8Array,
  ): Promise<Uint8Array> {
    const nonce = crypto.getRandomValues(new Uint8Array(NONCE_BYTE_COUNT));
    const ciphertext = await crypto.subtle.encrypt(
      { name: 'AES-GCM', iv: nonce, additionalData: copyBytes(additionalData) },
      await importAesKey(key),
      copyBytes(plaintext),
    );
    const sealed = new Uint8Array(NONCE_BYTE_COUNT + ciphertext.byteLength);
    sealed.set(nonce);
    sealed.set(new Uint8Array(ciphertext), NONCE_BYTE_COUNT);
    return sealed;
  }

  async decrypt(
    key: Uint8Array,
    sealed: Uint8Array,
    additionalData: Uint8Array,
  ): Promise<Uint8Array> {
    const nonce = sealed.slice(0, NONCE_BYTE_COUNT);
    const plaintext = await crypto.subtle.decrypt(
      { name: 'AES-GCM', iv: nonce, additionalData: copyBytes(additionalData) },
      await importAesKey(key),
      sealed.slice(NONCE_BYTE_COUNT),
    );
    return new Uint8Array(plaintext);
  }
}
