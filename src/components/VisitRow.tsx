import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { findPeople } from '../domain/person';
import type { Visit } from '../domain/visit';
import { useFormatters } from '../hooks/useFormatters';
import { useLargeText } from '../hooks/useLargeText';
import { joinDetails, joinWithCommas } from '../i18n/placeFormatters';
import { useDiaryState } from '../store/DiaryContext';
import { SPACING } from '../theme/tokens';
import { PlaceThumbnail } from './PlaceThumbnail';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface VisitRowProps {
  visit: Visit;
  /** Replaces the line that shows the dishes or the note. */
  detail?: string;
  onPress: (visit: Visit) => void;
}

/** A visit in a list across places. Its container supplies the horizontal padding and the dividers. */
export const VisitRow = memo(function VisitRowContent({
  visit,
  detail = visit.dishes.map(dish => dish.name).join(', ') || visit.note,
  onPress,
}: VisitRowProps) {
  const { t } = useTranslation();
  const { formatAmount, formatShortDate } = useFormatters();
  const isLargeText = useLargeText();
  const place = useDiaryState(state => state.places.get(visit.placeId));
  const people = useDiaryState(state => state.people);
  if (!place) {
    return null;
  }

  const names = findPeople(people, visit.personIds)
    .map(person => person.name)
    .join(', ');
  const summary = joinDetails([
    formatShortDate(visit.date),
    names && t('diary.withCompanions', { names }),
  ]);
  const amount =
    visit.spent === null ? null : formatAmount(visit.spent, visit.currency);
  const [cover = null] = visit.media;
  const lineCount = isLargeText ? 3 : 1;

  return (
    <Touchable
      aria-label={joinWithCommas([place.name, summary, detail, amount])}
      onPress={() => onPress(visit)}
      style={[styles.container, !isLargeText && styles.row]}
    >
      {!isLargeText && (
        <PlaceThumbnail
          place={{ ...place, cover, avatar: cover ? null : place.avatar }}
          size={56}
        />
      )}
      <View style={!isLargeText && styles.text}>
        <View style={!isLargeText && styles.titleLine}>
          <Text
            variant="headline"
            numberOfLines={lineCount}
            style={styles.name}
          >
            {place.name}
          </Text>
          {amount ? (
            <Text variant="caption" color="muted" isTabular>
              {amount}
            </Text>
          ) : null}
        </View>
        <Text variant="caption" color="muted" numberOfLines={lineCount}>
          {summary}
        </Text>
        {detail ? (
          <Text variant="caption" numberOfLines={lineCount}>
            {detail}
          </Text>
        ) : null}
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  container: { gap: SPACING.md, paddingVertical: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1 },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  name: { flexGrow: 1, flexShrink: 1 },
});
