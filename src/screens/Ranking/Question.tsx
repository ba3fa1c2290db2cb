import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { ScoreBadge } from '../../components/ScoreBadge';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import type { Place } from '../../domain/place';
import type { RankingChoice } from '../../domain/ranking';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useShortWindow } from '../../hooks/useShortWindow';
import { useDiaryState } from '../../store/DiaryContext';
import { getPlaceRank, getPlaceScore } from '../../store/selectors';
import { SPACING } from '../../theme/tokens';
import { ComparisonCard, type CardOutcome } from './ComparisonCard';
import { Reveal } from './Reveal';

interface QuestionProps {
  place: Place;
  opponent: Place;
  /** Includes this question. */
  remainingQuestionCount: number;
  pendingChoice: RankingChoice | null;
  isLocked: boolean;
  onChoose: (choice: RankingChoice) => void;
}

function getCardOutcome(
  card: 'place' | 'opponent',
  choice: RankingChoice | null,
): CardOutcome {
  if (choice === null) {
    return 'undecided';
  }
  return choice === card || choice === 'tie' ? 'chosen' : 'rejected';
}

export function Question({
  place,
  opponent,
  remainingQuestionCount,
  pendingChoice,
  isLocked,
  onChoose,
}: QuestionProps) {
  const { t } = useTranslation();
  const rank = useDiaryState(state => getPlaceRank(state, place.id));
  const opponentScore = useDiaryState(state =>
    getPlaceScore(state, opponent.id),
  );
  const isShortWindow = useShortWindow();
  const laterQuestionCount = remainingQuestionCount - 1;
  useAnnouncement(
    t('ranking.matchup', {
      placeName: place.name,
      opponentName: opponent.name,
    }),
  );

  return (
    <>
      <View style={styles.heading}>
        <Text
          role="heading"
          variant={isShortWindow ? 'title' : 'pageTitle'}
          maxFontSizeMultiplier={1.5}
          align="center"
        >
          {t('ranking.question')}
        </Text>
        <Text
          variant="subhead"
          color="muted"
          align="center"
          maxFontSizeMultiplier={1.5}
        >
          {laterQuestionCount > 0
            ? t('ranking.laterQuestionCount', { count: laterQuestionCount })
            : t('ranking.lastQuestion')}
        </Text>
      </View>
      <Reveal style={styles.card}>
        <ComparisonCard
          place={place}
          outcome={getCardOutcome('place', pendingChoice)}
          isDisabled={isLocked}
          onPress={() => onChoose('place')}
          badge={
            <Tag
              label={
                rank === null
                  ? t('ranking.newPlace')
                  : t('ranking.currentRank', { rank })
              }
              tone="primary"
              shape="pill"
            />
          }
        />
      </Reveal>
      <Text
        variant="caption"
        weight="semibold"
        color="muted"
        align="center"
        maxFontSizeMultiplier={1.5}
      >
        {t('ranking.or')}
      </Text>
      <Reveal key={opponent.id} initialScale={0.9} style={styles.card}>
        <ComparisonCard
          place={opponent}
          outcome={getCardOutcome('opponent', pendingChoice)}
          isDisabled={isLocked}
          onPress={() => onChoose('opponent')}
          badge={opponentScore !== null && <ScoreBadge score={opponentScore} />}
        />
      </Reveal>
      <Button
        label={t('ranking.tie')}
        variant="tinted"
        isDisabled={isLocked}
        onPress={() => onChoose('tie')}
        style={styles.tieButton}
      />
    </>
  );
}

const styles = StyleSheet.create({
  heading: { marginBottom: SPACING.xs },
  card: { flexGrow: 1 },
  tieButton: { marginTop: SPACING.sm },
});
