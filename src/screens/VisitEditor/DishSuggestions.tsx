import { faHeart } from '@fortawesome/free-solid-svg-icons/faHeart';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { Text } from '../../components/Text';
import type { Dish } from '../../domain/visit';
import { suggestDishes } from '../../domain/visitSuggestions';
import { useLargeText } from '../../hooks/useLargeText';
import type { Diary } from '../../store/diary';
import { getPlaceVisits } from '../../store/queries/visits';
import { useVisitQuery } from '../../store/useVisitQuery';
import { GUTTER, SPACING } from '../../theme/tokens';

interface DishSuggestionsProps {
  placeId: string;
  listedDishes: readonly Dish[];
  onSelect: (dish: Dish) => void;
}

/** The dishes of the place's earlier visits. Renders nothing without any. */
export function DishSuggestions({
  placeId,
  listedDishes,
  onSelect,
}: DishSuggestionsProps) {
  const { t } = useTranslation();
  const isLargeText = useLargeText();
  const visits = useVisitQuery(
    useCallback((diary: Diary) => getPlaceVisits(diary, placeId), [placeId]),
  );
  const suggestions =
    visits.status === 'success' ? suggestDishes(visits.data, listedDishes) : [];
  if (suggestions.length === 0) {
    return null;
  }
  return (
    <ChipRow style={styles.row}>
      {!isLargeText && (
        <Text variant="caption" color="muted" style={styles.label}>
          {t('visitEditor.dishes.earlier')}
        </Text>
      )}
      {suggestions.map(dish => (
        <Chip
          key={dish.name}
          label={dish.name}
          aria-label={t('visitEditor.dishes.addNamed', { name: dish.name })}
          icon={dish.again ? faHeart : undefined}
          trailingIcon={faPlus}
          onPress={() => onSelect(dish)}
        />
      ))}
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: -GUTTER, marginVertical: -SPACING.xs },
  label: { alignSelf: 'center' },
});
