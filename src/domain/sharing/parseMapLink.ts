import { parseLatLng, parseLngLat } from './coordinateText';
import {
  isGoogleConsentLink,
  isGoogleMapsLink,
  parseGoogleLink,
} from './googleLinks';
import { decodeLinkText, parseLink, type Link } from './link';
import {
  parseAddressQuery,
  parseSearchQuery,
  toProviderId,
  type LinkedPlace,
} from './linkedPlace';

const APPLE_HOST = /^maps\.apple(?:\.com)?$/;
const YANDEX_HOST = /(?:^|\.)yandex\.(?:com|(?:com?\.)?[a-z]{2})$/;
const OSMAND_HOST = /(?:^|\.)osmand\.net$/;
const OPENSTREETMAP_HOST = /(?:^|\.)(?:openstreetmap|osm)\.org$/;
const WAZE_HOST = /(?:^|\.)waze\.com$/;

/** Reads a fragment of the form `ZOOM/LAT/LNG` or `map=ZOOM/LAT/LNG`. */
function parseViewportFragment(fragment: string) {
  const match = /^(?:map=)?[\d.]+\/([-\d.]+\/[-\d.]+)/.exec(fragment);
  return parseLatLng(match?.[1]?.replace('/', ','));
}

function parseSeparateParameters(
  { query }: Link,
  latName: string,
  lngName: string,
) {
  return parseLatLng(`${query.get(latName) ?? ''},${query.get(lngName) ?? ''}`);
}

function parseAppleLink({ query }: Link): LinkedPlace {
  const searched = parseSearchQuery(query.get('q'));
  return {
    name: query.get('name') ?? searched.name,
    address: query.get('address'),
    location:
      parseLatLng(query.get('coordinate') ?? query.get('ll')) ??
      searched.location,
    locationHint: parseLatLng(
      query.get('sll') ?? query.get('near') ?? query.get('center'),
    ),
    providerId: toProviderId(
      'apple',
      query.get('place-id') ?? query.get('auid'),
    ),
  };
}

/** Yandex writes `LNG,LAT`, except in a route. `~` separates points. */
function parseYandexLink({ path, query }: Link): LinkedPlace {
  const markers = query.get('pt')?.split('~') ?? [];
  const destination = query.get('rtext')?.split('~').pop();
  const organizationId =
    /\/org\/(?:[^/]+\/)?(\d+)(?:\/|$)/.exec(path)?.[1] ??
    /\boid=(\d+)/.exec(query.get('poi[uri]') ?? '')?.[1] ??
    query.get('oid');
  return {
    location:
      parseLngLat(query.get('whatshere[point]') ?? query.get('poi[point]')) ??
      (markers.length === 1 ? parseLngLat(markers[0]) : null) ??
      parseLatLng(destination),
    locationHint: parseLngLat(query.get('ll') ?? markers[0]),
    providerId: toProviderId('yandex', organizationId),
  };
}

function parseOsmAndLink(link: Link): LinkedPlace {
  return {
    name: link.query.get('name'),
    location:
      parseLatLng(link.query.get('pin')) ??
      parseSeparateParameters(link, 'lat', 'lon'),
    locationHint: parseViewportFragment(link.fragment),
  };
}

function parseOpenStreetMapLink(link: Link): LinkedPlace {
  return {
    location: parseSeparateParameters(link, 'mlat', 'mlon'),
    locationHint: parseViewportFragment(link.fragment),
    providerId: toProviderId(
      'osm',
      /^\/((?:node|way|relation)\/\d+)/.exec(link.path)?.[1],
    ),
  };
}

function parseWazeLink({ query }: Link): LinkedPlace {
  const destination = query.get('to') ?? '';
  const position = parseLatLng(
    query.get('ll') ?? /^ll\.(.+)/.exec(destination)?.[1],
  );
  const name = parseSearchQuery(query.get('q')).name;
  return {
    name,
    // With a search term, `ll` is the centre of the search.
    location: name ? null : position,
    locationHint: position,
    providerId: toProviderId('waze', query.get('venue_id')),
  };
}

function parseGeoUri({ path, query }: Link): LinkedPlace {
  const inPath = parseSearchQuery(decodeLinkText(path));
  const searched = parseAddressQuery(query.get('q'));
  return {
    name: searched.name ?? (inPath.location && inPath.name),
    address: searched.address,
    location: searched.location ?? inPath.location,
  };
}

function parseProviderLink(link: Link): LinkedPlace | null {
  const { host, path } = link;
  if (link.isGeoUri) {
    return parseGeoUri(link);
  }
  if (isGoogleMapsLink(link)) {
    return parseGoogleLink(link);
  }
  if (APPLE_HOST.test(host)) {
    return parseAppleLink(link);
  }
  if (
    YANDEX_HOST.test(host) &&
    (host.startsWith('maps.') || /^\/(?:maps|harita|navi)/.test(path))
  ) {
    return parseYandexLink(link);
  }
  if (OSMAND_HOST.test(host)) {
    return parseOsmAndLink(link);
  }
  if (OPENSTREETMAP_HOST.test(host)) {
    return parseOpenStreetMapLink(link);
  }
  return WAZE_HOST.test(host) ? parseWazeLink(link) : null;
}

/** Returns null unless `url` belongs to a known map provider. Short links are never resolved. */
export function parseMapLink(url: string): LinkedPlace | null {
  const outerLink = parseLink(url);
  const link =
    outerLink && isGoogleConsentLink(outerLink)
      ? parseLink(outerLink.query.get('continue') ?? '')
      : outerLink;
  return link && parseProviderLink(link);
}
