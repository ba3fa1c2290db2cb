import { appendToGroup } from './collections';
import { isWithinRadius } from './geo';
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

interface DuplicateIndex<Indexed> {
  add(place: Indexed): void;
  findDuplicate(candidate: PlaceIdentity): Indexed | null;
}

/** Answers `isDuplicate` for many candidates without comparing every pair. */
export function createDuplicateIndex<Indexed extends PlaceIdentity>(
  places: Iterable<Indexed>,
): DuplicateIndex<Indexed> {
  const buckets = new Map<string, Indexed[]>();

  function getBucketKeys(place: PlaceIdentity, bandOffsets: number[]) {
    const keys = place.sourceRef === null ? [] : [`source ${place.sourceRef}`];
    if (place.location) {
      const band = Math.floor(place.location.lat * LATITUDE_BANDS_PER_DEGREE);
      const nameKey = toMatchKey(place.name);
      keys.push(...bandOffsets.map(offset => `${band + offset} ${nameKey}`));
    }
    return keys;
  }

  function add(place: Indexed) {
    for (const key of getBucketKeys(place, [0])) {
      appendToGroup(buckets, key, place);
    }
  }

  function findDuplicate(candidate: PlaceIdentity) {
    for (const key of getBucketKeys(candidate, [0, -1, 1])) {
      const match = buckets
        .get(key)
        ?.find(place => isDuplicate(place, candidate));
      if (match) {
        return match;
      }
    }
    return null;
  }

  for (const place of places) {
    add(place);
  }
  return { add, findDuplicate };
}
