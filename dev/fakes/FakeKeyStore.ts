import type { KeyStore } from '../../src/services/KeyStore';

export class FakeKeyStore implements KeyStore {
  isReachable = true;
  secret: string | null = null;

  async loadSecret(): Promise<string | null> {
    this.assertReachable();
    return this.secret;
  }

  async saveSecret(secret: string): Promise<void> {
    this.assertReachable();
    this.secret = secret;
  }

  private assertReachable(): void {
    if (!this.isReachable) throw new Error('The key store is unreachable: isReachable is false.');
  }
}
