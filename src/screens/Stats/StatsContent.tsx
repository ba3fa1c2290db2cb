import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { getDefaultRecapYear } from '../../domain/recap';
import type { Stats } from '../../domain/stats';
import { useServices } from '../../services/ServicesContext';
import { useDiaryState } from '../../store/DiaryContext';
import { useIsPro } from '../../store/useIsPro';
import { CalendarCard } from './calendar/CalendarCard';
import { AreasCard, CompanionsCard, CuisinesCard } from './countCards';
import { LockedSpendingCard } from './LockedSpendingCard';
import { RecapBanner } from './RecapBanner';
import { SpendingCard } from './SpendingCard';
import { Totals } from './Totals';

function NoVisitsState() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasPlaces = useDiaryState(state => state.places.size > 0);
  const logVisit = {
    label: t('common.logVisit'),
    icon: faPen,
    onPress: () => navigation.navigate('VisitEditor'),
  };
  const addPlace = {
    label: t('common.addPlace'),
    icon: faPlus,
    onPress: () => navigation.navigate('AddPlace'),
  };
  return (
    <EmptyState
      emojis={['🌮', '🍝', '🍣']}
      title={t('stats.empty.title')}
      message={t(
        hasPlaces ? 'stats.empty.message' : 'stats.empty.noPlacesMessage',
      )}
      action={hasPlaces ? logVisit : addPlace}
    />
  );
}

interface StatsContentProps {
  stats: Stats;
  /** Newest first. */
  visitYears: readonly number[];
}

export const StatsContent = memo(function StatsCards({
  stats,
  visitYears,
}: StatsContentProps) {
  const { clock } = useServices();
  const isPro = useIsPro();

  if (stats.visitCount === 0) {
    return (
      <>
        <Totals stats={stats} />
        <NoVisitsState />
        {stats.areas.length > 0 && <AreasCard entries={stats.areas} />}
      </>
    );
  }

  const recapYear = stats.year ?? getDefaultRecapYear(visitYears, clock.now());
  return (
    <>
      {recapYear !== null && <RecapBanner year={recapYear} />}
      <Totals stats={stats} />
      <CuisinesCard entries={stats.cuisines} />
      <CalendarCard stats={stats} />
      <AreasCard entries={stats.areas} />
      <CompanionsCard entries={stats.companions} />
      {isPro ? <SpendingCard year={stats.year} /> : <LockedSpendingCard />}
    </>
  );
});
