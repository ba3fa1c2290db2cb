import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Emoji } from '../../../components/Emoji';
import { RECAP_PALETTES } from '../../../theme/recapColors';
import { useTheme } from '../../../theme/ThemeProvider';
import { CardFrame, type RecapCardProps } from './CardFrame';
import { CardText, getNameSize } from './CardText';
import { Circle } from './Circle';
import { describeRunnersUp } from './describeRunnersUp';

/** The user and the companion as two overlapping circles. */
export function TopCompanionCard({
  card,
  year,
}: RecapCardProps<'topCompanion'>) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { accent, gradient, subtleFill } = RECAP_PALETTES.topCompanion;
  const { name, count } = card.companion;
  const [initial] = Array.from(name);
  const title = t('recap.topCompanion.title', { name });

  return (
    <CardFrame
      kind="topCompanion"
      year={year}
      summary={title}
      highlight={t('recap.topCompanion.highlight', {
        visits: t('common.visitCount', { count }),
      })}
      detail={describeRunnersUp(card.runnersUp)}
    >
      <CardText size={getNameSize(name)} numberOfLines={5}>
        {title}
      </CardText>
      <View style={styles.artArea}>
        <View style={styles.art}>
          <Circle size={164} color={subtleFill} style={styles.user}>
            <CardText size={36}>{t('recap.topCompanion.you')}</CardText>
          </Circle>
          <Circle size={264} color={subtleFill} style={styles.companion}>
            <Circle size={208} color={accent}>
              <CardText size={112} style={{ color: gradient[1] }}>
                {initial?.toUpperCase()}
              </CardText>
            </Circle>
          </Circle>
          <Circle size={76} color={colors.onMedia} style={styles.badge}>
            <Emoji emoji="🥂" size={40} />
          </Circle>
        </View>
      </View>
    </CardFrame>
  );
}

const styles = StyleSheet.create({
  artArea: { flex: 1, justifyContent: 'center' },
  art: { height: 280 },
  user: { position: 'absolute', bottom: -8, left: -16 },
  companion: { position: 'absolute', top: 0, right: -36 },
  badge: { position: 'absolute', bottom: 14, left: 122 },
});
