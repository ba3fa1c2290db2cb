import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PlaceRow } from '../../components/PlaceRow';
import { RaisedCard } from '../../components/RaisedCard';
import { Text } from '../../components/Text';
import { getScore } from '../../domain/score';
import { useDiaryState } from '../../store/DiaryContext';
import { getRankedPlaces } from '../../store/selectors';
import { useTheme } from '../../theme/ThemeProvider';
import { SPACING } from '../../theme/tokens';

interface RankNeighboursProps {
  rank: number;
}

/** The place at `rank`, highlighted between the places above and below it. */
export function RankNeighbours({ rank }: RankNeighboursProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const rankedPlaces = useDiaryState(getRankedPlaces);
  const firstRank = Math.max(1, rank - 1);
  const hasScores = getScore(rank, rankedPlaces.length) !== null;

  return (
    <View style={styles.container}>
      {rankedPlaces.length > 1 && (
        <RaisedCard style={styles.card}>
          {rankedPlaces.slice(firstRank - 1, rank + 1).map((place, offset) => {
            const rowRank = firstRank + offset;
            return (
              <PlaceRow
                key={place.id}
                place={place}
                rank={rowRank}
                score={getScore(rowRank, rankedPlaces.length)}
                style={[
                  styles.row,
                  rowRank === rank && { backgroundColor: colors.primaryTint },
                ]}
              />
            );
          })}
        </RaisedCard>
      )}
      {!hasScores && (
        <Text variant="subhead" color="muted" align="center">
          {t('ranking.result.scoreHint')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.md },
  card: { padding: SPACING.xs },
  row: {
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: SPACING.lg,
  },
});
