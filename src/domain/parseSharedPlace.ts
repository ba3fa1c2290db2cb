import type { Coordinates } from './geo';
import { findLinks } from './sharing/link';
import type { LinkedPlace } from './sharing/linkedPlace';
import { parseMapLink } from './sharing/parseMapLink';
import { toPlaceName } from './sharing/placeName';
import { parseSharedText } from './sharing/sharedText';
import { parseVCard } from './sharing/vCard';
import { createNameRef } from './sourceRef';
import { cleanText } from './text';

/** What a share sheet or the clipboard delivers. */
interface SharedContent {
  text?: string | null;
  url?: string | null;
  subject?: string | null;
}

export interface SharedPlace {
  name: string | null;
  /** Only a position that the share states exactly. */
  location: Coordinates | null;
  /** A viewport or an approximate position; null when `location` is known. */
  locationHint: Coordinates | null;
  /** An http, https or geo link. */
  sourceUrl: string | null;
  /** The provider's id, else the normalized name with its address. */
  sourceRef: string | null;
}

/** Prefers a map link with a position, then any map link, then any link; among equals, a web link. */
function selectLink(
  urls: string[],
): { url: string; place: LinkedPlace | null } | undefined {
  const isGeoUri = (url: string) => /^geo:/i.test(url);
  const links = [
    ...urls.filter(url => !isGeoUri(url)),
    ...urls.filter(isGeoUri),
  ].map(url => ({
    url,
    place: parseMapLink(url),
  }));
  return (
    links.find(link => link.place?.location) ??
    links.find(link => link.place) ??
    links[0]
  );
}

/** The text can be a sentence, so the link's name wins unless it is the text's name cut at a comma. */
function selectName(
  textName: string | null,
  linkName: string | null,
): string | null {
  return linkName === null || textName?.startsWith(`${linkName},`)
    ? textName
    : linkName;
}

/** Reads a place from a map link, a vCard, a coordinate pair or plain text. Never guesses a position. */
export function parseSharedPlace(content: SharedContent): SharedPlace {
  const text = cleanText(content.text ?? '');
  const card = parseVCard(text);
  const plainText = card?.trailingText ?? text;
  const link = selectLink(
    findLinks(
      [cleanText(content.url ?? ''), ...(card?.urls ?? []), plainText].join(
        '\n',
      ),
    ),
  );
  const linked = link?.place ?? {};
  const written = parseSharedText(plainText);

  const title = written.title ?? parseSharedText(content.subject ?? '').title;
  const name =
    toPlaceName(card?.name) ??
    selectName(toPlaceName(title), toPlaceName(linked.name));
  const address = linked.address ?? card?.address ?? written.address;
  const location = linked.location ?? written.location;

  return {
    name,
    location,
    locationHint: location ? null : (linked.locationHint ?? null),
    sourceUrl: link?.url ?? null,
    sourceRef:
      linked.providerId ??
      (name && address ? createNameRef(name, address) : null),
  };
}
