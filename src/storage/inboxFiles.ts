import { inboxItemSchema, type InboxItem } from '../domain/inboxItem';
import type { FileSystem } from '../services/files';

export interface InboxFile {
  path: string;
  item: InboxItem;
}

async function readInboxItem(fileSystem: FileSystem, path: string) {
  return inboxItemSchema.parse(JSON.parse(await fileSystem.readText(path)));
}

/**
 * Reads the finished shares, oldest first; a share that is still being written ends in `.tmp`.
 * An unreadable file is renamed, so that it is kept and reported once.
 */
export async function readInbox(
  fileSystem: FileSystem,
): Promise<{ files: InboxFile[]; unreadableCount: number }> {
  const directory = await fileSystem.getInboxDirectory();
  const entries = await fileSystem.listDirectory(directory);
  const files: InboxFile[] = [];
  let unreadableCount = 0;
  for (const { path } of entries.filter(({ name }) => name.endsWith('.json'))) {
    try {
      files.push({ path, item: await readInboxItem(fileSystem, path) });
    } catch {
      unreadableCount += 1;
      await Promise.allSettled([
        fileSystem.moveFile(path, `${path}.unreadable`),
      ]);
    }
  }
  files.sort(
    (first, second) =>
      Date.parse(first.item.sharedAt) - Date.parse(second.item.sharedAt),
  );
  return { files, unreadableCount };
}

/** Never rejects: a merged file that stays behind is recognised by its id and removed later. */
export async function removeInboxFile(
  fileSystem: FileSystem,
  file: InboxFile,
): Promise<void> {
  await Promise.allSettled([fileSystem.remove(file.path)]);
}
