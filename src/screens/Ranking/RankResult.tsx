import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import type { Place } from '../../domain/place';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useLargeText } from '../../hooks/useLargeText';
import { useShortWindow } from '../../hooks/useShortWindow';
import { useDiaryState } from '../../store/DiaryContext';
import { DURATIONS_MS, SPACING } from '../../theme/tokens';
import { RankCard } from './RankCard';
import { RankNeighbours } from './RankNeighbours';
import { Reveal } from './Reveal';
import type { RankingQueue } from './useRankingQueue';

const TOP_RANK_COUNT = 10;

interface RankResultProps {
  place: Place;
  rank: number;
  /** The rank before a re-rank. */
  previousRank: number | null;
  queue: RankingQueue;
  isLocked: boolean;
  onRestart: () => void;
}

function getHeadlineKey(
  rank: number,
  previousRank: number | null,
  rankedCount: number,
) {
  if (rankedCount === 1) {
    return 'onlyPlace';
  }
  if (rank === 1) {
    return previousRank === 1 ? 'stillBest' : 'best';
  }
  if (rank <= TOP_RANK_COUNT && rankedCount > TOP_RANK_COUNT) {
    return 'topTen';
  }
  return previousRank === null ? 'ranked' : 'reranked';
}

export function RankResult({
  place,
  rank,
  previousRank,
  queue,
  isLocked,
  onRestart,
}: RankResultProps) {
  const { t } = useTranslation();
  const isLargeText = useLargeText();
  const isShortWindow = useShortWindow();
  const total = useDiaryState(state => state.ranking.length);
  const hasNext = queue.queuedCount > 0;
  useAnnouncement(
    t('ranking.result.announcement', { name: place.name, rank, total }),
  );

  const footer = (
    <>
      {hasNext && (
        <Text variant="caption" color="muted" align="center">
          {t('ranking.queuedCount', { count: queue.queuedCount })}
        </Text>
      )}
      <View style={[styles.actions, !isLargeText && styles.actionRow]}>
        {hasNext && (
          <Button
            label={t('ranking.finishLater')}
            variant="tinted"
            isDisabled={isLocked}
            onPress={queue.leave}
            style={!isLargeText && styles.action}
          />
        )}
        <Button
          label={hasNext ? t('ranking.next') : t('common.done')}
          isDisabled={isLocked}
          onPress={queue.advance}
          style={!isLargeText && styles.action}
        />
      </View>
    </>
  );

  return (
    <Screen footer={footer} contentStyle={styles.content}>
      <Text
        role="heading"
        variant={isShortWindow ? 'title' : 'pageTitle'}
        maxFontSizeMultiplier={1.5}
        align="center"
      >
        {t(`ranking.result.${getHeadlineKey(rank, previousRank, total)}`)}
      </Text>
      <Reveal style={total > 1 && styles.rankCard}>
        <RankCard place={place} rank={rank} previousRank={previousRank} />
      </Reveal>
      <Reveal delayMs={DURATIONS_MS.slow}>
        <RankNeighbours rank={rank} />
      </Reveal>
      {total > 1 && (
        <Button
          label={t('ranking.result.rankAgain')}
          variant="plain"
          isCompact
          isDisabled={isLocked}
          onPress={onRestart}
          style={styles.restartButton}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center', paddingTop: SPACING.lg },
  rankCard: { flexGrow: 1 },
  restartButton: { marginTop: -SPACING.sm, marginBottom: -SPACING.lg },
  actions: { gap: SPACING.sm },
  actionRow: { flexDirection: 'row' },
  action: { flex: 1 },
});
