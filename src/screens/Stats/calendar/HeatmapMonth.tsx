import { memo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import {
  DAYS_PER_WEEK,
  findNearestDay,
  listMonthDays,
  type GridPosition,
} from '../../../domain/calendar';
import type { Stats } from '../../../domain/stats';
import { useFormatters } from '../../../hooks/useFormatters';
import { SPACING } from '../../../theme/tokens';
import { CELL_GAP, HeatmapCell } from './HeatmapCell';

const FIRST_CELL: GridPosition = { weekIndex: 0, weekdayIndex: 0 };

interface HeatmapMonthProps {
  /** `YYYY-MM`. */
  month: string;
  width: number;
  /** The distance between the origins of neighbouring cells. */
  cellPitch: number;
  stats: Stats;
  /** `YYYY-MM-DD`. Later days are faded. */
  today: string;
  onDayPress: (day: string) => void;
}

/** A day is too small to hit, so the whole month is one button that picks the visit day nearest the touch. */
export const HeatmapMonth = memo(function HeatmapMonthContent({
  month,
  width,
  cellPitch,
  stats,
  today,
  onDayPress,
}: HeatmapMonthProps) {
  const { t } = useTranslation();
  const { formatMonthHeading, formatShortMonthName } = useFormatters();
  const touchPosition = useRef(FIRST_CELL);
  const days = listMonthDays(month);
  const visitDays = days.filter(({ day }) => stats.visitCountsByDay.has(day));

  function recordTouch({ nativeEvent }: GestureResponderEvent) {
    // A key press has no location.
    touchPosition.current = Number.isFinite(nativeEvent.locationX)
      ? {
          weekIndex: nativeEvent.locationX / cellPitch - 0.5,
          weekdayIndex: nativeEvent.locationY / cellPitch - 0.5,
        }
      : FIRST_CELL;
  }

  function openNearestDay() {
    const nearestDay = findNearestDay(visitDays, touchPosition.current);
    if (nearestDay) {
      onDayPress(nearestDay.day);
    }
  }

  const cells = (
    <View style={[styles.grid, { height: DAYS_PER_WEEK * cellPitch }]}>
      {days.map(({ day, weekIndex, weekdayIndex }) => (
        <HeatmapCell
          key={day}
          size={cellPitch - CELL_GAP}
          visitCount={stats.visitCountsByDay.get(day) ?? 0}
          style={[
            styles.cell,
            { left: weekIndex * cellPitch, top: weekdayIndex * cellPitch },
            day > today && styles.future,
          ]}
        />
      ))}
    </View>
  );

  return (
    <View style={[styles.month, { width }]}>
      <Text
        aria-hidden
        variant="footnote"
        color="muted"
        numberOfLines={1}
        maxFontSizeMultiplier={1.15}
      >
        {formatShortMonthName(month)}
        {stats.year === null && ` ${month.slice(0, 4)}`}
      </Text>
      {visitDays.length > 0 ? (
        <Touchable
          aria-label={t('stats.calendar.monthLabel', {
            month: formatMonthHeading(month),
            visits: t('common.visitCount', {
              count: stats.visitCountsByMonth.get(month) ?? 0,
            }),
            days: t('stats.calendar.dayCount', { count: visitDays.length }),
          })}
          onPressIn={recordTouch}
          onPress={openNearestDay}
        >
          {cells}
        </Touchable>
      ) : (
        cells
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  month: { gap: SPACING.xs },
  // A touch's location is relative to the view that it hits, which must be the button.
  grid: { pointerEvents: 'none' },
  cell: { position: 'absolute' },
  future: { opacity: 0.4 },
});
