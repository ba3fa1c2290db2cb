import type { CsvRecord } from './csvTable';
import type { PlaceRow } from './placeRows';
import { createTermLookup } from './vocabulary';

const LATITUDE_SUM_TOLERANCE = 0.01;

const findTotalLabel = createTermLookup({
  total:
    'total, totals, grand total, subtotal, sum, total général, somme, summe, gesamt, totale, totaal, suma, razem, итого, всего, 合計',
});

/**
 * Whether `lastRecord`, from which the last of `rows` was read, sums up a spreadsheet.
 * A place that is called "Total" has an address, a link or coordinates of its own.
 */
export function isTotalRow(
  lastRecord: CsvRecord,
  rows: readonly PlaceRow[],
): boolean {
  const label = lastRecord.cells.find(cell => cell.trim() !== '') ?? '';
  const row = rows[rows.length - 1];
  if (!row || !findTotalLabel(label) || row.platemarkId) {
    return false;
  }
  if ([row.address, row.url].some(cell => cell && cell !== label.trim())) {
    return false;
  }
  const latitudeSum = rows
    .slice(0, -1)
    .reduce((sum, { location }) => sum + (location?.lat ?? 0), 0);
  return (
    !row.location ||
    Math.abs(row.location.lat - latitudeSum) < LATITUDE_SUM_TOLERANCE
  );
}
