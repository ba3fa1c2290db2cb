import { groupByKey } from './collections';
import { memoizeByIdentity } from './memoize';
import type { Place } from './place';
import { toSearchKey, toSearchTerms } from './text';

interface SearchEntry {
  place: Place;
  name: string;
  /** The name, cuisines, area and note. */
  fullText: string;
}

interface Search {
  phrase: string;
  matches: readonly SearchEntry[];
}

/** An edit replaces the `Place` object, so an entry is never stale. */
const getSearchEntry = memoizeByIdentity((place: Place): SearchEntry => {
  const name = toSearchKey(place.name);
  const details = toSearchKey(
    `${place.cuisines.join(' ')} ${place.areaName ?? ''} ${place.note}`,
  );
  return { place, name, fullText: `${name} ${details}` };
});

const listSearchEntries = memoizeByIdentity((places: readonly Place[]) =>
  places.map(getSearchEntry),
);

const lastSearchByPlaces = new WeakMap<readonly Place[], Search>();

/** Does the part of a search that is the same for every query. Calling it is optional. */
export function prepareSearchKeys(places: readonly Place[]): void {
  places.forEach(getSearchEntry);
}

/** A query that extends the last one can only narrow the result, so it scans the last matches instead of every place. */
function findMatches(places: readonly Place[], terms: readonly string[]) {
  const phrase = terms.join(' ');
  const lastSearch = lastSearchByPlaces.get(places);
  let matches =
    lastSearch && phrase.startsWith(lastSearch.phrase)
      ? lastSearch.matches
      : listSearchEntries(places);
  for (const term of terms) {
    matches = matches.filter(entry => entry.fullText.includes(term));
  }
  lastSearchByPlaces.set(places, { phrase, matches });
  return matches;
}

/**
 * Returns the places whose name, cuisines, area and note contain every term of `query`.
 * Names that start with `query` come first, then names that contain every term, then the
 * rest; each group keeps the order of `places`. A blank `query` matches every place.
 */
export function searchPlaces(places: readonly Place[], query: string): Place[] {
  const terms = toSearchTerms(query);
  const [firstTerm, ...otherTerms] = terms;
  if (firstTerm === undefined) {
    return [...places];
  }

  const phrase = terms.join(' ');
  const prefixMatches: Place[] = [];
  const nameMatches: Place[] = [];
  const otherMatches: Place[] = [];
  findMatches(places, terms).forEach(({ place, name }) => {
    if (!name.includes(firstTerm)) {
      otherMatches.push(place);
    } else if (name.startsWith(phrase)) {
      prefixMatches.push(place);
    } else if (otherTerms.every(term => name.includes(term))) {
      nameMatches.push(place);
    } else {
      otherMatches.push(place);
    }
  });
  return prefixMatches.concat(nameMatches, otherMatches);
}

export interface TermMatch {
  term: string;
  /** The places whose name contains `term`. Names that contain more of the other terms come first. */
  placeIds: string[];
}

/** Pairs each of `terms` with the places that it can refer to by name. */
export function matchPlaceNames(
  places: readonly Place[],
  terms: readonly string[],
): TermMatch[] {
  const entries = listSearchEntries(places);
  const countTerms = ({ name }: SearchEntry) =>
    terms.filter(term => name.includes(term)).length;
  return terms.map(term => {
    const matches = entries.filter(({ name }) => name.includes(term));
    const placeIds = [...groupByKey(matches, countTerms)]
      .sort(([firstCount], [secondCount]) => secondCount - firstCount)
      .flatMap(([, group]) => group.map(({ place }) => place.id));
    return { term, placeIds };
  });
}
