import { listYearMonths } from '../../../domain/calendar';
import { layOutHeatmap } from './heatmapLayout';

const MONTHS = listYearMonths(2026);

it.each([254, 324, 364])(
  'fills a width of %d with whole months that end at the last month',
  visibleWidth => {
    const { items, initialIndex } = layOutHeatmap(
      MONTHS,
      '2026-10',
      visibleWidth,
    );

    const widthInView = items
      .slice(initialIndex, MONTHS.indexOf('2026-10') + 1)
      .reduce((sum, { length }) => sum + length, 0);
    expect(widthInView).toBeCloseTo(visibleWidth);
  },
);

it('starts at January when too few months precede the last month', () => {
  expect(layOutHeatmap(MONTHS, '2026-02', 324).initialIndex).toBe(0);
});
