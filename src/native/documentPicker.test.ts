import fs from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { Platform } from 'react-native';
import { documentPickerModule } from '../../test/native/documentModules';
import { directories, writeTestFile } from '../../test/native/fileSystemModule';
import { documentPicker } from './documentPicker';

const cancellation = { code: 'OPERATION_CANCELED' };

describe('pickDocument', () => {
  beforeEach(() => {
    const copyPath = writeTestFile(`${directories.caches}/1f/document`, 'a,b');
    documentPickerModule.pick.mockResolvedValue([
      { uri: 'content://documents/7', name: 'Кафе.csv', type: 'text/csv' },
    ]);
    documentPickerModule.keepLocalCopy.mockResolvedValue([
      { status: 'success', localUri: pathToFileURL(copyPath).href },
    ]);
  });

  it('returns the original name and a readable copy', async () => {
    const document = await documentPicker.pickDocument();

    expect(document?.name).toBe('Кафе.csv');
    expect(fs.readFileSync(document?.path ?? '', 'utf8')).toBe('a,b');
  });

  it('leaves nothing but the copy in the cache', async () => {
    const document = await documentPicker.pickDocument();

    expect(fs.readdirSync(directories.caches)).toEqual([
      path.basename(document?.path ?? ''),
    ]);
  });

  it('resolves to null when the user cancels', async () => {
    documentPickerModule.pick.mockRejectedValue(cancellation);

    expect(await documentPicker.pickDocument()).toBeNull();
  });

  it('rejects when the dialog fails', async () => {
    documentPickerModule.pick.mockRejectedValue(new Error('No activity'));

    await expect(documentPicker.pickDocument()).rejects.toThrow('No activity');
  });

  it('rejects when the library resolves with a copy error', async () => {
    documentPickerModule.keepLocalCopy.mockResolvedValue([
      { status: 'error', copyError: 'ENOSPC' },
    ]);

    await expect(documentPicker.pickDocument()).rejects.toThrow('ENOSPC');
  });
});

describe('saveDocument', () => {
  const openDialog =
    Platform.OS === 'ios'
      ? documentPickerModule.writeDocuments
      : documentPickerModule.saveDocument;
  const saveBackup = () =>
    documentPicker.saveDocument('/cache/My diary.zip', 'application/zip');

  beforeEach(() => {
    documentPickerModule.saveDocument.mockResolvedValue({});
    documentPickerModule.writeDocuments.mockResolvedValue([{ error: null }]);
  });

  it('offers a copy of the file under its own name', async () => {
    expect(await saveBackup()).toBe(true);
    expect(openDialog).toHaveBeenCalledWith({
      sourceUris: ['file:///cache/My%20diary.zip'],
      fileName: 'My diary.zip',
      mimeType: 'application/zip',
      copy: true,
    });
  });

  it('resolves to false when the user cancels', async () => {
    openDialog.mockRejectedValue(cancellation);

    expect(await saveBackup()).toBe(false);
  });

  it('rejects when the library resolves with a write error', async () => {
    documentPickerModule.writeDocuments.mockResolvedValue([
      { error: 'No data was copied' },
    ]);

    await expect(saveBackup()).rejects.toThrow('No data was copied');
  });
});
