import { useMemo } from 'react';
import { FlatList, useWindowDimensions } from 'react-native';
import { listAllTimeMonths, listYearMonths } from '../../../domain/calendar';
import type { Stats } from '../../../domain/stats';
import {
  getVisitDay,
  getVisitMonth,
  toVisitDate,
} from '../../../domain/visitDate';
import { useServices } from '../../../services/ServicesContext';
import { GUTTER, SPACING } from '../../../theme/tokens';
import { layOutHeatmap } from './heatmapLayout';
import { HeatmapMonth } from './HeatmapMonth';

/** The page's gutters, and the card's border and padding. */
const HORIZONTAL_INSET = 2 * (GUTTER + 1 + SPACING.lg);

function layOutMonths(stats: Stats, today: string, visibleWidth: number) {
  const months =
    stats.year === null
      ? listAllTimeMonths(
          [...stats.visitCountsByMonth.keys()],
          getVisitMonth(today),
        )
      : listYearMonths(stats.year);
  const lastMonth = months
    .filter(month => stats.visitCountsByMonth.has(month))
    .pop();
  return layOutHeatmap(months, lastMonth ?? getVisitMonth(today), visibleWidth);
}

interface HeatmapProps {
  stats: Stats;
  onDayPress: (day: string) => void;
}

/** One column per week. It opens with the latest visit in view. */
export function Heatmap({ stats, onDayPress }: HeatmapProps) {
  const { clock } = useServices();
  const visibleWidth = useWindowDimensions().width - HORIZONTAL_INSET;
  const today = getVisitDay(toVisitDate(clock.now()));
  const { items, cellPitch, initialIndex } = useMemo(
    () => layOutMonths(stats, today, visibleWidth),
    [stats, today, visibleWidth],
  );

  return (
    <FlatList
      // `initialScrollIndex` applies only on mount.
      key={`${stats.year ?? 'all'}/${initialIndex}/${cellPitch}`}
      horizontal
      data={items}
      keyExtractor={({ month }) => month}
      getItemLayout={(_, index) =>
        items[index] ?? { index, offset: 0, length: 0 }
      }
      initialScrollIndex={initialIndex}
      initialNumToRender={6}
      windowSize={5}
      snapToOffsets={items.map(({ offset }) => offset)}
      showsHorizontalScrollIndicator={false}
      renderItem={({ item }) => (
        <HeatmapMonth
          month={item.month}
          width={item.length}
          cellPitch={cellPitch}
          stats={stats}
          today={today}
          onDayPress={onDayPress}
        />
      )}
    />
  );
}
