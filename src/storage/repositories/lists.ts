import { groupByKey } from '../../domain/collections';
import type { PlaceList } from '../../domain/placeList';
import type { SqlConnection } from '../../services/database';
import { insertRows, selectRows, updateRow } from '../sql';

/** In the order in which they were created. */
export async function selectLists(
  connection: SqlConnection,
): Promise<PlaceList[]> {
  const lists = await selectRows<Omit<PlaceList, 'placeIds'>>(
    connection,
    'SELECT id, name, created_at AS createdAt FROM lists ORDER BY rowid',
  );
  const entries = await selectRows<{ list_id: string; place_id: string }>(
    connection,
    'SELECT list_id, place_id FROM list_places ORDER BY list_id, sort_index',
  );
  const entriesByListId = groupByKey(entries, entry => entry.list_id);
  return lists.map(list => ({
    ...list,
    placeIds: (entriesByListId.get(list.id) ?? []).map(entry => entry.place_id),
  }));
}

function toEntryRows(listId: string, placeIds: readonly string[]) {
  return [...new Set(placeIds)].map((placeId, sortIndex) => ({
    list_id: listId,
    place_id: placeId,
    sort_index: sortIndex,
  }));
}

export async function insertLists(
  connection: SqlConnection,
  lists: readonly PlaceList[],
): Promise<void> {
  await insertRows(
    connection,
    'lists',
    lists.map(list => ({
      id: list.id,
      name: list.name,
      created_at: list.createdAt,
    })),
  );
  await insertRows(
    connection,
    'list_places',
    lists.flatMap(list => toEntryRows(list.id, list.placeIds)),
  );
}

/** Makes `placeIds`, without repeats, the content of the list. */
export async function replaceListPlaces(
  connection: SqlConnection,
  listId: string,
  placeIds: readonly string[],
): Promise<void> {
  await connection.execute('DELETE FROM list_places WHERE list_id = ?', [
    listId,
  ]);
  await insertRows(connection, 'list_places', toEntryRows(listId, placeIds));
}

export function updateListName(
  connection: SqlConnection,
  listId: string,
  name: string,
): Promise<void> {
  return updateRow(connection, 'lists', { id: listId, name });
}

/** Also deletes the list's entries. */
export async function deleteListRow(
  connection: SqlConnection,
  listId: string,
): Promise<void> {
  await connection.execute('DELETE FROM lists WHERE id = ?', [listId]);
}
