import { v4 as createId } from 'uuid';
import type { SharedList } from '../../domain/listLink';
import type { PlaceRecord } from '../../domain/place';
import { insertPlaceId } from '../../domain/placeList';
import { planListImport } from '../../domain/planListImport';
import { listNameSchema } from '../../domain/schemas';
import {
  deleteListRow,
  insertLists,
  replaceListPlaces,
  updateListName,
} from '../../storage/repositories/lists';
import { insertPlaces } from '../../storage/repositories/places';
import { commitChange } from '../commitChange';
import type { Diary } from '../diary';
import { runInBackground } from '../runInBackground';
import { getAllPlaces } from '../selectors';
import { resolveMissingAreas } from './areas';
import { createPlaceRecord } from './places';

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

export async function renameList(
  diary: Diary,
  listId: string,
  name: string,
): Promise<void> {
  const validName = listNameSchema.parse(name);
  await commitChange(diary, async ({ connection }) => {
    await updateListName(connection, listId, validName);
    return { lists: true };
  });
}

/** Keeps the list's places. */
export async function deleteList(diary: Diary, listId: string): Promise<void> {
  await commitChange(diary, async ({ connection }) => {
    await deleteListRow(connection, listId);
    return { lists: true };
  });
}

async function editListPlaces(
  diary: Diary,
  listId: string,
  edit: (placeIds: readonly string[]) => string[],
): Promise<void> {
  await commitChange(diary, async ({ connection, state }) => {
    const list = state.lists.find(({ id }) => id === listId);
    if (!list) {
      throw new Error(`No list has listId "${listId}".`);
    }
    await replaceListPlaces(connection, listId, edit(list.placeIds));
    return { lists: true };
  });
}

/** Appends those of `placeIds` that the list does not have. */
export function addPlacesToList(
  diary: Diary,
  listId: string,
  placeIds: readonly string[],
): Promise<void> {
  return editListPlaces(diary, listId, listedIds => [
    ...listedIds,
    ...placeIds,
  ]);
}

export function removePlaceFromList(
  diary: Diary,
  listId: string,
  placeId: string,
): Promise<void> {
  return editListPlaces(diary, listId, listedIds =>
    listedIds.filter(listedId => listedId !== placeId),
  );
}

/** Moves the place to `index`, or inserts it there if the list does not have it. */
export function setListPlaceIndex(
  diary: Diary,
  listId: string,
  placeId: string,
  index: number,
): Promise<void> {
  return editListPlaces(diary, listId, listedIds =>
    insertPlaceId(listedIds, placeId, index),
  );
}

/**
 * Adds the list and, as Want, its places that the diary lacks. Their areas resolve afterwards.
 * Resolves to the id of the new list, or of the list that an earlier import created.
 */
export async function importList(
  diary: Diary,
  sharedList: SharedList,
): Promise<string> {
  const { listId } = await commitChange(
    diary,
    async ({ connection, state, timestamp }) => {
      const plan = planListImport(sharedList, getAllPlaces(state), state.lists);
      if (plan.savedList) {
        return { listId: plan.savedList.id, lists: false };
      }
      const places: PlaceRecord[] = plan.entries.map(
        ({ draft, savedPlace }) =>
          savedPlace ?? createPlaceRecord(draft, timestamp),
      );
      const newPlaces = places.filter(place => !state.places.has(place.id));
      const list = {
        id: createId(),
        name: plan.name,
        // Two of the link's places can match one saved place.
        placeIds: [...new Set(places.map(place => place.id))],
        createdAt: timestamp,
      };
      await insertPlaces(connection, newPlaces);
      await insertLists(connection, [list]);
      return {
        listId: list.id,
        knownState: { lists: [...state.lists, list] },
        placeIds: newPlaces.map(place => place.id),
      };
    },
  );
  runInBackground(resolveMissingAreas(diary));
  return listId;
}
