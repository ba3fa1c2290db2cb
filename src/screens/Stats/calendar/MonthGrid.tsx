import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import {
  countWeeks,
  DAYS_PER_WEEK,
  listMonthDays,
  type CalendarDay,
} from '../../../domain/calendar';
import { useFormatters } from '../../../hooks/useFormatters';
import { useTheme } from '../../../theme/ThemeProvider';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../../theme/tokens';

/** Seven columns leave room for no larger text. */
const MAX_FONT_SCALE = 1.4;

interface DayCellProps {
  calendarDay: CalendarDay;
  visitCount: number;
  isSelected: boolean;
  onSelect: (day: string) => void;
}

function DayCell({
  calendarDay: { day, dayOfMonth, weekIndex, weekdayIndex },
  visitCount,
  isSelected,
  onSelect,
}: DayCellProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatLongDate } = useFormatters();
  const cellStyle = [
    styles.cell,
    {
      left: `${(100 * weekdayIndex) / DAYS_PER_WEEK}%` as const,
      top: weekIndex * MIN_TOUCH_SIZE,
    },
  ];
  if (visitCount === 0) {
    return (
      <View aria-hidden style={cellStyle}>
        <Text
          variant="callout"
          color="muted"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {dayOfMonth}
        </Text>
      </View>
    );
  }
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={t('stats.figureLabel', {
        name: formatLongDate(day),
        value: t('common.visitCount', { count: visitCount }),
      })}
      onPress={() => onSelect(day)}
      style={cellStyle}
    >
      <View
        style={[
          styles.marker,
          { backgroundColor: isSelected ? colors.been : colors.beenTint },
        ]}
      >
        <Text
          variant="label"
          color={isSelected ? 'background' : 'been'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {dayOfMonth}
        </Text>
      </View>
    </Touchable>
  );
}

interface MonthGridProps {
  /** `YYYY-MM`. */
  month: string;
  visitCountsByDay: ReadonlyMap<string, number>;
  selectedDay: string;
  onSelect: (day: string) => void;
}

/** A full-size calendar of one month, in which the days with visits can be selected. */
export function MonthGrid({
  month,
  visitCountsByDay,
  selectedDay,
  onSelect,
}: MonthGridProps) {
  const { t } = useTranslation();
  const weekdayInitials = t('stats.calendar.weekdayInitials').split(' ');
  return (
    <View style={styles.container}>
      <View aria-hidden style={styles.weekdays}>
        {weekdayInitials.map((initial, index) => (
          <Text
            key={index}
            variant="footnote"
            color="muted"
            align="center"
            style={styles.weekday}
          >
            {initial}
          </Text>
        ))}
      </View>
      <View
        role="radiogroup"
        aria-label={t('stats.calendar.visitDays')}
        style={{ height: countWeeks(month) * MIN_TOUCH_SIZE }}
      >
        {listMonthDays(month).map(calendarDay => (
          <DayCell
            key={calendarDay.day}
            calendarDay={calendarDay}
            visitCount={visitCountsByDay.get(calendarDay.day) ?? 0}
            isSelected={calendarDay.day === selectedDay}
            onSelect={onSelect}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margin makes room for seven touch targets on a 320 dp screen.
  container: { marginHorizontal: -10, paddingBottom: SPACING.md },
  weekdays: { flexDirection: 'row', paddingVertical: SPACING.xs },
  weekday: { flex: 1 },
  cell: {
    position: 'absolute',
    width: `${100 / DAYS_PER_WEEK}%`,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  marker: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.md,
  },
});
