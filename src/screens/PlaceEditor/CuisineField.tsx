import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { useMemo } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { TextField } from '../../components/TextField';
import {
  countCuisines,
  getCuisineEmoji,
  normalizeCuisines,
} from '../../domain/cuisines';
import { MAX_CUISINE_LENGTH } from '../../domain/place';
import { isValidCuisineText, splitCuisines } from '../../domain/placeForm';
import { suggestCuisines } from '../../domain/suggestCuisines';
import { toMatchKey } from '../../domain/text';
import { useDiaryState } from '../../store/DiaryContext';
import { getAllPlaces } from '../../store/selectors';
import { GUTTER, SPACING } from '../../theme/tokens';
import type { PlaceFormControl } from './formControl';
import { FormSection } from './FormSection';

interface CuisineFieldProps {
  control: PlaceFormControl;
}

/** The suggestions sit above the input, where the keyboard cannot cover them. */
export function CuisineField({ control }: CuisineFieldProps) {
  const { t } = useTranslation();
  const places = useDiaryState(getAllPlaces);
  const category = useWatch({ control, name: 'category' });
  const { value: selectedCuisines, onChange: setCuisines } = useController({
    control,
    name: 'cuisines',
  }).field;
  const {
    ref: inputRef,
    value: text,
    onChange: setText,
  } = useController({ control, name: 'cuisineText' }).field;

  const usedCuisines = useMemo(
    () => countCuisines(places).map(cuisine => cuisine.name),
    [places],
  );
  const suggestions = suggestCuisines({
    text,
    category,
    selectedCuisines,
    usedCuisines,
  });
  const typedCuisines = splitCuisines(text);
  const isTextValid = isValidCuisineText(text);
  const isNewName =
    typedCuisines.length > 0 &&
    !suggestions.some(name => toMatchKey(name) === toMatchKey(text));

  function addCuisines(names: string[]) {
    setCuisines(normalizeCuisines([...selectedCuisines, ...names]));
    setText('');
  }

  function addTypedCuisines() {
    if (isTextValid) {
      addCuisines(typedCuisines);
    }
  }

  return (
    <FormSection title={t('placeEditor.cuisines')}>
      <View>
        <ChipRow layout="wrap">
          {selectedCuisines.map(name => (
            <Chip
              key={name}
              label={name}
              aria-label={t('placeEditor.removeCuisine', { name })}
              emoji={getCuisineEmoji(name)}
              trailingIcon={faXmark}
              isSelected
              onPress={() =>
                setCuisines(selectedCuisines.filter(other => other !== name))
              }
            />
          ))}
        </ChipRow>
        <ChipRow style={styles.suggestions}>
          {suggestions.map(name => (
            <Chip
              key={name}
              label={name}
              emoji={getCuisineEmoji(name)}
              onPress={() => addCuisines([name])}
            />
          ))}
          {isNewName && (
            <Chip
              label={t('placeEditor.addCuisine', { name: text.trim() })}
              icon={faPlus}
              isDisabled={!isTextValid}
              onPress={addTypedCuisines}
            />
          )}
        </ChipRow>
        <TextField
          ref={inputRef}
          label={t('placeEditor.cuisineInput')}
          isLabelHidden
          placeholder={t('placeEditor.cuisineInput')}
          value={text}
          onChangeText={setText}
          onSubmitEditing={addTypedCuisines}
          error={
            isTextValid
              ? null
              : t('placeEditor.tooLong', { limit: MAX_CUISINE_LENGTH })
          }
          autoCorrect={false}
          enterKeyHint="done"
        />
      </View>
    </FormSection>
  );
}

const styles = StyleSheet.create({
  suggestions: { marginHorizontal: -GUTTER, marginBottom: SPACING.xs },
});
