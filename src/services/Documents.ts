export interface PickedDocument {
  name: string;
  sizeBytes: number;
  readBytes(): Promise<Uint8Array>;
}

/** The system's file picker, save sheet and share sheet. */
export interface Documents {
  /** Offers files of every MIME type and reads nothing. Returns null when the user cancels. */
  pickDocument(): Promise<PickedDocument | null>;
  /** Resolves to `saved` only after every byte is written; rejects when the write fails. */
  saveDocument(fileName: string, bytes: Uint8Array): Promise<'saved' | 'cancelled'>;
  /**
   * Android does not report whether the user shared or cancelled, and the receiving app may read
   * the cached copy after this resolves. `deleteCachedDocuments` removes the copy.
   */
  shareDocument(fileName: string, bytes: Uint8Array): Promise<void>;
  shareText(text: string): Promise<void>;
  /** Deletes the cached copies that are at least `minimumAgeMs` old. */
  deleteCachedDocuments(minimumAgeMs: number): Promise<void>;
}
