import { MS_PER_DAY } from '../calendar';
import { fail, succeed, type Result } from '../result';
import type { SkippedDate } from './types';
import { createTermLookup } from './vocabulary';

export type DateOrder = 'dayFirst' | 'monthFirst';

/** The calendar date as written, as `YYYY-MM-DD`. */
type DateResult = Result<string, SkippedDate['reason']>;

const MAX_DATE_LENGTH = 60;
const SPREADSHEET_EPOCH = Date.UTC(1899, 11, 30);

const YEAR_FIRST = /^(\d{4})[-/.年] ?(\d{1,2})[-/.月] ?(\d{1,2})(?!\d)/;
const COMPACT = /^(\d{4})(\d\d)(\d\d)(?:T|$)/;
const YEAR_LAST = /^(\d{1,2})([-/. ]) ?(\d{1,2})\2 ?(\d{4}|\d\d)(?!\d)/;
const DAY_THEN_MONTH =
  /(?:^|\s)(\d{1,2})(?:st|nd|rd|th|er|\.)?[ -]?(?:of |de )?([^\d\s.,-]{3,})[ .,-]+(?:de )?(\d{4}|\d\d)(?![\d:])/i;
const MONTH_THEN_DAY =
  /([^\d\s.,-]{3,})[ .-]+(\d{1,2})(?:st|nd|rd|th)?[ ,-]+(\d{4}|\d\d)(?![\d:])/i;
const ZONED_TIME =
  /[T ](\d\d:\d\d(?::\d\d(?:\.\d{3})?)?)\d* ?(?:Z|UTC|([+-]\d\d):?(\d\d))$/;
const PYTHON_DATE = /datetime\.date\((\d+), ?(\d+), ?(\d+)\)/g;
/** A comma separates dates only after a complete one, unlike the comma of "May 3, 2026". */
const DATE_SEPARATOR = /[;|\n]|(?<=\d{4}|\d-\d\d?-\d\d?), ?(?! ?\d\d?:)/;

const findMonth = createTermLookup({
  '01': 'jan, january, janv, janvier, januar, ene, enero, gen, gennaio, janeiro',
  '02': 'feb, february, févr, février, februar, febrero, febbraio, fevereiro',
  '03': 'mar, march, mars, märz, marzo, março',
  '04': 'apr, april, avr, avril, abr, abril, aprile',
  '05': 'may, mai, mayo, mag, maggio, maio',
  '06': 'jun, june, juin, juni, junio, giu, giugno, junho',
  '07': 'jul, july, juil, juillet, juli, julio, lug, luglio, julho',
  '08': 'aug, august, août, ago, agosto',
  '09': 'sep, sept, september, septembre, septiembre, set, settembre, setembro',
  '10': 'oct, october, octobre, okt, oktober, octubre, ott, ottobre, outubro',
  '11': 'nov, november, novembre, noviembre, novembro',
  '12': 'dec, december, décembre, dez, dezember, dic, diciembre, dicembre, dezembro',
});

function createDate(year = '', month = '', day = ''): DateResult {
  const fullYear = year.padStart(4, Number(year) < 70 ? '20' : '19');
  // An out-of-range day or month rolls over into another month.
  const date = new Date(
    Date.UTC(Number(fullYear), Number(month) - 1, Number(day)),
  );
  return date.getUTCMonth() === Number(month) - 1 && Number(fullYear) >= 1900
    ? succeed(`${fullYear}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`)
    : fail('invalidDate');
}

/** The order that `text` proves by a number over 12. */
function findProvenOrder(text: string): DateOrder | null {
  const [, first, , second] = YEAR_LAST.exec(text) ?? [];
  if (Number(first) > 12) {
    return 'dayFirst';
  }
  return Number(second) > 12 ? 'monthFirst' : null;
}

/** The order that the dates of one column prove, or null when they prove none or both. */
export function detectDateOrder(texts: string[]): DateOrder | null {
  const orders = new Set(texts.map(findProvenOrder));
  orders.delete(null);
  return orders.size === 1 ? ([...orders][0] ?? null) : null;
}

function parseYearLast(
  text: string,
  match: RegExpExecArray,
  columnOrder: DateOrder | null,
): DateResult {
  const [, first, separator, second, year] = match;
  // Every locale that writes dates with dots puts the day first.
  const isOrderEvident = separator === '.' || Number(first) === Number(second);
  const order =
    findProvenOrder(text) ??
    columnOrder ??
    (isOrderEvident ? 'dayFirst' : null);
  if (order === null) {
    return fail('ambiguousDate');
  }
  return order === 'dayFirst'
    ? createDate(year, second, first)
    : createDate(year, first, second);
}

function parseMonthName(text: string): DateResult {
  const [, day, monthAfterDay = '', year] = DAY_THEN_MONTH.exec(text) ?? [];
  const month = findMonth(monthAfterDay);
  if (month) {
    return createDate(year, month, day);
  }
  const match = MONTH_THEN_DAY.exec(text);
  return createDate(match?.[3], findMonth(match?.[1] ?? '') ?? '', match?.[2]);
}

/** Reads a date in ISO 8601, with numbers, with a month name or as a spreadsheet's serial number. */
export function parseDate(
  text: string,
  columnOrder: DateOrder | null = null,
): DateResult {
  if (text.length > MAX_DATE_LENGTH) {
    return fail('invalidDate');
  }
  const yearFirst = YEAR_FIRST.exec(text) ?? COMPACT.exec(text);
  if (yearFirst) {
    return createDate(yearFirst[1], yearFirst[2], yearFirst[3]);
  }
  if (/^[3-6]\d{4}(?:[.,]\d+)?$/.test(text)) {
    const date = new Date(SPREADSHEET_EPOCH + parseInt(text, 10) * MS_PER_DAY);
    return parseDate(date.toISOString().slice(0, 10));
  }
  const yearLast = YEAR_LAST.exec(text);
  return yearLast
    ? parseYearLast(text, yearLast, columnOrder)
    : parseMonthName(text);
}

/** Splits a cell that holds several dates, including Beli's `[datetime.date(2026, 1, 4)]`. */
export function splitDates(cell: string): string[] {
  if (cell === '') {
    return [];
  }
  return cell
    .replace(PYTHON_DATE, '$1-$2-$3')
    .replace(/^\[|\]$/g, '')
    .split(DATE_SEPARATOR)
    .map(text => text.trim())
    .filter(Boolean);
}

/**
 * The instant of `text`, whose date is `localDate`, as ISO 8601 in UTC. Without a valid time and
 * an offset it is noon UTC, which is the same date in most time zones.
 */
export function toTimestamp(text: string, localDate: string): string {
  const [, time, offsetHours = '+00', offsetMinutes = '00'] =
    ZONED_TIME.exec(text) ?? [];
  const instant = time
    ? Date.parse(`${localDate}T${time}${offsetHours}:${offsetMinutes}`)
    : NaN;
  return Number.isNaN(instant)
    ? `${localDate}T12:00:00.000Z`
    : new Date(instant).toISOString();
}
