import {
  DOMParser,
  type Document,
  type Element,
  type Node,
} from '@xmldom/xmldom';

/**
 * togeojson searches each placemark's nodes about 20 times, so indentation, styles and GPX tracks
 * are removed first. The pattern captures CDATA and comments, which stay as they are.
 */
const UNUSED_MARKUP =
  /(<!\[CDATA\[[^]*?(?:\]\]>|$)|<!--[^]*?(?:-->|$))|(?<=>)\n\s*(?=<)|<(styleUrl|Style|LookAt|trk|rte)>[^]*?(?:<\/\2\s*>|$)/g;
const LINE_BREAK_TAG = /<(?:br|\/p|\/div|\/li|\/tr)\b[^<>]*>/gi;
const HTML_TAG = /<\/?[a-z][^<>]*>/gi;
const HTML_ENTITY = /&#?\w{1,30};/g;

// Exports contain recoverable errors, such as a bare `&`. Fatal errors still throw.
const parser = new DOMParser({ locator: false, onError: () => undefined });

/** Throws when `text` is not well-formed. */
export function parseXmlDocument(text: string): Document {
  return parser.parseFromString(
    text.trim().replace(UNUSED_MARKUP, '$1'),
    'text/xml',
  );
}

export function findChild(
  parent: Node | null | undefined,
  localName: string,
): Node | undefined {
  let child = parent?.firstChild;
  while (child && child.localName !== localName) {
    child = child.nextSibling;
  }
  return child ?? undefined;
}

export function getChildText(
  parent: Node | null | undefined,
  localName: string,
): string | undefined {
  return findChild(parent, localName)?.textContent?.trim() || undefined;
}

export function findElements(
  xmlDocument: Document,
  tagName: string,
): Element[] {
  return Array.from(xmlDocument.getElementsByTagName(tagName));
}

function decodeEntity(entity: string): string {
  return (
    parser.parseFromString(`<p>${entity}</p>`, 'text/html').documentElement
      ?.textContent ?? entity
  );
}

export function convertHtmlToText(html: string): string {
  return html
    .replace(LINE_BREAK_TAG, '\n')
    .replace(HTML_TAG, '')
    .replace(HTML_ENTITY, decodeEntity);
}
