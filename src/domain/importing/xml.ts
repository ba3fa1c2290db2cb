import { decodeHTMLStrict } from 'entities/decode';
import { parse } from 'txml/txml';
import { XmlElement } from './xmlElement';
import { removeUnusedMarkup, toWellFormedMarkup } from './xmlMarkup';

const LINE_BREAK_TAG = /<(?:br|\/p|\/div|\/li|\/tr)\b[^<>]*>/gi;
const HTML_TAG = /<\/?[a-z][^<>]*>/gi;

/** Throws when the tags of `text` do not nest. A bare `&` or `<` is text, and entities of a DTD are not expanded. */
export function parseXmlDocument(text: string): XmlElement {
  const children = parse(toWellFormedMarkup(removeUnusedMarkup(text)), {
    decodeEntities: true,
    keepWhitespace: true,
    // The default list is HTML's, which includes GPX's `link`.
    selfClosingTags: [],
  });
  return new XmlElement(
    { tagName: '#document', attributes: {}, children },
    null,
  );
}

export function findChild(
  parent: XmlElement | undefined,
  localName: string,
): XmlElement | undefined {
  return parent?.children.find(child => child.localName === localName);
}

export function convertHtmlToText(html: string): string {
  return decodeHTMLStrict(
    html.replace(LINE_BREAK_TAG, '\n').replace(HTML_TAG, ''),
  );
}
