import { splitIntoChunks } from '../../domain/collections';
import { areCoordinatesEqual } from '../../domain/geo';
import type { Place, PlaceDraft } from '../../domain/place';
import { updatePlaceAreaName } from '../../storage/repositories/places';
import { commitChange } from '../commitChange';
import type { Diary } from '../diary';
import { getAllPlaces } from '../selectors';

/** Bounds the time for which one transaction blocks the user's own actions. */
const PLACES_PER_TRANSACTION = 200;

/** The area of `place`: its own, else the gazetteer's. Null while offline or if the lookup fails. */
export async function findArea(
  diary: Diary,
  { areaName, location }: Pick<PlaceDraft, 'areaName' | 'location'>,
): Promise<string | null> {
  if (areaName !== null || !location || !diary.store.getState().isOnline) {
    return areaName;
  }
  return diary.placeSearch.findAreaName(location).catch(() => null);
}

async function resolveAreas(
  diary: Diary,
  places: readonly Place[],
): Promise<void> {
  const resolved: Place[] = [];
  for (const place of places) {
    const areaName = await findArea(diary, place);
    if (areaName !== null) {
      resolved.push({ ...place, areaName });
    }
  }
  if (resolved.length === 0) {
    return;
  }
  await commitChange(diary, async ({ connection, state }) => {
    // The user may have edited, moved or deleted a place during the lookups.
    const unchanged = resolved.filter(({ id, location }) => {
      const current = state.places.get(id);
      return (
        current?.areaName === null &&
        areCoordinatesEqual(current.location, location)
      );
    });
    for (const { id, areaName } of unchanged) {
      await updatePlaceAreaName(connection, id, areaName);
    }
    return { placeIds: unchanged.map(place => place.id) };
  });
}

/** Looks up the area of every pinned place that has none. Does nothing while offline. */
export async function resolveMissingAreas(diary: Diary): Promise<void> {
  const places = getAllPlaces(diary.store.getState()).filter(
    place => place.location && place.areaName === null,
  );
  for (const chunk of splitIntoChunks(places, PLACES_PER_TRANSACTION)) {
    await resolveAreas(diary, chunk);
  }
}
