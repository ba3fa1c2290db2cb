import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { Fragment } from 'react';
import { useFieldArray, useWatch, type UseFormSetFocus } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { SectionHeader } from '../../components/SectionHeader';
import { TextButton } from '../../components/TextButton';
import type { Dish } from '../../domain/visit';
import { SPACING } from '../../theme/tokens';
import { DishRow } from './DishRow';
import { DishSuggestions } from './DishSuggestions';
import type { VisitFormControl } from './useVisitForm';
import type { VisitFormValues } from './visitFormValues';

interface DishesFieldProps {
  control: VisitFormControl;
  setFocus: UseFormSetFocus<VisitFormValues>;
  /** The place whose earlier dishes are suggested. */
  placeId: string | undefined;
}

/** Each dish is an input of its own, so there is nothing to confirm. Blank rows are not saved. */
export function DishesField({ control, setFocus, placeId }: DishesFieldProps) {
  const { t } = useTranslation();
  const { fields, append, remove, update } = useFieldArray({
    control,
    name: 'dishes',
  });
  const dishes = useWatch({ control, name: 'dishes' });
  const blankIndex = dishes.findIndex(dish => dish.name.trim() === '');

  function focusBlankRow() {
    if (blankIndex === -1) {
      append({ name: '', again: false });
    } else {
      setFocus(`dishes.${blankIndex}.name`);
    }
  }

  function addSuggestion(dish: Dish) {
    if (blankIndex === -1) {
      append(dish, { shouldFocus: false });
    } else {
      update(blankIndex, dish);
    }
  }

  return (
    <View style={styles.field}>
      <SectionHeader size="small" title={t('visitEditor.dishes.title')} />
      <Card padding="none" style={styles.card}>
        {fields.map(({ id }, index) => (
          <Fragment key={id}>
            <DishRow
              control={control}
              index={index}
              onRemove={() => remove(index)}
              onSubmit={index === blankIndex ? Keyboard.dismiss : focusBlankRow}
            />
            <Divider />
          </Fragment>
        ))}
        <TextButton
          icon={faPlus}
          label={t('visitEditor.dishes.add')}
          onPress={focusBlankRow}
        />
      </Card>
      {placeId !== undefined && (
        <DishSuggestions
          key={placeId}
          placeId={placeId}
          listedDishes={dishes}
          onSelect={addSuggestion}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  card: { paddingVertical: 2, paddingHorizontal: SPACING.md },
});
