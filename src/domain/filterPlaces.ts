import { createCuisinePredicate } from './cuisines';
import type { Category, Place, PlaceStatus, Price } from './place';
import type { PlaceList } from './placeList';

/** A field that is absent or empty matches every place. */
export interface PlaceFilter {
  statuses?: readonly PlaceStatus[];
  categories?: readonly Category[];
  cuisines?: readonly string[];
  prices?: readonly Price[];
  personIds?: readonly string[];
  lists?: readonly PlaceList[];
}

/** Returns the places that match at least one value of every field of `filter`, in their order. */
export function filterPlaces(
  places: readonly Place[],
  filter: PlaceFilter,
): readonly Place[] {
  const { statuses, categories, cuisines, prices, personIds, lists } = filter;
  let matches = places;
  if (statuses?.length) {
    matches = matches.filter(place => statuses.includes(place.status));
  }
  if (categories?.length) {
    matches = matches.filter(place => categories.includes(place.category));
  }
  if (prices?.length) {
    matches = matches.filter(
      place => place.price !== null && prices.includes(place.price),
    );
  }
  if (lists?.length) {
    const listedIds = new Set(lists.flatMap(list => list.placeIds));
    matches = matches.filter(place => listedIds.has(place.id));
  }
  if (personIds?.length) {
    const isSelected = (personId: string) => personIds.includes(personId);
    matches = matches.filter(place => place.personIds.some(isSelected));
  }
  if (cuisines?.length) {
    const isSelected = createCuisinePredicate(cuisines);
    matches = matches.filter(place => place.cuisines.some(isSelected));
  }
  return matches;
}
