import type { FileSystem } from '../services/files';

/** Covers file system overhead and leaves the database room to work. */
const RESERVED_BYTE_COUNT = 50 * 1024 * 1024;

export async function hasFreeSpace(
  fileSystem: FileSystem,
  requiredByteCount: number,
): Promise<boolean> {
  const freeByteCount = await fileSystem.getFreeByteCount();
  return freeByteCount >= requiredByteCount + RESERVED_BYTE_COUNT;
}
