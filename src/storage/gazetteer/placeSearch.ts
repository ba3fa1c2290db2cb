import { searchPlaces } from '../../domain/searchPlaces';
import { cacheConnection } from '../../services/cacheConnection';
import type { Databases } from '../../services/database';
import type { PlaceSearch } from '../../services/placeSearch';
import { findAreaName } from './findAreaName';
import { searchAreas } from './searchAreas';

/**
 * Opens the gazetteer on first use, and again on the call after a failed open.
 * While it is unavailable, `search` returns saved places only and `findAreaName` rejects.
 */
export function createPlaceSearch(databases: Databases): PlaceSearch {
  const getConnection = cacheConnection(() => databases.openGazetteer());

  return {
    async search(query, savedPlaces, origin) {
      const areas = await getConnection()
        .then(connection => searchAreas(connection, query, origin))
        .catch(() => []);
      return { places: searchPlaces(savedPlaces, query), areas };
    },

    async findAreaName(location) {
      return findAreaName(await getConnection(), location);
    },
  };
}
