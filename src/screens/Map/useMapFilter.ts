import { useMemo, useState } from 'react';
import { filterPlaces } from '../../domain/filterPlaces';
import type { PlaceStatus, Price } from '../../domain/place';
import { useDiaryState } from '../../store/DiaryContext';
import { getAllPlaces } from '../../store/selectors';

export interface MapFilter {
  statuses: readonly PlaceStatus[];
  cuisines: readonly string[];
  prices: readonly Price[];
  personIds: readonly string[];
  listIds: readonly string[];
}

export const EMPTY_FILTER: MapFilter = {
  statuses: [],
  cuisines: [],
  prices: [],
  personIds: [],
  listIds: [],
};

export function isFilterActive(filter: MapFilter): boolean {
  const { statuses, cuisines, prices, personIds, listIds } = filter;
  return [statuses, cuisines, prices, personIds, listIds].some(
    values => values.length > 0,
  );
}

/** The map's filter and the places that match it. A deleted person or list drops out of the filter. */
export function useMapFilter() {
  const places = useDiaryState(getAllPlaces);
  const people = useDiaryState(state => state.people);
  const lists = useDiaryState(state => state.lists);
  const [chosenFilter, setFilter] = useState(EMPTY_FILTER);

  const filter = useMemo<MapFilter>(
    () => ({
      ...chosenFilter,
      personIds: chosenFilter.personIds.filter(personId =>
        people.some(person => person.id === personId),
      ),
      listIds: chosenFilter.listIds.filter(listId =>
        lists.some(list => list.id === listId),
      ),
    }),
    [chosenFilter, lists, people],
  );

  const matchingPlaces = useMemo(
    () =>
      filterPlaces(places, {
        ...filter,
        lists: lists.filter(list => filter.listIds.includes(list.id)),
      }),
    [filter, lists, places],
  );

  return { filter, setFilter, matchingPlaces };
}
