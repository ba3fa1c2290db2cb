/** Prepares XML text for txml, which is fast because it validates almost nothing. */

/** No exporter comes near these limits. They bound the time and memory that a damaged file takes. */
const MAX_DEPTH = 100;
const MAX_NODE_COUNT = 1_000_000;

/** Each pattern matches CDATA first, so that its content is not read as markup. */
const CDATA = String.raw`<!\[CDATA\[[^]*?(?:\]\]>|$)`;
const COMMENT = String.raw`<!--[^]*?(?:-->|$)`;
const PROCESSING_INSTRUCTION = String.raw`<\?[^]*?(?:\?>|$)`;
const DOCTYPE = String.raw`<!DOCTYPE[^[>]*(?:\[[^]*?(?:\]\s*>|$)|>|$)`;
const TAG_NAME = String.raw`[A-Za-z_\u00c0-\uffff][\w.:\u00b7-\uffff-]*`;
const TAG_END = String.raw`(?:[ \t\r\n](?:"[^"<]*"|'[^'<]*'|[^"'<>])*)?\/?>`;

const UNUSED_MARKUP = new RegExp(
  String.raw`(${CDATA})|${COMMENT}|${PROCESSING_INSTRUCTION}|${DOCTYPE}|<(styleUrl|Style|LookAt|trk|rte)>[^]*?(?:<\/\2\s*>|$)`,
  'g',
);

/** txml reads `script` and `style` by HTML's rules and loops if their end tag is missing, so they count as text. */
const TOKEN = new RegExp(
  String.raw`${CDATA}|<\/?(?!(?:script|style)[\s/>])(${TAG_NAME})${TAG_END}|<`,
  'g',
);

/**
 * Removes styles and GPX tracks, which can be most of a file, and comments, processing
 * instructions and the DOCTYPE, whose ends txml can misread.
 */
export function removeUnusedMarkup(xml: string): string {
  return xml.replace(UNUSED_MARKUP, '$1');
}

/**
 * Escapes each `<` that starts no tag, as in "I <3 soup".
 * Throws when the tags of `xml` do not nest, or exceed `MAX_DEPTH` or `MAX_NODE_COUNT`.
 */
export function toWellFormedMarkup(xml: string): string {
  const openTagNames: string[] = [];
  const segments: string[] = [];
  let segmentStart = 0;
  let nodeCount = 0;
  for (const { 0: token, 1: tagName, index } of xml.matchAll(TOKEN)) {
    if (token.startsWith('</')) {
      if (openTagNames.pop() !== tagName) {
        throw new SyntaxError(`${token} has no start tag.`);
      }
      continue;
    }
    if (token === '<') {
      segments.push(xml.slice(segmentStart, index));
      segmentStart = index + 1;
    } else if (tagName && !token.endsWith('/>')) {
      openTagNames.push(tagName);
    }
    nodeCount += 1;
    if (openTagNames.length > MAX_DEPTH || nodeCount > MAX_NODE_COUNT) {
      throw new RangeError(
        `xml exceeds ${MAX_DEPTH} levels or ${MAX_NODE_COUNT} nodes.`,
      );
    }
  }
  if (openTagNames.length > 0) {
    throw new SyntaxError(`xml ends inside ${openTagNames.join('/')}.`);
  }
  return [...segments, xml.slice(segmentStart)].join('&lt;');
}
