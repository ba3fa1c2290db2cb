import type { Coordinates } from '../domain/geo';
import type { Place } from '../domain/place';

export interface Area {
  id: number;
  name: string;
  kind: 'neighbourhood' | 'settlement';
  /** The parent city or the region, and the country, such as `London, United Kingdom`. */
  description: string;
  location: Coordinates;
}

export interface PlaceSearchResults {
  places: Place[];
  areas: Area[];
}

export interface PlaceSearch {
  /** Finds saved places and named areas, best first. `origin` favours nearby areas. */
  search(
    query: string,
    savedPlaces: readonly Place[],
    origin: Coordinates | null,
  ): Promise<PlaceSearchResults>;
  /** The label of the area around `location`, such as `Soho, London`, or null if there is none. */
  findAreaName(location: Coordinates): Promise<string | null>;
}
