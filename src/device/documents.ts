import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { documentWriterModule } from '../../modules/document-writer';
import type { Documents } from '../services/Documents';

const MIME_TYPE = 'application/octet-stream';

function getShareDirectory(): Directory {
  return new Directory(Paths.cache, 'shared-documents');
}

/** The absolute value makes a file expire also after the clock has moved back. */
function getAgeMs(file: File): number {
  return Math.abs(Date.now() - (file.lastModified ?? 0));
}

export const documents: Documents = {
  async pickDocument() {
    const result = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: false });
    const asset = result.assets?.[0];
    if (!asset) return null;
    if (typeof asset.size !== 'number') {
      throw new Error(`The document provider reports no size for name=${asset.name}`);
    }
    return {
      name: asset.name,
      sizeBytes: asset.size,
      readBytes: () => new File(asset.uri).bytes(),
    };
  },

  async saveDocument(fileName, bytes) {
    const uri = await documentWriterModule.createDocument(fileName, MIME_TYPE);
    if (!uri) return 'cancelled';
    await documentWriterModule.writeDocument(uri, bytes);
    return 'saved';
  },

  async shareDocument(fileName, bytes) {
    const directory = getShareDirectory();
    directory.create({ idempotent: true });
    const file = new File(directory, fileName);
    file.write(bytes);
    // `write` does not check how many bytes fitted on the disk.
    if (file.size !== bytes.length) {
      throw new Error(`Wrote ${file.size} of ${bytes.length} bytes to fileName=${fileName}`);
    }
    await shareAsync(file.uri, { mimeType: MIME_TYPE });
  },

  async shareText(text) {
    await Share.share({ message: text });
  },

  async deleteCachedDocuments(minimumAgeMs) {
    const directory = getShareDirectory();
    if (!directory.exists) return;
    for (const entry of directory.list()) {
      if (entry instanceof File && getAgeMs(entry) >= minimumAgeMs) entry.delete();
    }
  },
};
