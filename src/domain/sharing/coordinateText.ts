import { toCoordinates, type Coordinates } from '../geo';

const MAX_COORDINATE_TEXT_LENGTH = 80;

const DECIMAL_PAIR =
  /^\s*([+-]?\d+(?:\.\d+)?)\s*,\s*([+-]?\d+(?:\.\d+)?)\s*(?:[,;].*)?$/;

/** Spreadsheets write a longitude near Greenwich with an exponent. */
const PLAIN_NUMBER = /^[+-]?\d+(?:[.,]\d+)?(?:e[+-]?\d+)?$/i;
const FULLWIDTH_CHARACTER = /[\uff01-\uff5e]/g;

const NUMBER = String.raw`(\d+(?:[.,]\d+)?)`;
const ANGLE = new RegExp(
  String.raw`^([NSEW])? ?([+\-−–])?${NUMBER} ?(?:[°º] ?(?:${NUMBER} ?['′’] ?(?:${NUMBER} ?(?:["″”]|'') ?)?)?)?([NSEW])?$`,
  'i',
);

interface Angle {
  degrees: number;
  /** Known only from a hemisphere letter. */
  axis: keyof Coordinates | null;
}

function toNumber(digits = '0'): number {
  return Number(digits.replace(',', '.'));
}

function parseAngle(text: string): Angle | null {
  if (PLAIN_NUMBER.test(text)) {
    return { degrees: toNumber(text), axis: null };
  }
  const match = ANGLE.exec(
    text.replace(FULLWIDTH_CHARACTER, character => character.normalize('NFKC')),
  );
  if (!match) {
    return null;
  }
  const [, prefix, sign = '+', degrees, minutes, seconds, suffix] = match;
  if ((prefix && suffix) || toNumber(minutes) >= 60 || toNumber(seconds) > 60) {
    return null;
  }
  const hemisphere = (prefix ?? suffix)?.toUpperCase();
  const isNegative = sign !== '+' || hemisphere === 'S' || hemisphere === 'W';
  const magnitude =
    toNumber(degrees) + toNumber(minutes) / 60 + toNumber(seconds) / 3600;
  const axis = hemisphere === 'N' || hemisphere === 'S' ? 'lat' : 'lng';
  return {
    degrees: isNegative ? -magnitude : magnitude,
    axis: hemisphere ? axis : null,
  };
}

/** Reads a latitude and a longitude, each in decimal degrees (point or comma) or in degrees, minutes and seconds. */
export function parseAngles(
  latText: string,
  lngText: string,
): Coordinates | null {
  if (latText === '' || lngText === '') {
    return null;
  }
  const first = parseAngle(latText);
  const second = parseAngle(lngText);
  if (!first || !second || (first.axis && first.axis === second.axis)) {
    return null;
  }
  return first.axis === 'lng' || second.axis === 'lat'
    ? toCoordinates(second.degrees, first.degrees)
    : toCoordinates(first.degrees, second.degrees);
}

/** True also for a pair that is not a position, such as `0,0`. */
export function isDecimalPair(text: string): boolean {
  return DECIMAL_PAIR.test(text);
}

/** Reads `LAT,LNG` as links write it, ignoring an altitude or parameters after it. */
export function parseLatLng(text = ''): Coordinates | null {
  const match = DECIMAL_PAIR.exec(text);
  return match && toCoordinates(Number(match[1]), Number(match[2]));
}

/** Reads `LNG,LAT`, ignoring anything after it. */
export function parseLngLat(text = ''): Coordinates | null {
  const match = DECIMAL_PAIR.exec(text);
  return match && toCoordinates(Number(match[2]), Number(match[1]));
}

/** Reads `text` that is a coordinate pair as people write it. Two integers, such as `12,50`, are not one. */
export function parseCoordinateText(text: string): Coordinates | null {
  if (text.length > MAX_COORDINATE_TEXT_LENGTH || !/\d[.,°º]/.test(text)) {
    return null;
  }
  const pair = text
    .replace(/[()[\]]/g, '')
    .replace(/\s+/g, ' ')
    .trim();
  // A comma can be a decimal separator, so each separator is tried as the split point.
  for (const separator of pair.matchAll(/[,;/ ]+/g)) {
    const first = pair.slice(0, separator.index);
    const second = pair.slice(separator.index + separator[0].length);
    const coordinates =
      [first, second].every(angle => /[.,°º]/.test(angle)) &&
      parseAngles(first, second);
    if (coordinates) {
      return coordinates;
    }
  }
  return null;
}
