import { faArrowDown } from '@fortawesome/free-solid-svg-icons/faArrowDown';
import { faArrowUp } from '@fortawesome/free-solid-svg-icons/faArrowUp';
import { faTrophy } from '@fortawesome/free-solid-svg-icons/faTrophy';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ScoreBadge } from '../../components/ScoreBadge';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { findCuisineRank } from '../../domain/cuisineRank';
import type { Place } from '../../domain/place';
import { getScore } from '../../domain/score';
import { formatPlaceSummary } from '../../i18n/placeFormatters';
import { useDiaryState } from '../../store/DiaryContext';
import { getRankedPlaces } from '../../store/selectors';
import { useTheme } from '../../theme/ThemeProvider';
import { DURATIONS_MS, RADII, SPACING } from '../../theme/tokens';
import { TEXT_STYLES } from '../../theme/typography';
import { CoverCard } from './CoverCard';
import { Reveal } from './Reveal';

/** The rank badge overlaps the cover by half its height. */
const BADGE_OVERLAP = SPACING.xxl;

interface RankCardProps {
  place: Place;
  rank: number;
  previousRank: number | null;
}

export function RankCard({ place, rank, previousRank }: RankCardProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const rankedPlaces = useDiaryState(getRankedPlaces);
  const cuisineRank = useMemo(
    () => findCuisineRank(rankedPlaces, place),
    [place, rankedPlaces],
  );
  const score = getScore(rank, rankedPlaces.length);
  const hasMoved = previousRank !== null && previousRank !== rank;

  return (
    <CoverCard
      place={place}
      minCoverHeight={rankedPlaces.length > 1 ? 148 : 240}
      coverOverlap={BADGE_OVERLAP}
    >
      <View style={styles.details}>
        <Reveal delayMs={DURATIONS_MS.fast} initialScale={0.3}>
          <View
            style={[
              styles.rankBadge,
              { backgroundColor: colors.primary, borderColor: colors.card },
            ]}
          >
            <Text
              variant="display"
              color="onPrimary"
              align="center"
              isTabular
              numberOfLines={1}
              maxFontSizeMultiplier={1}
              style={styles.rank}
            >
              {t('ranking.result.rank', { rank })}
              <Text
                variant="section"
                color="onPrimary"
                maxFontSizeMultiplier={1}
                style={styles.total}
              >
                {t('ranking.result.ofTotal', { total: rankedPlaces.length })}
              </Text>
            </Text>
          </View>
        </Reveal>
        <Text variant="title" align="center" maxFontSizeMultiplier={1.4}>
          {place.name}
        </Text>
        <Text variant="subhead" color="muted" align="center">
          {formatPlaceSummary(place)}
        </Text>
        {(cuisineRank !== null || hasMoved) && (
          <View style={styles.tags}>
            {cuisineRank && (
              <Tag
                label={t('ranking.result.cuisineRank', cuisineRank)}
                icon={faTrophy}
                tone="want"
              />
            )}
            {hasMoved && rank < previousRank && (
              <Tag
                label={t('ranking.result.movedUp', { rank: previousRank })}
                icon={faArrowUp}
                tone="been"
              />
            )}
            {hasMoved && rank > previousRank && (
              <Tag
                label={t('ranking.result.movedDown', { rank: previousRank })}
                icon={faArrowDown}
              />
            )}
          </View>
        )}
      </View>
      {score !== null && (
        <Reveal
          delayMs={DURATIONS_MS.slow}
          initialScale={0.3}
          style={[styles.score, { backgroundColor: colors.card }]}
        >
          <ScoreBadge score={score} size={54} />
        </Reveal>
      )}
    </CoverCard>
  );
}

const styles = StyleSheet.create({
  details: {
    gap: 2,
    marginTop: -BADGE_OVERLAP,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.lg,
  },
  score: {
    position: 'absolute',
    top: SPACING.md,
    right: SPACING.md,
    padding: 3,
    borderRadius: RADII.pill,
  },
  rankBadge: {
    alignSelf: 'center',
    marginBottom: SPACING.xs,
    paddingVertical: SPACING.xs,
    paddingHorizontal: SPACING.xl,
    borderWidth: 4,
    borderRadius: RADII.pill,
  },
  rank: { height: TEXT_STYLES.display.lineHeight },
  // On a phone, a nested Text's line height applies to the whole line.
  total: { lineHeight: TEXT_STYLES.display.lineHeight },
  tags: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: SPACING.sm,
    marginTop: SPACING.sm,
  },
});
