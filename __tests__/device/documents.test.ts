import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { documentWriterModule } from '../../modules/document-writer';
import { documents } from '../../src/device/documents';
import { HOUR_MS } from '../../src/domain/calendar/duration';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('../../modules/document-writer', () => ({
  documentWriterModule: { createDocument: jest.fn(), writeDocument: jest.fn() },
}));

const BYTES = Uint8Array.of(1, 2, 3);

beforeEach(async () => {
  jest.restoreAllMocks();
  for (const mock of [getDocumentAsync, shareAsync, ...Object.values(documentWriterModule)]) {
    jest.mocked(mock).mockReset();
  }
  await documents.deleteCachedDocuments(0);
});

describe('pickDocument', () => {
  function pickAsset(size) {
    const assets = [
      { name: 'backup', uri: 'content://provider/document/1', size, lastModified: 0 },
    ];
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });
    return documents.pickDocument();
  }

  it('reports the size without copying or reading the file', async () => {
    const readBytes = jest.spyOn(File.prototype, 'bytes');
    expect(await pickAsset(5e9)).toMatchObject({ name: 'backup', sizeBytes: 5e9 });
    expect(getDocumentAsync).toHaveBeenCalledWith({ type: '*/*', copyToCacheDirectory: false });
    expect(readBytes).not.toHaveBeenCalled();
  });

  it('rejects a file of unknown size', async () => {
    await expect(pickAsset(null)).rejects.toThrow('reports no size');
  });

  it('returns null when the user cancels', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
    expect(await documents.pickDocument()).toBeNull();
  });
});

describe('saveDocument', () => {
  it('writes to the chosen document', async () => {
    jest.mocked(documentWriterModule.createDocument).mockResolvedValue('content://chosen');
    expect(await documents.saveDocument('backup', BYTES)).toBe('saved');
    expect(documentWriterModule.writeDocument).toHaveBeenCalledWith('content://chosen', BYTES);
  });

  it('writes nothing when the user cancels', async () => {
    jest.mocked(documentWriterModule.createDocument).mockResolvedValue(null);
    expect(await documents.saveDocument('backup', BYTES)).toBe('cancelled');
    expect(documentWriterModule.writeDocument).not.toHaveBeenCalled();
  });

  it('rejects when the write fails', async () => {
    jest.mocked(documentWriterModule.createDocument).mockResolvedValue('content://chosen');
    jest.mocked(documentWriterModule.writeDocument).mockRejectedValue(new Error('ENOSPC'));
    await expect(documents.saveDocument('backup', BYTES)).rejects.toThrow('ENOSPC');
  });
});

describe('shared copies', () => {
  async function shareFile() {
    await documents.shareDocument('backup', BYTES);
    return new File(jest.mocked(shareAsync).mock.calls[0][0]);
  }

  it('shares a file that holds the bytes', async () => {
    expect(await (await shareFile()).bytes()).toEqual(BYTES);
  });

  it('shares nothing after a partial write', async () => {
    const { write } = File.prototype;
    jest.spyOn(File.prototype, 'write').mockImplementation(function (this: File) {
      write.call(this, BYTES.slice(0, 2));
    });
    await expect(documents.shareDocument('backup', BYTES)).rejects.toThrow('Wrote 2 of 3 bytes');
    expect(shareAsync).not.toHaveBeenCalled();
  });

  it.each([
    ['keeps a copy younger than minimumAgeMs', HOUR_MS - 1, true],
    ['deletes a copy as old as minimumAgeMs', HOUR_MS, false],
    ['deletes a copy after the clock moved back', -HOUR_MS, false],
  ])('%s', async (_, elapsedMs, expectedExists) => {
    const file = await shareFile();
    jest.spyOn(Date, 'now').mockReturnValue(file.lastModified + elapsedMs);
    await documents.deleteCachedDocuments(HOUR_MS);
    expect(file.exists).toBe(expectedExists);
  });
});
