/** The header of the places CSV that the app exports and imports. */
export const PLACES_CSV_HEADER = [
  'Name',
  'Status',
  'Rank',
  'Score',
  'Category',
  'Cuisines',
  'Price',
  'Area',
  'Latitude',
  'Longitude',
  'Lists',
  'Visits',
  'Last visit',
  'Note',
  'Source URL',
  'Source ID',
  'Added',
  'Platemark ID',
] as const;

const VALUE_SEPARATOR = '; ';

/** One value of a cell, quoted or bare, and the separator after it. */
const CELL_VALUE = /("(?:[^"]|"")*"|[^]*?)(?:; |$)/g;

/** A value that `CELL_VALUE` would read as quoted, alone or with the values after it. */
const QUOTED_START = /^"(?:[^"]|"")*"?$/;

function quoteValue(value: string): string {
  return value.includes(VALUE_SEPARATOR) || QUOTED_START.test(value)
    ? `"${value.replaceAll('"', '""')}"`
    : value;
}

/** Quotes that `quoteValue` would not have added are part of the value. */
function unquoteValue(text: string): string {
  const value = text.slice(1, -1).replaceAll('""', '"');
  return quoteValue(value) === text ? value : text;
}

/** Writes `values` as one cell, such as `Date night; "Wine; cheese"`. */
export function joinCellValues(values: readonly string[]): string {
  return values.map(quoteValue).join(VALUE_SEPARATOR);
}

/** The inverse of `joinCellValues`, for trimmed values that are not blank. */
export function splitCellValues(cell: string): string[] {
  return [...cell.matchAll(CELL_VALUE)]
    .map(([, text = '']) => unquoteValue(text.trim()))
    .filter(Boolean);
}

// The leading apostrophes keep the guard reversible for text such as `'=1`.
const FORMULA_START = /^'*[=+\-@\t\r]/;

/** Prefixes an apostrophe to `text` that a spreadsheet would evaluate as a formula. Not for numbers. */
export function addFormulaGuard(text: string): string {
  return FORMULA_START.test(text) ? `'${text}` : text;
}

/** The inverse of `addFormulaGuard`. */
export function removeFormulaGuard(cell: string): string {
  return cell.startsWith("'") && FORMULA_START.test(cell)
    ? cell.slice(1)
    : cell;
}
