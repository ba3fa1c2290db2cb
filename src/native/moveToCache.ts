import { v4 as createUuid } from 'uuid';
import { getFileName } from '../services/paths';
import { fileSystem } from './fileSystem';

/** Moves a library's temporary file to a unique path in `cacheDirectory`, keeping its extension. */
export async function moveToCache(sourcePath: string): Promise<string> {
  const extension = /\.\w+$/.exec(getFileName(sourcePath))?.[0] ?? '';
  const targetPath = `${fileSystem.cacheDirectory}/${createUuid()}${extension}`;
  await fileSystem.moveFile(sourcePath, targetPath);
  return targetPath;
}
