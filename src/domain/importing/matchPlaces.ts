import { createDuplicateIndex, isDuplicate } from '../duplicates';
import { UNNAMED_PLACE_NAME, type PlaceRecord } from '../place';
import { isNameRef } from '../sourceRef';
import { mergeImportedPlace } from './joinPlaces';
import type { ImportedPlace } from './types';

export interface MatchedPlace<Saved> {
  /** The index of the first of the parsed places that were merged into `place`. */
  index: number;
  place: ImportedPlace;
  savedPlace: Saved | null;
}

type IndexedPlace = Omit<MatchedPlace<never>, 'savedPlace'>;

function getIdentity({ name, location, sourceRef }: ImportedPlace) {
  return { name: name ?? UNNAMED_PLACE_NAME, location, sourceRef };
}

/** Each id of our own export is a distinct place, because the user may have kept two duplicates. */
function mergeDuplicates(places: readonly ImportedPlace[]): IndexedPlace[] {
  const distinctPlaces: IndexedPlace[] = [];
  const placesById = new Map<string, ImportedPlace>();
  const duplicateIndex = createDuplicateIndex<
    ReturnType<typeof getIdentity> & { place: ImportedPlace }
  >([]);
  places.forEach((original, index) => {
    const { name, location, sourceRef } = getIdentity(original);
    const { platemarkId } = original;
    const duplicate =
      platemarkId === null
        ? duplicateIndex.findDuplicate({ name, location, sourceRef })?.place
        : placesById.get(platemarkId);
    if (duplicate) {
      mergeImportedPlace(duplicate, original);
      return;
    }
    const place = { ...original };
    distinctPlaces.push({ index, place });
    duplicateIndex.add({ name, location, sourceRef, place });
    if (platemarkId !== null) {
      placesById.set(platemarkId, place);
    }
  });
  return distinctPlaces;
}

/** An id identifies a saved place even after the user has moved or renamed it. */
function createIdLookup<Saved extends PlaceRecord>(
  savedPlaces: readonly Saved[],
): (place: ImportedPlace) => Saved | undefined {
  const placesById = new Map<string | null, Saved>();
  const placesByProviderId = new Map<string | null, Saved>();
  for (const saved of savedPlaces) {
    const { id, sourceRef } = saved;
    placesById.set(id, saved);
    if (sourceRef && !isNameRef(sourceRef)) {
      placesByProviderId.set(
        sourceRef,
        placesByProviderId.get(sourceRef) ?? saved,
      );
    }
  }
  return ({ platemarkId, sourceRef }) =>
    placesById.get(platemarkId) ?? placesByProviderId.get(sourceRef);
}

/** Merges the duplicates among `places`, and pairs the result with `savedPlaces`, each at most once. */
export function matchPlaces<Saved extends PlaceRecord>(
  places: readonly ImportedPlace[],
  savedPlaces: readonly Saved[],
): MatchedPlace<Saved>[] {
  const findById = createIdLookup(savedPlaces);
  const duplicateIndex = createDuplicateIndex(savedPlaces);
  const matches: MatchedPlace<Saved>[] = [];
  const placesBySaved = new Map<Saved | null, ImportedPlace>();

  for (const { index, place } of mergeDuplicates(places)) {
    const identity = getIdentity(place);
    const savedPlace =
      findById(place) ?? duplicateIndex.findDuplicate(identity);
    const earlierPlace = savedPlace && placesBySaved.get(savedPlace);
    if (!earlierPlace) {
      placesBySaved.set(savedPlace, place);
      matches.push({ index, place, savedPlace });
    } else if (
      // A saved place without a pin matches every branch in its city, but takes the first one's pin.
      savedPlace.location ||
      isDuplicate(getIdentity(earlierPlace), identity)
    ) {
      mergeImportedPlace(earlierPlace, place);
    } else {
      matches.push({ index, place, savedPlace: null });
    }
  }
  return matches;
}
