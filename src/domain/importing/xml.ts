import {
  DOMParser,
  type Document,
  type Element,
  type Node,
} from '@xmldom/xmldom';

/** Without the text nodes of its indentation, a document has half as many nodes to build and search. */
const CDATA_OR_INDENTATION = /(<!\[CDATA\[[^]*?(?:\]\]>|$))|(>)\n\s*(?=<)/g;
const LINE_BREAK_TAG = /<(?:br|\/p|\/div|\/li|\/tr)\b[^<>]*>/gi;
const HTML_TAG = /<\/?[a-z][^<>]*>/gi;
const HTML_ENTITY = /&#?\w{1,30};/g;

// Exports contain recoverable errors, such as a bare `&`. Fatal errors still throw.
const parser = new DOMParser({ locator: false, onError: () => undefined });

/** Throws when `text` is not well-formed. */
export function parseXmlDocument(text: string): Document {
  return parser.parseFromString(
    text.trim().replace(CDATA_OR_INDENTATION, '$1$2'),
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
