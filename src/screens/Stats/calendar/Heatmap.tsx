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
import { getMonthWidth, HeatmapMonth } from './HeatmapMonth';

/** The page's gutters and the card's padding. */
const HORIZONTAL_INSET = 2 * (GUTTER + SPACING.lg);

function layOutMonths(stats: Stats, today: string) {
  const months =
    stats.year === null
      ? listAllTimeMonths(
          [...stats.visitCountsByMonth.keys()],
          getVisitMonth(today),
        )
      : listYearMonths(stats.year);
  let nextOffset = 0;
  return months.map((month, index) => {
    const length = getMonthWidth(month);
    const offset = nextOffset;
    nextOffset += length;
    return { month, index, offset, length };
  });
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
  const layouts = useMemo(() => layOutMonths(stats, today), [stats, today]);

  const lastVisited = layouts
    .filter(({ month }) => stats.visitCountsByMonth.has(month))
    .pop();
  const endOffset = lastVisited ? lastVisited.offset + lastVisited.length : 0;
  const initialIndex = layouts.findIndex(
    ({ offset }) => endOffset - offset <= visibleWidth,
  );

  return (
    <FlatList
      // `initialScrollIndex` applies only on mount.
      key={`${stats.year ?? 'all'}/${initialIndex}`}
      horizontal
      data={layouts}
      keyExtractor={({ month }) => month}
      getItemLayout={(_, index) =>
        layouts[index] ?? { index, offset: 0, length: 0 }
      }
      initialScrollIndex={initialIndex}
      initialNumToRender={6}
      windowSize={5}
      showsHorizontalScrollIndicator={false}
      renderItem={({ item }) => (
        <HeatmapMonth
          month={item.month}
          stats={stats}
          today={today}
          onDayPress={onDayPress}
        />
      )}
    />
  );
}
