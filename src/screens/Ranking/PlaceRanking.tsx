import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type ScrollView } from 'react-native';
import { Button } from '../../components/Button';
import { ErrorState } from '../../components/ErrorState';
import { LoadingState } from '../../components/LoadingState';
import { Screen } from '../../components/Screen';
import type { Place } from '../../domain/place';
import { useAndroidBackButton } from '../../hooks/useAndroidBackButton';
import { useShortWindow } from '../../hooks/useShortWindow';
import { useDiaryState } from '../../store/DiaryContext';
import { getPlaceRank } from '../../store/selectors';
import { DURATIONS_MS, SPACING } from '../../theme/tokens';
import { Question } from './Question';
import { RankingHeader } from './RankingHeader';
import { RankResult } from './RankResult';
import { Reveal } from './Reveal';
import { useRankingFlow } from './useRankingFlow';
import type { RankingQueue } from './useRankingQueue';

interface PlaceRankingProps {
  place: Place;
  queue: RankingQueue;
}

/** The questions and the result for one place. */
export function PlaceRanking({ place, queue }: PlaceRankingProps) {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const isShortWindow = useShortWindow();
  const flow = useRankingFlow(place);
  const rank = useDiaryState(state => getPlaceRank(state, place.id));
  const [previousRank] = useState(rank);
  const scrollRef = useRef<ScrollView>(null);
  const isLocked = flow.isLocked || queue.isLocked;
  const question = flow.step.kind === 'question' ? flow.step : null;

  useAndroidBackButton(flow.undo, isFocused && flow.canUndo);

  const opponentId = question?.opponent.id;
  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [opponentId]);

  if (flow.saveOutcome === 'saved' && rank !== null) {
    return (
      <RankResult
        place={place}
        rank={rank}
        previousRank={previousRank}
        queue={queue}
        isLocked={isLocked}
        onRestart={flow.restart}
      />
    );
  }

  return (
    <Screen
      scrollRef={scrollRef}
      contentStyle={{ gap: isShortWindow ? SPACING.sm : SPACING.md }}
      header={
        <RankingHeader
          maxQuestionCount={flow.maxQuestionCount}
          remainingQuestionCount={question?.remainingQuestionCount ?? 0}
          canUndo={flow.canUndo}
          canSkip={!queue.isLocked}
          onUndo={flow.undo}
          onSkip={queue.advance}
        />
      }
    >
      {question && (
        <Question
          place={place}
          opponent={question.opponent}
          remainingQuestionCount={question.remainingQuestionCount}
          pendingChoice={flow.pendingChoice}
          isLocked={isLocked}
          onChoose={flow.choose}
        />
      )}
      {!question && flow.saveOutcome === 'failed' && (
        <ErrorState
          title={t('ranking.saveFailed.title')}
          message={t('ranking.saveFailed.message')}
          onRetry={flow.retrySave}
        />
      )}
      {!question && flow.saveOutcome !== 'failed' && (
        // The delay keeps the spinner invisible during a save of normal length.
        <Reveal delayMs={DURATIONS_MS.slow} style={styles.fill}>
          <LoadingState />
        </Reveal>
      )}
      {queue.queuedCount > 0 && (
        <Button
          label={t('ranking.finishLater')}
          variant="plain"
          isCompact
          isDisabled={queue.isLocked}
          onPress={queue.leave}
          style={styles.leaveButton}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  leaveButton: { marginTop: -SPACING.xs, marginBottom: -SPACING.lg },
});
