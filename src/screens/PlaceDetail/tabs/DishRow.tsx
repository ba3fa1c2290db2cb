import { faHeart } from '@fortawesome/free-solid-svg-icons/faHeart';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from '../../../components/Divider';
import { Tag } from '../../../components/Tag';
import { Text } from '../../../components/Text';
import type { DishSummary } from '../../../domain/summarizeDishes';
import { useFormatters } from '../../../hooks/useFormatters';
import { useLargeText } from '../../../hooks/useLargeText';
import { preventLineBreaks } from '../../../i18n/placeFormatters';
import { GUTTER, SPACING } from '../../../theme/tokens';

interface DishRowProps {
  dish: DishSummary;
}

export function DishRow({ dish }: DishRowProps) {
  const { t } = useTranslation();
  const { formatShortDate } = useFormatters();
  const isLargeText = useLargeText();
  return (
    <View accessible style={styles.container}>
      <View style={[styles.content, !isLargeText && styles.row]}>
        <View style={styles.text}>
          <Text variant="headline">{dish.name}</Text>
          <Text variant="caption" color="muted">
            {t('placeDetail.dishes.history', {
              count: dish.orderCount,
              date: preventLineBreaks(formatShortDate(dish.lastVisitDate)),
            })}
          </Text>
        </View>
        {dish.again && (
          <Tag
            label={t('placeDetail.dishes.orderAgain')}
            icon={faHeart}
            tone="been"
          />
        )}
      </View>
      <Divider />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: GUTTER },
  content: { alignItems: 'flex-start', gap: SPACING.sm, paddingVertical: 14 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  text: { flexShrink: 1, gap: 2 },
});
