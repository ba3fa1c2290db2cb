import { useState } from 'react';
import {
  createDefaultFilters,
  type DecideFilters,
} from '../../../domain/decide/filters';
import { useDiaryState } from '../../../store/DiaryContext';

/** Starts on Favourite, or on New while nothing is ranked. A deleted person drops out of the filters. */
export function useDecideFilters() {
  const hasRanking = useDiaryState(state => state.ranking.length > 0);
  const people = useDiaryState(state => state.people);
  const [filters, setFilters] = useState(() =>
    createDefaultFilters(hasRanking ? 'favourite' : 'new'),
  );
  const updateFilters = (changes: Partial<DecideFilters>) =>
    setFilters(current => ({ ...current, ...changes }));

  if (filters.personId && !people.some(({ id }) => id === filters.personId)) {
    updateFilters({ personId: null });
  }
  return { filters, updateFilters };
}
