import type { StoreApi } from 'zustand';
import type { Entitlement } from '../domain/entitlement';
import type { Person } from '../domain/person';
import type { Place } from '../domain/place';
import type { PlaceList } from '../domain/placeList';
import type { Settings } from '../domain/settings';
import type { PlaceSearch } from '../services/placeSearch';
import type { Services } from '../services/services';
import type { Database } from '../storage/database';

/** The part of the database that is held in memory. Visits and media are read through queries. */
export interface DiaryData {
  /** In the order in which they were added. A place keeps its identity until it changes. */
  places: ReadonlyMap<string, Place>;
  /** The ids of the ranked places, best first. */
  ranking: readonly string[];
  people: readonly Person[];
  lists: readonly PlaceList[];
  settings: Settings;
  entitlement: Entitlement | null;
}

export interface DiaryState extends DiaryData {
  /** Increases whenever a visit changes, so that visit queries run again. */
  visitRevision: number;
  isOnline: boolean;
}

/** An open diary: the first parameter of every action and query. */
export interface Diary {
  services: Services;
  database: Database;
  placeSearch: PlaceSearch;
  store: StoreApi<DiaryState>;
}
