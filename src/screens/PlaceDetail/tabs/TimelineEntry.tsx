import { faHeart } from '@fortawesome/free-solid-svg-icons/faHeart';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PersonAvatar } from '../../../components/PersonAvatar';
import { Tag } from '../../../components/Tag';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { findPeople } from '../../../domain/person';
import type { Visit } from '../../../domain/visit';
import { useFormatters } from '../../../hooks/useFormatters';
import { joinDetails } from '../../../i18n/placeFormatters';
import { useDiaryState } from '../../../store/DiaryContext';
import { useTheme } from '../../../theme/ThemeProvider';
import { GUTTER, RADII, SPACING } from '../../../theme/tokens';
import { MediaStrip } from './MediaStrip';

const DOT_SIZE = 10;

interface TimelineEntryProps {
  visit: Visit;
  isLast: boolean;
}

/** The text above and below the photos are separate buttons, because buttons cannot nest. */
export function TimelineEntry({ visit, isLast }: TimelineEntryProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatAmount, formatLongDate } = useFormatters();
  const navigation = useNavigation();
  const people = useDiaryState(state => state.people);
  const companions = findPeople(people, visit.personIds);
  const date = formatLongDate(visit.date);
  const amount =
    visit.spent === null ? null : formatAmount(visit.spent, visit.currency);
  const dishLabels = visit.dishes.map(({ name, again }) =>
    again ? t('placeDetail.visits.dishToOrderAgain', { name }) : name,
  );
  const editVisit = () =>
    navigation.navigate('VisitEditor', { visitId: visit.id });

  return (
    <View style={styles.entry}>
      <View style={styles.rail}>
        <View style={[styles.dot, { backgroundColor: colors.primary }]} />
        <View
          style={[
            styles.line,
            { backgroundColor: colors.border },
            !isLast && styles.continuedLine,
          ]}
        />
      </View>
      <View style={styles.content}>
        <Touchable
          aria-label={joinDetails([
            date,
            amount,
            ...companions.map(person => person.name),
          ])}
          accessibilityHint={t('placeDetail.visits.editHint')}
          onPress={editVisit}
          style={styles.summary}
        >
          <View style={styles.dateRow}>
            <Text variant="label">{date}</Text>
            {amount !== null && (
              <Text variant="subhead" color="muted" isTabular>
                {amount}
              </Text>
            )}
          </View>
          {companions.length > 0 && (
            <View style={styles.companions}>
              {companions.map(person => (
                <View key={person.id} style={styles.companion}>
                  <PersonAvatar name={person.name} />
                  <Text variant="caption" color="muted" style={styles.name}>
                    {person.name}
                  </Text>
                </View>
              ))}
            </View>
          )}
        </Touchable>
        {visit.media.length > 0 && (
          // The key resets the scroll position when the list recycles this entry.
          <MediaStrip key={visit.id} visit={visit} />
        )}
        {(visit.dishes.length > 0 || visit.note !== '') && (
          <Touchable
            aria-label={joinDetails([...dishLabels, visit.note])}
            accessibilityHint={t('placeDetail.visits.editHint')}
            onPress={editVisit}
            style={styles.details}
          >
            {visit.dishes.length > 0 && (
              <View style={styles.dishes}>
                {visit.dishes.map((dish, index) => (
                  <Tag
                    key={index}
                    label={dish.name}
                    icon={dish.again ? faHeart : undefined}
                    tone={dish.again ? 'been' : 'neutral'}
                  />
                ))}
              </View>
            )}
            {visit.note !== '' && <Text variant="callout">{visit.note}</Text>}
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  entry: { flexDirection: 'row', gap: SPACING.md, paddingLeft: GUTTER },
  rail: {
    width: DOT_SIZE,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingTop: 21,
  },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: RADII.pill },
  line: { flex: 1, width: 2, borderRadius: RADII.pill },
  continuedLine: { marginBottom: -17 },
  content: { flex: 1 },
  summary: {
    gap: 6,
    paddingTop: SPACING.lg,
    paddingBottom: 10,
    paddingRight: GUTTER,
  },
  dateRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  companions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.md,
    rowGap: SPACING.xs,
  },
  companion: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  name: { flexShrink: 1 },
  details: { gap: SPACING.sm, paddingRight: GUTTER, paddingBottom: SPACING.md },
  dishes: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
