import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { PlaceCover } from '../../components/PlaceCover';
import { RaisedCard } from '../../components/RaisedCard';
import { ScoreBadge } from '../../components/ScoreBadge';
import { useTheme } from '../../theme/ThemeProvider';
import { RADII, SHADOWS, SPACING } from '../../theme/tokens';
import { ArtCanvas } from './ArtCanvas';
import { ArtPlaceCard } from './ArtPlaceCard';
import { ArtText } from './ArtText';

interface ChoiceCardProps {
  cuisine: string;
  name: string;
  summary: string;
  isChosen?: boolean;
}

function ChoiceCard({ cuisine, name, summary, isChosen }: ChoiceCardProps) {
  const { colors } = useTheme();
  return (
    <RaisedCard
      style={[
        styles.choice,
        isChosen
          ? [styles.chosen, { borderColor: colors.primary }]
          : styles.other,
      ]}
    >
      <PlaceCover
        place={{ category: 'restaurant', cuisines: [cuisine] }}
        height={104}
        style={styles.cover}
      />
      <ArtText variant="subhead" weight="semibold" align="center">
        {name}
      </ArtText>
      <ArtText variant="footnote" color="muted" align="center">
        {summary}
      </ArtText>
      {isChosen && (
        <View style={[styles.check, { backgroundColor: colors.primary }]}>
          <Icon icon={faCheck} size={15} color="onPrimary" />
        </View>
      )}
    </RaisedCard>
  );
}

export function RankingArt() {
  const { t } = useTranslation();
  return (
    <ArtCanvas tint="lavenderTint">
      <ArtText variant="section" align="center" style={styles.question}>
        {t('onboarding.art.question')}
      </ArtText>
      <ChoiceCard
        cuisine="Ramen"
        name={t('onboarding.art.ramenName')}
        summary={t('onboarding.art.ramenSummary')}
      />
      <ChoiceCard
        cuisine="Italian"
        name={t('onboarding.art.pastaName')}
        summary={t('onboarding.art.pastaSummary')}
        isChosen
      />
      <ArtPlaceCard
        subtitle={t('onboarding.art.rank')}
        trailing={<ScoreBadge score={10} />}
        style={styles.result}
      />
    </ArtCanvas>
  );
}

const styles = StyleSheet.create({
  question: { marginTop: SPACING.sm },
  choice: {
    position: 'absolute',
    width: 140,
    padding: SPACING.sm,
    paddingBottom: SPACING.md,
    boxShadow: SHADOWS.floating,
  },
  chosen: {
    left: 26,
    top: 54,
    borderWidth: 2.5,
    transform: [{ rotate: '-5deg' }],
  },
  other: { right: 26, top: 62, transform: [{ rotate: '5deg' }] },
  cover: { marginBottom: SPACING.sm, borderRadius: RADII.md },
  check: {
    position: 'absolute',
    top: -10,
    right: -10,
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  result: { bottom: 6 },
});
