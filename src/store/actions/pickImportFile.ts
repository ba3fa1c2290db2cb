import {
  MAX_IMPORT_BYTES,
  type ImportError,
  type ParsedImport,
} from '../../domain/importing/types';
import { parseImportFile } from '../../domain/parseImportFile';
import { fail, type Result } from '../../domain/result';
import type { Diary } from '../diary';

interface PickedImportFile {
  fileName: string;
  parsed: Result<ParsedImport, ImportError>;
}

/** Lets the user pick a file, parses it and removes its copy. Resolves to null if the user cancels. */
export async function pickImportFile(
  diary: Diary,
): Promise<PickedImportFile | null> {
  const { documentPicker, fileSystem } = diary.services;
  const picked = await documentPicker.pickDocument();
  if (!picked) {
    return null;
  }
  const { name: fileName, path } = picked;
  try {
    const parsed =
      (await fileSystem.getByteCount(path)) > MAX_IMPORT_BYTES
        ? fail('fileTooLarge')
        : parseImportFile(fileName, await fileSystem.readBytes(path));
    return { fileName, parsed };
  } finally {
    await fileSystem.remove(path);
  }
}
