import { countWeeks } from '../../../domain/calendar';

const MAX_CELL_PITCH = 17;

/** The space after each month, in week columns. */
const MONTH_GAP = 0.25;

const countColumns = (month: string) => countWeeks(month) + MONTH_GAP;

/**
 * Picks the months that are in view at first, up to `lastMonth` where enough precede it,
 * and sizes the cells so that those months fill `visibleWidth` and none is cut off.
 */
export function layOutHeatmap(
  months: readonly string[],
  lastMonth: string,
  visibleWidth: number,
) {
  const lastIndex = months.indexOf(lastMonth);
  const candidates = [
    ...months.slice(0, lastIndex + 1).reverse(),
    ...months.slice(lastIndex + 1),
  ];
  let columnCount = 0;
  let monthCount = 0;
  for (const month of candidates) {
    if (columnCount * MAX_CELL_PITCH >= visibleWidth) {
      break;
    }
    columnCount += countColumns(month);
    monthCount += 1;
  }
  const cellPitch = Math.min(MAX_CELL_PITCH, visibleWidth / columnCount);

  let nextOffset = 0;
  const items = months.map((month, index) => {
    const length = countColumns(month) * cellPitch;
    const offset = nextOffset;
    nextOffset += length;
    return { month, index, offset, length };
  });
  return {
    items,
    cellPitch,
    initialIndex: Math.max(0, lastIndex + 1 - monthCount),
  };
}
