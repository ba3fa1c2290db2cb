import { faScaleBalanced } from '@fortawesome/free-solid-svg-icons/faScaleBalanced';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { CuisineFilterChip } from '../../components/CuisineFilterChip';
import { EmptyState } from '../../components/EmptyState';
import { PlaceRow } from '../../components/PlaceRow';
import { filterPlaces } from '../../domain/filterPlaces';
import { CATEGORIES, type Category } from '../../domain/place';
import { getScore } from '../../domain/score';
import { useShortWindow } from '../../hooks/useShortWindow';
import { useDiaryState } from '../../store/DiaryContext';
import {
  getRankedPlaces,
  getRanks,
  getUnrankedPlaces,
} from '../../store/selectors';
import { GUTTER, SPACING } from '../../theme/tokens';
import { CardSegment } from './CardSegment';
import { DiaryList } from './DiaryList';
import { EmptyTab } from './EmptyTab';
import { useOpenPlace } from './useOpenPlace';

interface RankingFilter {
  category: Category | null;
  cuisines: readonly string[];
}

export const NO_RANKING_FILTER: RankingFilter = {
  category: null,
  cuisines: [],
};

interface RankingTabProps {
  filter: RankingFilter;
  onFilterChange: (filter: RankingFilter) => void;
}

export function RankingTab({ filter, onFilterChange }: RankingTabProps) {
  const { t } = useTranslation();
  const isShortWindow = useShortWindow();
  const navigation = useNavigation();
  const { openPlace } = useOpenPlace();
  const rankedPlaces = useDiaryState(getRankedPlaces);
  const unrankedPlaces = useDiaryState(getUnrankedPlaces);
  const ranks = useDiaryState(getRanks);
  const matches = useMemo(
    () =>
      filterPlaces(rankedPlaces, {
        categories: filter.category ? [filter.category] : [],
        cuisines: filter.cuisines,
      }),
    [filter, rankedPlaces],
  );

  const hasUnrankedPlaces = unrankedPlaces.length > 0;
  const unrankedTitle = t('diary.ranking.unrankedCount', {
    count: unrankedPlaces.length,
  });
  const startRanking = () =>
    navigation.navigate('Ranking', {
      placeIds: unrankedPlaces.map(place => place.id),
    });

  if (rankedPlaces.length === 0) {
    return hasUnrankedPlaces ? (
      <EmptyTab
        title={unrankedTitle}
        message={t('diary.ranking.unrankedMessage')}
        action={{
          label: t('diary.ranking.start'),
          icon: faScaleBalanced,
          onPress: startRanking,
        }}
      />
    ) : (
      <EmptyTab
        title={t('diary.ranking.emptyTitle')}
        message={t('diary.ranking.emptyMessage')}
      />
    );
  }

  const header = (
    <View style={styles.header}>
      <ChipRow style={styles.chips}>
        {[null, ...CATEGORIES].map(category => (
          <Chip
            key={category ?? 'all'}
            role="radio"
            label={
              category
                ? t(`common.categoryPlural.${category}`)
                : t('common.all')
            }
            isSelected={filter.category === category}
            onPress={() => onFilterChange({ ...filter, category })}
          />
        ))}
        <CuisineFilterChip
          places={rankedPlaces}
          selectedCuisines={filter.cuisines}
          onChange={cuisines => onFilterChange({ ...filter, cuisines })}
        />
      </ChipRow>
      {hasUnrankedPlaces && (
        <Banner
          title={unrankedTitle}
          icon={faScaleBalanced}
          onPress={startRanking}
          style={styles.banner}
        />
      )}
    </View>
  );

  return (
    <DiaryList
      data={matches}
      keyExtractor={place => place.id}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <EmptyState
          illustration={isShortWindow ? null : undefined}
          title={t('diary.ranking.noMatchesTitle')}
          message={t('diary.ranking.noMatchesMessage')}
          action={{
            label: t('diary.ranking.clearFilters'),
            onPress: () => onFilterChange(NO_RANKING_FILTER),
          }}
        />
      }
      renderItem={({ item: place, index }) => {
        const rank = ranks.get(place.id);
        return (
          <CardSegment
            isFirst={index === 0}
            isLast={index === matches.length - 1}
          >
            <PlaceRow
              place={place}
              rank={rank}
              score={rank && getScore(rank, ranks.size)}
              onPress={openPlace}
            />
          </CardSegment>
        );
      }}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm, paddingVertical: SPACING.sm },
  chips: { marginHorizontal: -GUTTER },
  banner: { marginBottom: SPACING.xs },
});
