import {
  isShortKey,
  NAME_TIERS,
  toAreaKey,
} from '../../src/storage/gazetteer/format';
import type { SourceRecord } from './sources';

// These thresholds bound the file size, most of which alternate names would otherwise take.
const MIN_MAJOR_POPULATION = 100_000;
const MIN_LOCAL_SCRIPT_POPULATION = 30_000;
const MIN_LATIN_ALTERNATE_POPULATION = 50_000;
const MIN_ALL_SCRIPTS_POPULATION = 2_000_000;

/** Lowercase alternates are machine transliterations, and uppercase ones are airport codes. */
const CAPITALIZED_LATIN_NAME = /^(?=\p{Script=Latin})\p{Lu}.*\p{Ll}/u;
const LOWERCASE_ASCII_START = /^[a-z]/;

const LEADING_ARTICLE = /^(?:the|el|la|le|les|las|los|il|de|al) /;

/** The Unicode scripts of the ISO 15924 codes that Unicode does not define. */
const COMPOSITE_SCRIPTS: Record<string, string[]> = {
  Hans: ['Hani'],
  Hant: ['Hani'],
  Jpan: ['Hani', 'Hira'],
  Kore: ['Hang'],
};

function isInLocalScript(name: string, countryCode: string): boolean {
  const { script = 'Latn' } = new Intl.Locale(`und-${countryCode}`).maximize();
  return (
    script !== 'Latn' &&
    (COMPOSITE_SCRIPTS[script] ?? [script]).some(unicodeScript =>
      new RegExp(`^\\p{Script=${unicodeScript}}`, 'u').test(name),
    )
  );
}

function isIndexedAlternate(name: string, record: SourceRecord): boolean {
  const { population, countryCode, featureCode } = record;
  if (population >= MIN_ALL_SCRIPTS_POPULATION) {
    return !LOWERCASE_ASCII_START.test(name);
  }
  if (CAPITALIZED_LATIN_NAME.test(name)) {
    return (
      population >= MIN_LATIN_ALTERNATE_POPULATION || featureCode === 'PPLC'
    );
  }
  return (
    population >= MIN_LOCAL_SCRIPT_POPULATION &&
    isInLocalScript(name, countryCode)
  );
}

/** Returns the keys under which search finds `record`, each with its tier. */
export function getNameKeys(record: SourceRecord): Map<string, number> {
  const nameKey = toAreaKey(record.name);
  const primaryKeys = [
    nameKey,
    nameKey.replace(/^saint /, 'st '),
    nameKey.replace(/^st /, 'saint '),
  ];
  const alternateKeys = [
    nameKey.replace(LEADING_ARTICLE, ''),
    ...record.alternateNames
      .filter(name => isIndexedAlternate(name, record))
      .map(toAreaKey),
  ];
  const primaryTier =
    record.population >= MIN_MAJOR_POPULATION || isShortKey(nameKey)
      ? NAME_TIERS.major
      : NAME_TIERS.minor;
  return new Map<string, number>([
    ...alternateKeys.map(key => [key, NAME_TIERS.alternate] as const),
    ...primaryKeys.map(key => [key, primaryTier] as const),
  ]);
}
