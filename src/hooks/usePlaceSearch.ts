import { useEffect, useState } from 'react';
import type { Coordinates } from '../domain/geo';
import type { Place } from '../domain/place';
import type { PlaceSearchResults } from '../services/placeSearch';
import { useDiary } from '../store/DiaryContext';

/**
 * The latest answer for `query`; an answer to an earlier query that arrives late is dropped.
 * Null while `query` is empty and until its first answer.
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
    void placeSearch.search(query, savedPlaces, origin).then(answer => {
      if (isCurrent) {
        setResults(answer);
      }
    });
    return () => {
      isCurrent = false;
    };
  }, [placeSearch, query, savedPlaces, origin]);

  return results;
}
