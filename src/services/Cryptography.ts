export interface Cryptography {
  getRandomBytes(byteCount: number): Promise<Uint8Array>;
  computeSha256(bytes: Uint8Array): Promise<Uint8Array>;
  /**
   * Derives 32 bytes with PBKDF2-HMAC-SHA256, off the JavaScript thread. The PBKDF2 password is the
   * ASCII text of `passwordHex`, so that no provider's character encoding affects the key.
   */
  deriveKey(passwordHex: string, salt: Uint8Array, iterationCount: number): Promise<Uint8Array>;
  /** AES-256-GCM. Returns a random 12-byte nonce, the ciphertext and the 16-byte tag, joined. */
  encrypt(key: Uint8Array, plaintext: Uint8Array, additionalData: Uint8Array): Promise<Uint8Array>;
  /** Reverses `encrypt`. Rejects when `key`, `sealed` or `additionalData` fails authentication. */
  decrypt(key: Uint8Array, sealed: Uint8Array, additionalData: Uint8Array): Promise<Uint8Array>;
}
