import { faTrophy } from '@fortawesome/free-solid-svg-icons/faTrophy';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { Divider } from '../../../components/Divider';
import { IconCircle } from '../../../components/IconCircle';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/overlays/Sheet';
import { SectionHeader } from '../../../components/SectionHeader';
import { Text } from '../../../components/Text';
import { listMonthDays } from '../../../domain/calendar';
import type { Stats } from '../../../domain/stats';
import type { Visit } from '../../../domain/visit';
import { getVisitMonth } from '../../../domain/visitDate';
import { useFormatters } from '../../../hooks/useFormatters';
import { joinDetails } from '../../../i18n/placeFormatters';
import { SPACING } from '../../../theme/tokens';
import { DayVisits } from './DayVisits';
import { Heatmap } from './Heatmap';
import { CELL_GAP, HeatmapCell } from './HeatmapCell';
import { MonthGrid } from './MonthGrid';

const LEGEND_VISIT_COUNTS = [0, 1, 2, 3];

interface CalendarCardProps {
  stats: Stats;
}

export function CalendarCard({ stats }: CalendarCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMonthHeading } = useFormatters();
  const [selectedDay, setSelectedDay] = useState<string | null>(null);
  const { bestMonth, visitCountsByDay } = stats;

  function openMonth(month: string) {
    const firstVisitDay = listMonthDays(month).find(({ day }) =>
      visitCountsByDay.has(day),
    );
    setSelectedDay(firstVisitDay?.day ?? null);
  }

  function openVisit({ placeId }: Visit) {
    setSelectedDay(null);
    navigation.navigate('PlaceDetail', { placeId });
  }

  return (
    <Card style={styles.card}>
      <SectionHeader
        title={t('stats.calendar.title')}
        detail={t('stats.calendar.dayCount', { count: visitCountsByDay.size })}
      />
      <Heatmap stats={stats} onDayPress={setSelectedDay} />
      <View aria-hidden style={styles.legend}>
        <Text variant="caption" color="muted" style={styles.hint}>
          {t('stats.calendar.hint')}
        </Text>
        {LEGEND_VISIT_COUNTS.map(visitCount => (
          <HeatmapCell key={visitCount} visitCount={visitCount} size={12} />
        ))}
      </View>
      <Divider />
      {bestMonth && (
        <ListRow
          label={formatMonthHeading(bestMonth.month)}
          description={joinDetails([
            t('stats.totals.bestMonth'),
            t('common.visitCount', { count: bestMonth.visitCount }),
          ])}
          leading={<IconCircle icon={faTrophy} tone="want" size={36} />}
          onPress={() => openMonth(bestMonth.month)}
        />
      )}
      {selectedDay !== null && (
        <Sheet
          isOpen
          onClose={() => setSelectedDay(null)}
          title={formatMonthHeading(selectedDay)}
        >
          <MonthGrid
            month={getVisitMonth(selectedDay)}
            visitCountsByDay={visitCountsByDay}
            selectedDay={selectedDay}
            onSelect={setSelectedDay}
          />
          <DayVisits
            key={selectedDay}
            day={selectedDay}
            onVisitPress={openVisit}
          />
        </Sheet>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingBottom: SPACING.sm },
  legend: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: CELL_GAP,
    paddingBottom: SPACING.xs,
  },
  hint: { flex: 1, paddingRight: SPACING.sm },
});
