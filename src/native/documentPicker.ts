import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';
import type { DocumentPicker } from '../services/files';
import { getFileName, getParentDirectory } from '../services/paths';
import { fileSystem } from './fileSystem';
import { toFileUri, toPath } from './fileUri';
import { moveToCache } from './moveToCache';

/** The provider's file name can be absent, or invalid as a path segment. */
const LOCAL_FILE_NAME = 'document';

/** Resolves to null where the library rejects to report a cancelled dialog. */
async function catchCancellation<Value>(
  dialog: Promise<Value>,
): Promise<Value | null> {
  try {
    return await dialog;
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return null;
    }
    throw error;
  }
}

async function copyToCache(uri: string): Promise<string> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: LOCAL_FILE_NAME }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`Copying the picked document failed: ${copy.copyError}`);
  }
  // The library creates a directory per copy, and the caller removes only the file.
  const copyPath = toPath(copy.localUri);
  const path = await moveToCache(copyPath);
  await fileSystem.remove(getParentDirectory(copyPath));
  return path;
}

export const documentPicker: DocumentPicker = {
  async pickDocument() {
    const documents = await catchCancellation(pick());
    if (!documents) {
      return null;
    }
    const [{ name, uri }] = documents;
    return { name: name ?? LOCAL_FILE_NAME, path: await copyToCache(uri) };
  },

  async saveDocument(path, mimeType) {
    const documents = await catchCancellation(
      saveDocuments({
        sourceUris: [toFileUri(path)],
        fileName: getFileName(path),
        mimeType,
        // By default, iOS moves the source file.
        copy: true,
      }),
    );
    if (!documents) {
      return false;
    }
    const [{ error }] = documents;
    if (error) {
      throw new Error(`Saving ${path} failed: ${error}`);
    }
    return true;
  },
};
