import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Emoji } from '../../../components/Emoji';
import { getCuisineEmoji } from '../../../domain/cuisines';
import { RECAP_PALETTES } from '../../../theme/recapColors';
import { useTheme } from '../../../theme/ThemeProvider';
import { SPACING } from '../../../theme/tokens';
import { CardFrame, type RecapCardProps } from './CardFrame';
import { CardText, getNameSize } from './CardText';
import { Circle } from './Circle';
import { describeRunnersUp } from './describeRunnersUp';

const RUNNER_UP_POSITIONS = [
  { top: -4, right: -14 },
  { bottom: -4, left: -14 },
];

/** The cuisine on a large plate, with the runners-up on side plates. */
export function TopCuisineCard({ card, year }: RecapCardProps<'topCuisine'>) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { accent, subtleFill } = RECAP_PALETTES.topCuisine;
  const { name, count } = card.cuisine;
  const lead = t('recap.topCuisine.lead');

  return (
    <CardFrame
      kind="topCuisine"
      year={year}
      align="center"
      summary={`${lead} ${name}`}
      highlight={t('common.visitCount', { count })}
      detail={describeRunnersUp(card.runnersUp)}
    >
      <View style={styles.artArea}>
        <Circle size={272} color={subtleFill}>
          <Circle size={228} color={colors.onMedia}>
            <Circle size={172} color={accent}>
              <Emoji emoji={getCuisineEmoji(name)} size={104} />
            </Circle>
          </Circle>
          {card.runnersUp.map((runnerUp, index) => (
            <Circle
              key={runnerUp.name}
              size={76}
              color={accent}
              style={[styles.sidePlate, RUNNER_UP_POSITIONS[index]]}
            >
              <Emoji emoji={getCuisineEmoji(runnerUp.name)} size={40} />
            </Circle>
          ))}
        </Circle>
      </View>
      <CardText size={22} weight="semibold" align="center">
        {lead}
      </CardText>
      <CardText
        size={getNameSize(name)}
        align="center"
        numberOfLines={4}
        style={[styles.name, { color: accent }]}
      >
        {name}
      </CardText>
    </CardFrame>
  );
}

const styles = StyleSheet.create({
  artArea: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  sidePlate: { position: 'absolute' },
  name: { paddingBottom: SPACING.lg },
});
