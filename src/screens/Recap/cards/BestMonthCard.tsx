import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { listYearMonths } from '../../../domain/calendar';
import { useFormatters } from '../../../hooks/useFormatters';
import { RECAP_PALETTES } from '../../../theme/recapColors';
import { RADII, SPACING } from '../../../theme/tokens';
import { CardFrame, type RecapCardProps } from './CardFrame';
import { CardText } from './CardText';

const MIN_BAR_HEIGHT = 6;
const MAX_BAR_HEIGHT = 228;

/** The month, over a column chart of the year's visits. */
export function BestMonthCard({ card, year }: RecapCardProps<'bestMonth'>) {
  const { t } = useTranslation();
  const { formatMonthName } = useFormatters();
  const { accent, subtleFill } = RECAP_PALETTES.bestMonth;
  const title = t('recap.bestMonth.title', {
    month: formatMonthName(card.month),
  });

  function getBarStyle(month: string) {
    const visitCount = card.visitCountsByMonth.get(month) ?? 0;
    return {
      height: Math.max(
        MIN_BAR_HEIGHT,
        (MAX_BAR_HEIGHT * visitCount) / card.visitCount,
      ),
      backgroundColor: month === card.month ? accent : subtleFill,
    };
  }

  return (
    <CardFrame
      kind="bestMonth"
      year={year}
      summary={title}
      highlight={t('recap.bestMonth.highlight', {
        visits: t('common.visitCount', { count: card.visitCount }),
      })}
      detail={t('recap.bestMonth.detail')}
    >
      <CardText size={42}>{title}</CardText>
      <View style={styles.chart}>
        {listYearMonths(year).map(month => (
          <View key={month} style={styles.column}>
            <View style={[styles.bar, getBarStyle(month)]} />
            <CardText
              size={13}
              weight={month === card.month ? 'bold' : 'regular'}
              align="center"
            >
              {formatMonthName(month).charAt(0)}
            </CardText>
          </View>
        ))}
      </View>
    </CardFrame>
  );
}

const styles = StyleSheet.create({
  chart: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 5,
    paddingBottom: SPACING.xl,
  },
  column: { flex: 1, gap: 6 },
  bar: { borderRadius: RADII.sm },
});
