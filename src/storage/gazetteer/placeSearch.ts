import { searchPlaces } from '../../domain/searchPlaces';
import type { Databases, SqlConnection } from '../../services/database';
import type { PlaceSearch } from '../../services/placeSearch';
import { findAreaName } from './findAreaName';
import { searchAreas } from './searchAreas';

/**
 * Opens the gazetteer on first use, and again on the call after a failed open.
 * While it is unavailable, `search` returns saved places only and `findAreaName` rejects.
 */
export function createPlaceSearch(databases: Databases): PlaceSearch {
  let connectionPromise: Promise<SqlConnection> | null = null;

  function getConnection(): Promise<SqlConnection> {
    connectionPromise ??= databases.openGazetteer().catch((error: unknown) => {
      connectionPromise = null;
      throw error;
    });
    return connectionPromise;
  }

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
