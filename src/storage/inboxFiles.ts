import { inboxItemSchema, type InboxItem } from '../domain/inboxItem';
import type { FileSystem } from '../services/files';
import { discardFiles } from './discardFiles';

export interface InboxFile {
  path: string;
  item: InboxItem;
}

interface InboxContent {
  files: InboxFile[];
  /** Files whose content is invalid. Each is renamed, so that it is kept and reported once. */
  unreadableCount: number;
  /** Files that the file system failed to read. They stay for the next attempt. */
  failedCount: number;
}

function parseInboxItem(bytes: Uint8Array): InboxItem | null {
  try {
    return inboxItemSchema.parse(JSON.parse(new TextDecoder().decode(bytes)));
  } catch {
    return null;
  }
}

/** Reads the finished shares, oldest first; a share that is still being written ends in `.tmp`. */
export async function readInbox(fileSystem: FileSystem): Promise<InboxContent> {
  const directory = await fileSystem.getInboxDirectory();
  const entries = await fileSystem.listDirectory(directory);
  const files: InboxFile[] = [];
  let unreadableCount = 0;
  let failedCount = 0;
  for (const { path } of entries.filter(({ name }) => name.endsWith('.json'))) {
    // `readText` would reject for invalid UTF-8 as it does for an I/O error.
    const bytes = await fileSystem.readBytes(path).catch(() => null);
    const item = bytes && parseInboxItem(bytes);
    if (item) {
      files.push({ path, item });
    } else if (bytes) {
      unreadableCount += 1;
      await Promise.allSettled([
        fileSystem.moveFile(path, `${path}.unreadable`),
      ]);
    } else {
      failedCount += 1;
    }
  }
  files.sort(
    (first, second) =>
      Date.parse(first.item.sharedAt) - Date.parse(second.item.sharedAt),
  );
  return { files, unreadableCount, failedCount };
}

/** Never rejects: a merged file that stays behind is recognised by its id and removed later. */
export async function removeInboxFile(
  fileSystem: FileSystem,
  file: InboxFile,
): Promise<void> {
  await discardFiles(fileSystem, [file.path]);
}
