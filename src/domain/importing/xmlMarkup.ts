/** Prepares XML text for txml, which is fast because it validates almost nothing. */

/** CDATA and comments. Each pattern captures them first, so that their content is not read as markup. */
const LITERAL_SECTION = String.raw`(<!\[CDATA\[[^]*?(?:\]\]>|$)|<!--[^]*?(?:-->|$))`;
const TAG_NAME = String.raw`[A-Za-z_\u00c0-\uffff][\w.:\u00b7-\uffff-]*`;
const TAG_END = String.raw`(?:\s(?:"[^"<]*"|'[^'<]*'|[^"'<>])*)?\/?>`;

const UNUSED_MARKUP = new RegExp(
  String.raw`${LITERAL_SECTION}|<(styleUrl|Style|LookAt|trk|rte)>[^]*?(?:<\/\2\s*>|$)`,
  'g',
);

/** txml reads `script` and `style` by HTML's rules and loops if their end tag is missing, so they count as text. */
const TOKEN = new RegExp(
  String.raw`${LITERAL_SECTION}|<\/?(?!(?:script|style)[\s/>])(${TAG_NAME})${TAG_END}|<(?![!?])`,
  'g',
);

/** Removes styles and GPX tracks, which can be most of a file. */
export function removeUnusedMarkup(xml: string): string {
  return xml.replace(UNUSED_MARKUP, '$1');
}

/** Escapes each `<` that starts no tag, as in "I <3 soup". Throws when the tags of `xml` do not nest. */
export function toWellFormedMarkup(xml: string): string {
  const openTagNames: string[] = [];
  const markup = xml.replace(
    TOKEN,
    (token, literalSection?: string, tagName?: string) => {
      if (!tagName) {
        return literalSection ?? '&lt;';
      }
      if (token.startsWith('</')) {
        if (openTagNames.pop() !== tagName) {
          throw new SyntaxError(`${token} has no start tag.`);
        }
      } else if (!token.endsWith('/>')) {
        openTagNames.push(tagName);
      }
      return token;
    },
  );
  if (openTagNames.length > 0) {
    throw new SyntaxError(`xml ends inside ${openTagNames.join('/')}.`);
  }
  return markup;
}
