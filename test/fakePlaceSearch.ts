import { getDistanceMeters } from '../src/domain/geo';
import { searchPlaces } from '../src/domain/searchPlaces';
import { toSearchKey } from '../src/domain/text';
import type { Area, PlaceSearch } from '../src/services/placeSearch';

const AREA_RADIUS_METERS = 1500;

/** A gazetteer that holds only `namedAreas`. */
export function createFakePlaceSearch(
  namedAreas: readonly Pick<Area, 'name' | 'location'>[],
): PlaceSearch {
  const areas = namedAreas.map<Area>((area, id) => ({
    ...area,
    id,
    kind: 'neighbourhood',
    description: 'Chicago, United States',
  }));
  return {
    search: (query, savedPlaces) =>
      Promise.resolve({
        places: searchPlaces(savedPlaces, query),
        areas: areas.filter(area =>
          toSearchKey(area.name).startsWith(toSearchKey(query)),
        ),
      }),
    findAreaName: location =>
      Promise.resolve(
        areas.find(
          area =>
            getDistanceMeters(area.location, location) <= AREA_RADIUS_METERS,
        )?.name ?? null,
      ),
  };
}
