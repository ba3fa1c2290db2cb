import { v4 as createId } from 'uuid';
import { listNameSchema } from '../../domain/schemas';
import { insertLists } from '../../storage/repositories/lists';
import { commitChange } from '../commitChange';
import type { Diary } from '../diary';

/** Resolves to the new list's id. */
export async function createList(
  diary: Diary,
  name: string,
  placeIds: readonly string[] = [],
): Promise<string> {
  const list = {
    id: createId(),
    name: listNameSchema.parse(name),
    placeIds: [...placeIds],
  };
  await commitChange(diary, async ({ connection, timestamp }) => {
    await insertLists(connection, [{ ...list, createdAt: timestamp }]);
    return { lists: true };
  });
  return list.id;
}
