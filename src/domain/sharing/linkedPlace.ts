import type { Coordinates } from '../geo';
import {
  isDecimalPair,
  parseCoordinateText,
  parseLatLng,
} from './coordinateText';

/** What a map link says about a place. */
export interface LinkedPlace {
  name?: string | null;
  address?: string | null;
  location?: Coordinates | null;
  locationHint?: Coordinates | null;
  /** The provider's id with the provider as its prefix, such as `google:123`. */
  providerId?: string | null;
}

/** Reads a search query: a coordinate pair, `LAT,LNG(Label)` or a name. */
export function parseSearchQuery(query = ''): LinkedPlace {
  const labelIndex = query.endsWith(')') ? query.indexOf('(') : -1;
  const pair = (labelIndex > 0 ? query.slice(0, labelIndex) : query).replace(
    /^loc:/,
    '',
  );
  if (isDecimalPair(pair)) {
    return {
      location: parseLatLng(pair),
      name: labelIndex > 0 ? query.slice(labelIndex + 1, -1) : null,
    };
  }
  const location = parseCoordinateText(query);
  return location ? { location } : { name: query || null };
}

/** Reads a search query whose text is `Name, Address`. The split at the first comma is a heuristic. */
export function parseAddressQuery(query = ''): LinkedPlace {
  const place = parseSearchQuery(query);
  const commaIndex = query.indexOf(',');
  return place.name === query && commaIndex > 0
    ? { name: query.slice(0, commaIndex), address: query.slice(commaIndex + 1) }
    : place;
}

export function toProviderId(
  provider: string,
  id: string | undefined,
): string | null {
  return id ? `${provider}:${id}` : null;
}
