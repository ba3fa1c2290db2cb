import { parseLatLng } from './coordinateText';
import { getCellCenter, parseFeatureId } from './googleIds';
import { decodeLinkText, type Link } from './link';
import {
  parseAddressQuery,
  parseSearchQuery,
  toProviderId,
  type LinkedPlace,
} from './linkedPlace';

const GOOGLE_HOST = /(?:^|\.)google\.(?:com|(?:com?\.)?[a-z]{2})$/;
const SHORT_LINK =
  /^(?:maps\.app\.goo\.gl\/|goo\.gl\/maps\/|share\.google\/|g\.co\/kgs\/)/;
const PLACE_ID_PREFIX = 'place_id:';

export function isGoogleConsentLink({ host }: Link): boolean {
  return host.startsWith('consent.') && GOOGLE_HOST.test(host);
}

export function isGoogleMapsLink({ host, path, query }: Link): boolean {
  return GOOGLE_HOST.test(host)
    ? host.startsWith('maps.') || path.startsWith('/maps') || query.has('cid')
    : SHORT_LINK.test(host + path);
}

/** Reads `/maps/place/SEGMENT` and `/maps/search/SEGMENT`. */
function parsePathSegment(path: string): LinkedPlace {
  const segment =
    /\/maps\/(?:place|search)\/(?!@|data=)([^/]+)/.exec(path)?.[1] ?? '';
  const text = decodeLinkText(segment);
  // A comma that belongs to the name is encoded; the one before the address is not.
  return segment.includes(',')
    ? parseAddressQuery(text)
    : parseSearchQuery(text);
}

/** `data` can describe places that were viewed earlier; the last one is the shared place. */
function findLastMatch(data: string, pattern: RegExp): string | undefined {
  return data.match(pattern)?.pop();
}

export function parseGoogleLink({ path, query }: Link): LinkedPlace {
  const data = decodeLinkText(
    /\/data=([^/]*)/.exec(path)?.[1] ?? query.get('data') ?? '',
  );
  const search =
    query.get('q') ??
    query.get('query') ??
    query.get('destination') ??
    query.get('daddr');
  const searchedPlaceId = search?.startsWith(PLACE_ID_PREFIX)
    ? search.slice(PLACE_ID_PREFIX.length)
    : undefined;
  const place =
    search && searchedPlaceId === undefined
      ? parseAddressQuery(search)
      : parsePathSegment(path);

  const marker = findLastMatch(data, /!3d[-\d.]+!4d[-\d.]+/g);
  const location =
    parseLatLng(marker?.replace('!3d', '').replace('!4d', ',')) ??
    place.location;
  const viewport = parseLatLng(
    /\/@([^/]+)/.exec(path)?.[1] ??
      query.get('ll') ??
      query.get('center') ??
      query.get('sll'),
  );

  const placeId = query.get('query_place_id') ?? searchedPlaceId;
  const featureId = parseFeatureId(
    query.get('ftid') ??
      findLastMatch(data, /0x[\da-f]+:0x[\da-f]+/gi) ??
      placeId,
  );
  const cid = featureId?.cid ? featureId.cid.toString() : query.get('cid');

  return {
    name: place.name,
    address: place.address,
    location,
    locationHint: viewport ?? (featureId && getCellCenter(featureId.cellId)),
    providerId: toProviderId(
      'google',
      cid === '0' ? placeId : (cid ?? placeId),
    ),
  };
}
