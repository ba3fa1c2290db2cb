import { v4 as createId } from 'uuid';
import type { InboxItem } from '../src/domain/inboxItem';
import type { Diary } from '../src/store/diary';

export function createInboxItem(fields: Partial<InboxItem> = {}): InboxItem {
  return {
    version: 1,
    id: createId(),
    name: '',
    status: 'want',
    note: '',
    sharedAt: '2027-01-09T12:00:00Z',
    ...fields,
  };
}

export async function writeInboxFile(
  { services: { fileSystem } }: Diary,
  fileName: string,
  content: string,
): Promise<void> {
  const directory = await fileSystem.getInboxDirectory();
  await fileSystem.makeDirectory(directory);
  await fileSystem.writeText(`${directory}/${fileName}`, content);
}

/** Writes a share as the native share sheet does. */
export function sharePlace(
  diary: Diary,
  fields: Partial<InboxItem>,
): Promise<void> {
  const item = createInboxItem(fields);
  return writeInboxFile(diary, `${item.id}.json`, JSON.stringify(item));
}

export async function listInboxFileNames({
  services: { fileSystem },
}: Diary): Promise<string[]> {
  const directory = await fileSystem.getInboxDirectory();
  return (await fileSystem.listDirectory(directory)).map(entry => entry.name);
}
