/** One secret in the device's secure key store. Both methods reject when it is unreachable. */
export interface KeyStore {
  loadSecret(): Promise<string | null>;
  saveSecret(secret: string): Promise<void>;
}
