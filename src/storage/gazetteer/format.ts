/** Definitions that the queries share with `scripts/buildGazetteer.ts`. Changing one requires a rebuild. */
import { cleanText, toSearchKey } from '../../domain/text';

/** `lat` and `lng` are stored as integers, with a resolution of about 11 m. */
export const UNITS_PER_DEGREE = 10_000;

/** The first column of the `names` primary key. A short key scans only `major`. */
export const NAME_TIERS = { major: 0, minor: 1, alternate: 2 } as const;

export const MAX_CITY_RADIUS_METERS = 25_000;
const MIN_CITY_RADIUS_METERS = 1000;

const SEPARATORS = /[\s.,;:/()\-–—、]+/g;
const QUOTATION_MARKS = /["“”`ʻʼʾʿ]/g;

/** The search key of `text` without punctuation, so that `saint denis` equals `Saint-Denis`. */
export function toAreaKey(text: string): string {
  return toSearchKey(cleanText(text))
    .replace(QUOTATION_MARKS, '')
    .replace(SEPARATORS, ' ')
    .trim();
}

/** One or two Latin letters are the prefix of thousands of names, too many to sort per keystroke. */
export function isShortKey(key: string): boolean {
  return /^[a-z]{1,2}$/.test(key);
}

/** Estimates the extent of a settlement, since the data has points and no boundaries. */
export function getCityRadiusMeters(population: number): number {
  return Math.max(
    MIN_CITY_RADIUS_METERS,
    Math.min(MAX_CITY_RADIUS_METERS, 8 * Math.sqrt(population)),
  );
}
