import { appendToGroup } from './collections';
import { isWithinRadius, type Coordinates } from './geo';
import type { PlaceDraft } from './place';
import { toMatchKey } from './text';

const DUPLICATE_RADIUS_METERS = 50;

/** A band is 111 m high, so a duplicate lies in the same band or an adjacent one. */
const LATITUDE_BANDS_PER_DEGREE = 1000;

type PlaceIdentity = Pick<PlaceDraft, 'name' | 'location' | 'sourceRef'>;

/**
 * Pinned places match within 50 m, by name or by `sourceRef`. If either has no pin,
 * they match by `sourceRef` alone, where null matches nothing.
 */
export function isDuplicate(
  first: PlaceIdentity,
  second: PlaceIdentity,
): boolean {
  const hasSameSource =
    first.sourceRef !== null && first.sourceRef === second.sourceRef;
  if (!first.location || !second.location) {
    return hasSameSource;
  }
  return (
    isWithinRadius(first.location, second.location, DUPLICATE_RADIUS_METERS) &&
    (hasSameSource || toMatchKey(first.name) === toMatchKey(second.name))
  );
}

function getBandIndex({ lat }: Coordinates): number {
  return Math.floor(lat * LATITUDE_BANDS_PER_DEGREE);
}

/** The `places` that are close enough to one of a few `locations` to be its duplicate. Compares no names. */
export function filterPlacesInDuplicateRadius<Filtered extends PlaceIdentity>(
  places: readonly Filtered[],
  locations: readonly Coordinates[],
): Filtered[] {
  const locationsByBand = new Map<number, Coordinates[]>();
  for (const location of locations) {
    for (const offset of [-1, 0, 1]) {
      appendToGroup(locationsByBand, getBandIndex(location) + offset, location);
    }
  }
  return places.filter(
    ({ location }) =>
      location &&
      locationsByBand
        .get(getBandIndex(location))
        ?.some(other =>
          isWithinRadius(location, other, DUPLICATE_RADIUS_METERS),
        ),
  );
}

interface DuplicateIndex<Indexed> {
  add(place: Indexed): void;
  findDuplicate(candidate: PlaceIdentity): Indexed | null;
}

/** Answers `isDuplicate` for many candidates without comparing every pair. */
export function createDuplicateIndex<Indexed extends PlaceIdentity>(
  places: Iterable<Indexed>,
): DuplicateIndex<Indexed> {
  const placesBySourceRef = new Map<string, Indexed[]>();
  /** For each latitude band, its places by the match key of their name. */
  const bands = new Map<number, Map<string, Indexed[]>>();

  function add(place: Indexed) {
    if (place.sourceRef !== null) {
      appendToGroup(placesBySourceRef, place.sourceRef, place);
    }
    if (place.location) {
      const bandIndex = getBandIndex(place.location);
      const band = bands.get(bandIndex) ?? new Map<string, Indexed[]>();
      bands.set(bandIndex, band);
      appendToGroup(band, toMatchKey(place.name), place);
    }
  }

  function findDuplicate(candidate: PlaceIdentity) {
    const { name, location, sourceRef } = candidate;
    const isMatch = (place: Indexed) => isDuplicate(place, candidate);
    const sourceMatch =
      sourceRef === null
        ? undefined
        : placesBySourceRef.get(sourceRef)?.find(isMatch);
    if (sourceMatch || !location) {
      return sourceMatch ?? null;
    }
    const bandIndex = getBandIndex(location);
    const nameKey = toMatchKey(name);
    const findInBand = (index: number) =>
      bands.get(index)?.get(nameKey)?.find(isMatch);
    return (
      findInBand(bandIndex) ??
      findInBand(bandIndex - 1) ??
      findInBand(bandIndex + 1) ??
      null
    );
  }

  for (const place of places) {
    add(place);
  }
  return { add, findDuplicate };
}
