const COMBINING_DIACRITICS = /[\u0300-\u036f]/g;

/** Lowercase letters that Unicode decomposition does not reduce to a base letter. */
const BASE_LETTERS: Record<string, string> = {
  æ: 'ae',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  þ: 'th',
};
const UNDECOMPOSED_LETTERS = /[æđðħłøœþ]/g;

/** Without these characters, text needs no Unicode normalization, the slowest step of a key. */
const NON_ASCII_CHARACTER = /[\u0080-\uffff]/;

/** Any whitespace other than a single space. */
const IRREGULAR_WHITESPACE = /\s{2,}|[^\S ]/g;

function foldCase(text: string): string {
  if (!NON_ASCII_CHARACTER.test(text)) {
    return text.toLowerCase();
  }
  return (
    text
      .normalize('NFKC')
      // Uppercasing first folds ß to ss.
      .toUpperCase()
      .toLowerCase()
      .replace(/ς/g, 'σ')
      .replace(/[‘’]/g, "'")
  );
}

function removeAccents(text: string): string {
  if (!NON_ASCII_CHARACTER.test(text)) {
    return text;
  }
  return text
    .normalize('NFD')
    .replace(COMBINING_DIACRITICS, '')
    .replace(UNDECOMPOSED_LETTERS, letter => BASE_LETTERS[letter] ?? letter);
}

/** The key under which names, cuisines and people are equal: ignores case, spacing and Unicode form. */
export function toMatchKey(text: string): string {
  return foldCase(text).replace(IRREGULAR_WHITESPACE, ' ').trim();
}

/** The key that search compares: the match key without accents and apostrophes. */
export function toSearchKey(text: string): string {
  return removeAccents(toMatchKey(text)).replaceAll("'", '');
}

/** Splits `query` into search keys, all of which a result must contain. */
export function toSearchTerms(query: string): string[] {
  return toSearchKey(query).split(' ').filter(Boolean);
}

const NUL_OR_SURROGATE = /[\0\ud800-\udfff]/;

/** Captures a valid pair. Babel rewrites the shorter `u` pattern into one that also matches the preceding character. */
const SURROGATES = /([\ud800-\udbff][\udc00-\udfff])|[\ud800-\udfff]/g;

/**
 * Trims `text` and removes what the database would not return unchanged: NUL, at which
 * the iOS bridge truncates a string, and lone surrogates, which UTF-8 cannot encode.
 */
export function cleanText(text: string): string {
  return NUL_OR_SURROGATE.test(text)
    ? text.replaceAll('\0', '').replace(SURROGATES, '$1').trim()
    : text.trim();
}

/** Counts Unicode code points, the unit of every length limit. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

/** Keeps the first of each group of values that share a match key. */
export function removeDuplicateNames(names: readonly string[]): string[] {
  const distinctNames = [...new Set(names)];
  if (distinctNames.length < 2) {
    return distinctNames;
  }
  const namesByKey = new Map<string, string>();
  for (const name of distinctNames) {
    const key = toMatchKey(name);
    if (!namesByKey.has(key)) {
      namesByKey.set(key, name);
    }
  }
  return [...namesByKey.values()];
}

/** Whether `text` has `lines` as whole lines, so that "not good" does not contain "good". */
export function containsLines(text: string, lines: string): boolean {
  return `\n${text}\n`.includes(`\n${lines}\n`);
}
