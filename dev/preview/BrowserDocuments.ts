import type { PickedDocument } from '../../src/services/Documents';
import { FakeDocuments } from '../fakes/FakeDocuments';

function downloadFile(fileName: string, bytes: Uint8Array): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([new Uint8Array(bytes)]));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

/** Picks with the browser's file chooser; saving and sharing a file both download it. */
export class BrowserDocuments extends FakeDocuments {
  override async pickDocument(): Promise<PickedDocument | null> {
    const input = document.createElement('input');
    input.type = 'file';
    await new Promise((resolve) => {
      input.addEventListener('change', resolve);
      input.addEventListener('cancel', resolve);
      input.click();
    });
    const file = input.files?.[0];
    if (!file) return null;
    return {
      name: file.name,
      sizeBytes: file.size,
      readBytes: async () => new Uint8Array(await file.arrayBuffer()),
    };
  }

  override async saveDocument(fileName: string, bytes: Uint8Array): Promise<'saved' | 'cancelled'> {
    const result = await super.saveDocument(fileName, bytes);
    if (result === 'saved') downloadFile(fileName, bytes);
    return result;
  }

  override async shareDocument(fileName: string, bytes: Uint8Array): Promise<void> {
    await super.shareDocument(fileName, bytes);
    downloadFile(fileName, bytes);
  }
}
