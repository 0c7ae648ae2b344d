import type { Clock } from '../../src/services/Clock';
import type { Documents, PickedDocument } from '../../src/services/Documents';
import { Emitter } from './Emitter';

interface FakeDocument {
  fileName: string;
  bytes: Uint8Array;
}

export class FakeDocuments extends Emitter implements Documents {
  /** What the picker returns; null cancels it. */
  documentToPick: FakeDocument | null = null;
  /** How the save sheet ends; an `Error` is a failed write. */
  saveResult: 'saved' | 'cancelled' | Error = 'saved';
  readonly savedDocuments: FakeDocument[] = [];
  readonly sharedDocuments: FakeDocument[] = [];
  readonly sharedTexts: string[] = [];
  cachedDocuments: (FakeDocument & { createdAtMs: number })[] = [];

  constructor(private readonly clock: Clock) {
    super();
  }

  async pickDocument(): Promise<PickedDocument | null> {
    if (!this.documentToPick) return null;
    const { fileName, bytes } = this.documentToPick;
    return { name: fileName, sizeBytes: bytes.length, readBytes: async () => bytes };
  }

  async saveDocument(fileName: string, bytes: Uint8Array): Promise<'saved' | 'cancelled'> {
    if (typeof this.saveResult !== 'string') throw this.saveResult;
    if (this.saveResult === 'saved') this.savedDocuments.push({ fileName, bytes });
    this.emit();
    return this.saveResult;
  }

  async shareDocument(fileName: string, bytes: Uint8Array): Promise<void> {
    this.sharedDocuments.push({ fileName, bytes });
    this.cachedDocuments.push({ fileName, bytes, createdAtMs: this.clock.getNowMs() });
    this.emit();
  }

  async shareText(text: string): Promise<void> {
    this.sharedTexts.push(text);
    this.emit();
  }

  async deleteCachedDocuments(minimumAgeMs: number): Promise<void> {
    this.cachedDocuments = this.cachedDocuments.filter(
      ({ createdAtMs }) => this.clock.getNowMs() - createdAtMs < minimumAgeMs,
    );
  }
}
