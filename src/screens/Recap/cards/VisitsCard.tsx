import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { listMonthDays, listYearMonths } from '../../../domain/calendar';
import { useFormatters } from '../../../hooks/useFormatters';
import { RECAP_PALETTES } from '../../../theme/recapColors';
import { CardFrame, CONTENT_WIDTH, type RecapCardProps } from './CardFrame';
import { CardText } from './CardText';

/** 366 days fit in 14 rows of this length. */
const DOTS_PER_ROW = 27;
const DOT_PITCH = CONTENT_WIDTH / DOTS_PER_ROW;
const DOT_RADIUS = DOT_PITCH * 0.36;

/** A larger count has too many digits for the largest size. */
const MAX_THREE_DIGIT_COUNT = 999;

function createDotPath(dayIndex: number): string {
  const centerX = ((dayIndex % DOTS_PER_ROW) + 0.5) * DOT_PITCH;
  const centerY = (Math.floor(dayIndex / DOTS_PER_ROW) + 0.5) * DOT_PITCH;
  const arc = `a${DOT_RADIUS} ${DOT_RADIUS} 0 1 0`;
  const diameter = 2 * DOT_RADIUS;
  return `M${centerX - DOT_RADIUS} ${centerY}${arc} ${diameter} 0${arc} ${-diameter} 0z`;
}

/** The total, over one dot for each day of the year. */
export function VisitsCard({ card, year }: RecapCardProps<'visits'>) {
  const { t } = useTranslation();
  const { formatCount } = useFormatters();
  const { accent, subtleFill } = RECAP_PALETTES.visits;
  const { visitCount, visitCountsByDay } = card;
  const lead = t('recap.visits.lead');
  const total = formatCount(visitCount);
  const unit = t('recap.visits.unit', { count: visitCount });

  const days = listYearMonths(year).flatMap(listMonthDays);
  const createDotsPath = (hasVisit: boolean) =>
    days
      .map(({ day }, dayIndex) =>
        visitCountsByDay.has(day) === hasVisit ? createDotPath(dayIndex) : '',
      )
      .join('');

  return (
    <CardFrame
      kind="visits"
      year={year}
      summary={`${lead} ${total} ${unit}`}
      highlight={t('recap.visits.highlight', { count: visitCountsByDay.size })}
      detail={t('recap.visits.detail', {
        places: t('common.placeCount', { count: card.placeCount }),
      })}
    >
      <CardText size={42}>{lead}</CardText>
      <CardText
        size={visitCount > MAX_THREE_DIGIT_COUNT ? 84 : 136}
        style={[styles.total, { color: accent }]}
      >
        {total}
      </CardText>
      <CardText size={42}>{unit}</CardText>
      <View style={styles.dots}>
        <Svg
          width={CONTENT_WIDTH}
          height={Math.ceil(days.length / DOTS_PER_ROW) * DOT_PITCH}
        >
          <Path d={createDotsPath(false)} fill={subtleFill} />
          <Path d={createDotsPath(true)} fill={accent} />
        </Svg>
      </View>
    </CardFrame>
  );
}

const styles = StyleSheet.create({
  total: { marginVertical: -10 },
  dots: { flex: 1, justifyContent: 'center' },
});
