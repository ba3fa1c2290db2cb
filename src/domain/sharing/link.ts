export interface Link {
  isGeoUri: boolean;
  /** Lowercase; empty for a `geo:` URI. */
  host: string;
  /** Still percent-encoded. */
  path: string;
  /** Decoded values by decoded name. */
  query: Map<string, string>;
  fragment: string;
}

const MAX_LINK_LENGTH = 8192;
const MAX_LINK_COUNT = 50;

// The phone's `URL` is a JavaScript polyfill that is too slow for thousands of imported rows.
const WEB_LINK =
  /^(https?):\/\/(?:[^/?#@]*@)?([^/?#:\s]+)(?::\d+)?(\/[^?#]*)?(?:\?([^#]*))?(?:#(.*))?$/i;
const GEO_URI = /^(geo):()([^?#]+)(?:\?([^#]*))?(?:#(.*))?$/i;

const SCHEMELESS_START = String.raw`(?:www\.[a-z]|maps\.(?:app|google)|goo\.gl/|share\.google/)`;
const SCHEMELESS_LINK = new RegExp(`^${SCHEMELESS_START}`, 'i');
const LINK_CHARACTERS = String.raw`[^\s<>"]{0,${MAX_LINK_LENGTH}}`;
/** A `geo:` label in parentheses can contain spaces. */
const LINK_IN_TEXT = new RegExp(
  String.raw`\b(?:geo:[-+\d][^\s(]{0,200}\([^\n]{0,200}\)|geo:[-+\d]|[a-z]{2,20}://|${SCHEMELESS_START})${LINK_CHARACTERS}`,
  'gi',
);

/** Decodes a path segment or query value; malformed escapes stay as they are. */
export function decodeLinkText(encoded: string): string {
  const text = encoded.replaceAll('+', ' ');
  try {
    return decodeURIComponent(text);
  } catch {
    return text;
  }
}

function parseQuery(queryText: string): Map<string, string> {
  const query = new Map<string, string>();
  for (const parameter of queryText.split('&')) {
    const separatorIndex = parameter.indexOf('=');
    if (separatorIndex > 0 && separatorIndex < parameter.length - 1) {
      query.set(
        decodeLinkText(parameter.slice(0, separatorIndex)),
        decodeLinkText(parameter.slice(separatorIndex + 1)),
      );
    }
  }
  return query;
}

/** Returns null unless `url` is an http, https or geo link. */
export function parseLink(url: string): Link | null {
  if (url.length > MAX_LINK_LENGTH) {
    return null;
  }
  const match = WEB_LINK.exec(url) ?? GEO_URI.exec(url);
  if (!match) {
    return null;
  }
  return {
    isGeoUri: match[2] === '',
    host: (match[2] ?? '').toLowerCase(),
    path: match[3] ?? '/',
    query: parseQuery(match[4] ?? ''),
    fragment: match[5] ?? '',
  };
}

/** Removes the punctuation of the sentence around `url`. */
function trimLink(url: string): string {
  const punctuation = url.includes('(') ? '.,;!?。' : '.,;!?。)';
  let end = url.length;
  while (end > 0 && punctuation.includes(url.charAt(end - 1))) {
    end -= 1;
  }
  return url.slice(0, end);
}

/** The http, https and geo links among the first links of `text`, in order. */
export function findLinks(text: string): string[] {
  return (text.match(LINK_IN_TEXT) ?? [])
    .slice(0, MAX_LINK_COUNT)
    .filter(url => url.length <= MAX_LINK_LENGTH)
    .map(url => trimLink(SCHEMELESS_LINK.test(url) ? `https://${url}` : url))
    .filter(url => parseLink(url) !== null);
}

/** Replaces each link of any scheme with a line break. */
export function removeLinks(text: string): string {
  return text.replace(LINK_IN_TEXT, '\n');
}
