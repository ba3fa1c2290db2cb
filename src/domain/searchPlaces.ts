import type { Place } from './place';
import { toSearchKey, toSearchTerms } from './text';

interface SearchKeys {
  name: string;
  /** The name, cuisines, area and note. */
  fullText: string;
}

/** An edit replaces the `Place` object, so an entry is never stale. */
const searchKeysByPlace = new WeakMap<Place, SearchKeys>();

function getSearchKeys(place: Place): SearchKeys {
  let keys = searchKeysByPlace.get(place);
  if (!keys) {
    const name = toSearchKey(place.name);
    const details = toSearchKey(
      `${place.cuisines.join(' ')} ${place.areaName ?? ''} ${place.note}`,
    );
    keys = { name, fullText: `${name} ${details}` };
    searchKeysByPlace.set(place, keys);
  }
  return keys;
}

/**
 * Returns the places whose name, cuisines, area and note contain every term of `query`.
 * Names that start with `query` come first, then names that contain every term, then the
 * rest; each group keeps the order of `places`. A blank `query` matches every place.
 */
export function searchPlaces(places: readonly Place[], query: string): Place[] {
  const terms = toSearchTerms(query);
  if (terms.length === 0) {
    return [...places];
  }

  const phrase = terms.join(' ');
  const containsEveryTerm = (key: string) =>
    terms.every(term => key.includes(term));
  const prefixMatches: Place[] = [];
  const nameMatches: Place[] = [];
  const otherMatches: Place[] = [];
  for (const place of places) {
    const { name, fullText } = getSearchKeys(place);
    if (!containsEveryTerm(fullText)) {
      continue;
    }
    if (name.startsWith(phrase)) {
      prefixMatches.push(place);
    } else if (containsEveryTerm(name)) {
      nameMatches.push(place);
    } else {
      otherMatches.push(place);
    }
  }
  return prefixMatches.concat(nameMatches, otherMatches);
}
