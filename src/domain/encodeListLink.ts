import { Base64 } from 'js-base64';
import { deflate } from 'pako';
import { toCoordinates } from './geo';
import {
  LIST_LINK_PREFIX,
  MAX_LINK_LENGTH,
  MAX_LINK_PLACE_COUNT,
  MAX_PAYLOAD_BYTES,
  type LinkPayload,
} from './listLink';
import type { PlaceDraft } from './place';
import { listNameSchema } from './schemas';

const COORDINATE_DECIMAL_COUNT = 5;

type ListedPlace = Pick<PlaceDraft, 'name' | 'location' | 'cuisines' | 'price'>;

export interface EncodedListLink {
  url: string;
  sharedCount: number;
  /** Places left out because they have no coordinates. */
  unpinnedCount: number;
  /** Pinned places left out because the link is full. */
  trimmedCount: number;
}

function roundCoordinate(degrees: number): number {
  return Number(degrees.toFixed(COORDINATE_DECIMAL_COUNT));
}

function toPayloadPlaces(
  places: readonly ListedPlace[],
): LinkPayload['places'] {
  return places.flatMap(({ name, location, cuisines, price }) => {
    const rounded =
      location &&
      toCoordinates(
        roundCoordinate(location.lat),
        roundCoordinate(location.lng),
      );
    return rounded ? [{ n: name, ...rounded, c: cuisines, p: price }] : [];
  });
}

/** Returns null if `decodeListLink` would refuse the link for its size. */
function createUrl(payload: LinkPayload): string | null {
  const bytes = new TextEncoder().encode(JSON.stringify(payload));
  const url = LIST_LINK_PREFIX + Base64.fromUint8Array(deflate(bytes), true);
  return bytes.length <= MAX_PAYLOAD_BYTES && url.length <= MAX_LINK_LENGTH
    ? url
    : null;
}

/** Encodes the first pinned places of a list: 50, or fewer if they exceed the size limits. */
export function encodeListLink(
  listName: string,
  places: readonly ListedPlace[],
): EncodedListLink {
  const name = listNameSchema.parse(listName);
  const pinnedPlaces = toPayloadPlaces(places);
  const sharedPlaces = pinnedPlaces.slice(0, MAX_LINK_PLACE_COUNT);
  let url = createUrl({ v: 1, name, places: sharedPlaces });
  while (url === null) {
    sharedPlaces.pop();
    url = createUrl({ v: 1, name, places: sharedPlaces });
  }
  return {
    url,
    sharedCount: sharedPlaces.length,
    unpinnedCount: places.length - pinnedPlaces.length,
    trimmedCount: pinnedPlaces.length - sharedPlaces.length,
  };
}
