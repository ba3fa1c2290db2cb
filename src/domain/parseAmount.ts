import { fail, succeed, type Result } from './result';

/** 999,999,999.99, in hundredths. */
export const MAX_AMOUNT = 99_999_999_999;

export type DecimalSeparator = '.' | ',';
export type AmountError =
  'malformed' | 'negative' | 'tooLarge' | 'tooManyDecimals';

/** A sign with an optional country (`€`, `R$`), an ISO 4217 code, or a symbol spelt in letters. */
const CURRENCY =
  '[A-Z]{0,3}\\p{Sc}|[A-Z]{3}|(?:[Kk]r|Kč|zł|Fr|Ft|lei|Rs|Rp|RM|R|руб|р|грн|лв)\\.?|[円元원]';
const LEADING_CURRENCY = new RegExp(`^(?:${CURRENCY})`, 'u');
const TRAILING_CURRENCY = new RegExp(`(?:${CURRENCY})$`, 'u');

/** Spaces, direction marks, and the apostrophes that group thousands in Switzerland. */
const IGNORED_CHARACTERS = /[\s\u200e\u200f'’]/g;
/** Arabic-Indic, Persian and full-width digits. Each block starts at a multiple of 16. */
const NON_ASCII_DIGITS = /[\u0660-\u0669\u06f0-\u06f9\uff10-\uff19]/g;
const ARABIC_DECIMAL_SEPARATOR = '\u066b';
/** The `,-` of `25,-`, which stands for no decimals. */
const DASH_DECIMALS = /(\d)[.,][-–]$/;
const NEGATIVE_AMOUNT = /^[-−–]\D*\d|\d[-−–]$|^\([\d.,]+\)$/;
/** Groups of three digits, or India's groups of two, under one separator. */
const GROUPED_INTEGER = /^[1-9]\d{0,2}([.,])(?:\d{2,3}\1)*\d{3}$/;

function normalizeAmount(text: string, decimalSeparator: DecimalSeparator) {
  return text
    .replace(IGNORED_CHARACTERS, '')
    .replace(NON_ASCII_DIGITS, digit => String(digit.charCodeAt(0) % 16))
    .replace(ARABIC_DECIMAL_SEPARATOR, decimalSeparator)
    .replace(LEADING_CURRENCY, '')
    .replace(TRAILING_CURRENCY, '')
    .replace(DASH_DECIMALS, '$1');
}

/** Splits `amount`, which holds only digits and separators, at its decimal separator. */
function splitDecimals(amount: string, decimalSeparator: DecimalSeparator) {
  const lastIndex = Math.max(amount.lastIndexOf('.'), amount.lastIndexOf(','));
  const isOnlyDecimalSeparator = amount.indexOf(decimalSeparator) === lastIndex;
  if (
    lastIndex === -1 ||
    (GROUPED_INTEGER.test(amount) && !isOnlyDecimalSeparator)
  ) {
    return { integer: amount, decimals: '' };
  }
  return {
    integer: amount.slice(0, lastIndex),
    decimals: amount.slice(lastIndex + 1),
  };
}

/**
 * Reads a typed amount as hundredths; blank text is null. One or two digits after the last
 * separator are decimals in any locale. A single separator before three digits groups
 * thousands, unless it is `decimalSeparator`.
 */
export function parseAmount(
  text: string,
  decimalSeparator: DecimalSeparator,
): Result<number | null, AmountError> {
  const amount = normalizeAmount(text, decimalSeparator);
  if (amount === '') {
    return succeed(null);
  }
  if (!/^[\d.,]+$/.test(amount) || !/\d/.test(amount)) {
    return fail(NEGATIVE_AMOUNT.test(amount) ? 'negative' : 'malformed');
  }
  const { integer, decimals } = splitDecimals(amount, decimalSeparator);
  if (/[.,]/.test(integer) && !GROUPED_INTEGER.test(integer)) {
    return fail('malformed');
  }
  if (decimals.length > 2) {
    return fail('tooManyDecimals');
  }
  const hundredths = Number(
    integer.replace(/[.,]/g, '') + decimals.padEnd(2, '0'),
  );
  return hundredths > MAX_AMOUNT ? fail('tooLarge') : succeed(hundredths);
}

/** The editable text of an amount, which `parseAmount` reads back unchanged. */
export function toAmountText(
  hundredths: number | null,
  decimalSeparator: DecimalSeparator,
): string {
  return hundredths === null
    ? ''
    : (hundredths / 100).toFixed(2).replace('.', decimalSeparator);
}
