import { cleanText } from './text';

/** Marks, variation selectors, joiners, skin tones, emoji tags and Hangul vowel and final jamo. */
const EXTENDER = String.raw`[\p{M}\p{Emoji_Modifier}\u200c\u200d\u1160-\u11ff\u{e0020}-\u{e007f}]`;
const FLAG = String.raw`[\u{1f1e6}-\u{1f1ff}]{2}`;
const JOINED_EMOJI = String.raw`\u200d\p{Extended_Pictographic}`;

/** Approximates a grapheme cluster, because Hermes has no `Intl.Segmenter`. */
const GRAPHEME = new RegExp(
  `(?:${FLAG}|[^])(?:${JOINED_EMOJI}|${EXTENDER})*`,
  'gu',
);

/** Cuts `text` to at most `maxLength` code points without splitting a user-perceived character. */
export function shortenText(text: string, maxLength: number): string {
  if (text.length <= maxLength) {
    return text;
  }
  // Two code points past the limit show whether the last character continues.
  const prefix = text.slice(0, 2 * (maxLength + 2));
  let shortened = '';
  let codePointCount = 0;
  for (const grapheme of prefix.match(GRAPHEME) ?? []) {
    codePointCount += Array.from(grapheme).length;
    if (codePointCount > maxLength) {
      return shortened.trimEnd();
    }
    shortened += grapheme;
  }
  return shortened;
}

/** Puts `text` on one line of at most `maxLength` code points. Returns null when it is blank. */
export function toSingleLine(
  text: string | null | undefined,
  maxLength: number,
): string | null {
  return text
    ? shortenText(cleanText(text).replace(/\s+/g, ' '), maxLength) || null
    : null;
}
