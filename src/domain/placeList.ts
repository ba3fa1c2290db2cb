import { toMatchKey } from './text';

export const MAX_LIST_NAME_LENGTH = 40;

export interface PlaceList {
  id: string;
  name: string;
  /** In the user's order. */
  placeIds: string[];
  createdAt: string;
}

export function findListByName(
  lists: readonly PlaceList[],
  name: string,
): PlaceList | null {
  const nameKey = toMatchKey(name);
  return lists.find(list => toMatchKey(list.name) === nameKey) ?? null;
}

/** Returns `placeIds` with `placeId` at `index`, whether or not they already include it. */
export function insertPlaceId(
  placeIds: readonly string[],
  placeId: string,
  index: number,
): string[] {
  const otherIds = placeIds.filter(otherId => otherId !== placeId);
  return [...otherIds.slice(0, index), placeId, ...otherIds.slice(index)];
}
