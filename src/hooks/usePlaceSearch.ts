import { useEffect, useState } from 'react';
import type { Coordinates } from '../domain/geo';
import type { Place } from '../domain/place';
import type { PlaceSearchResults } from '../services/placeSearch';
import { useDiary } from '../store/DiaryContext';

/**
 * The latest results for `query`; results for an earlier query that arrive late are dropped.
 * Null while `query` is empty and until its first results.
 */
export function usePlaceSearch(
  query: string,
  savedPlaces: readonly Place[],
  origin: Coordinates | null,
): PlaceSearchResults | null {
  const { placeSearch } = useDiary();
  const [results, setResults] = useState<PlaceSearchResults | null>(null);

  if (query === '' && results !== null) {
    setResults(null);
  }

  useEffect(() => {
    if (query === '') {
      return;
    }
    let isCurrent = true;
    void placeSearch.search(query, savedPlaces, origin).then(newResults => {
      if (isCurrent) {
        setResults(newResults);
      }
    });
    return () => {
      isCurrent = false;
    };
  }, [placeSearch, query, savedPlaces, origin]);

  return results;
}
