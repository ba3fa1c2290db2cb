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

/** Separates the values of the Cuisines and Lists cells. */
export const CSV_VALUE_SEPARATOR = '; ';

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
