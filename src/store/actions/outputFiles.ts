import dayjs from 'dayjs';
import { discardFiles } from '../../storage/discardFiles';
import { createTemporaryDirectory } from '../../storage/temporaryFiles';
import type { Diary } from '../diary';

const MIME_TYPES = { zip: 'application/zip', csv: 'text/csv' };

/** A backup or an export, alone in a temporary directory until the user shares or saves it. */
export interface OutputFile {
  name: string;
  path: string;
  directory: string;
  mimeType: string;
  byteCount: number;
}

export type Destination = 'shareSheet' | 'files';

/** Never rejects: the next launch removes what is left. */
export async function discardOutputFile(
  diary: Diary,
  { directory }: Pick<OutputFile, 'directory'>,
): Promise<void> {
  await discardFiles(diary.services.fileSystem, [directory]);
}

/** Calls `write` to create `platemark-<subject>-<today>.<extension>`. A failure leaves no file behind. */
export async function createOutputFile(
  diary: Diary,
  subject: string,
  extension: keyof typeof MIME_TYPES,
  write: (path: string, directory: string) => Promise<void>,
): Promise<OutputFile> {
  const { clock, fileSystem } = diary.services;
  const today = dayjs(clock.now()).format('YYYY-MM-DD');
  const name = `platemark-${subject}-${today}.${extension}`;
  const directory = await createTemporaryDirectory(fileSystem);
  const path = `${directory}/${name}`;
  try {
    await write(path, directory);
    const byteCount = await fileSystem.getByteCount(path);
    return {
      name,
      path,
      directory,
      mimeType: MIME_TYPES[extension],
      byteCount,
    };
  } catch (error) {
    await discardOutputFile(diary, { directory });
    throw error;
  }
}

/** Resolves to false if the user cancels, and `file` can then be delivered again. */
export async function deliverOutputFile(
  diary: Diary,
  file: OutputFile,
  destination: Destination,
): Promise<boolean> {
  const { documentPicker, shareSheet } = diary.services;
  if (destination === 'shareSheet') {
    // The receiving app can read the file at any later time, so it stays until the next launch.
    return shareSheet.shareFiles([file.path], file.mimeType);
  }
  const isSaved = await documentPicker.saveDocument(file.path, file.mimeType);
  if (isSaved) {
    await discardOutputFile(diary, file);
  }
  return isSaved;
}
