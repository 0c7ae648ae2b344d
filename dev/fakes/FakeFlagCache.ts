import type { FlagCache, Flags } from '../../src/services/FlagCache';

export class FakeFlagCache implements FlagCache {
  flags: Flags | null = null;

  async loadFlags(): Promise<Flags | null> {
    return this.flags;
  }

  async saveFlags(flags: Flags): Promise<void> {
    this.flags = flags;
  }

  async clearFlags(): Promise<void> {
    this.flags = null;
  }
}
