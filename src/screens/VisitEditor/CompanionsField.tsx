import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { useMemo, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { MultiOptionSheet } from '../../components/overlays/OptionSheet';
import { SectionHeader } from '../../components/SectionHeader';
import { MAX_PERSON_NAME_LENGTH } from '../../domain/person';
import { personNameSchema } from '../../domain/schemas';
import { removeDuplicateNames, toMatchKey } from '../../domain/text';
import { toggleItem } from '../../domain/toggleItem';
import { sortPeopleByPlaceCount } from '../../domain/visitSuggestions';
import { useDialogs } from '../../hooks/useDialogs';
import { useDiaryState } from '../../store/DiaryContext';
import { getAllPlaces } from '../../store/selectors';
import { SPACING } from '../../theme/tokens';
import type { VisitFormControl } from './useVisitForm';

/** More people than this are listed in a sheet. */
const MAX_SUGGESTED_COUNT = 8;

interface CompanionsFieldProps {
  control: VisitFormControl;
}

export function CompanionsField({ control }: CompanionsFieldProps) {
  const { t } = useTranslation();
  const dialogs = useDialogs();
  const people = useDiaryState(state => state.people);
  const places = useDiaryState(getAllPlaces);
  const { field } = useController({ control, name: 'companionNames' });
  const selectedNames = field.value;
  /** Everyone selected so far, so that a chip stays in the row when it is switched off. */
  const [retainedNames, setRetainedNames] = useState(selectedNames);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const savedNames = useMemo(
    () => sortPeopleByPlaceCount(people, places).map(person => person.name),
    [people, places],
  );
  const chipNames = removeDuplicateNames([
    ...savedNames.slice(0, MAX_SUGGESTED_COUNT),
    ...retainedNames,
  ]);

  function selectNames(names: string[]) {
    field.onChange(removeDuplicateNames(names));
    setRetainedNames(removeDuplicateNames([...retainedNames, ...names]));
  }

  function validateName(text: string): string | null {
    const code = personNameSchema.safeParse(text).error?.issues[0]?.message;
    if (code === 'tooLong') {
      return t('visitEditor.tooLong', { limit: MAX_PERSON_NAME_LENGTH });
    }
    return code ? t('visitEditor.companions.nameRequired') : null;
  }

  async function addPerson() {
    const typedName = await dialogs.promptText({
      title: t('visitEditor.companions.add'),
      label: t('visitEditor.companions.nameLabel'),
      confirmLabel: t('common.add'),
      autoCapitalize: 'words',
      characterLimit: MAX_PERSON_NAME_LENGTH,
      validate: validateName,
    });
    if (typedName !== null) {
      const knownName = [...savedNames, ...retainedNames].find(
        name => toMatchKey(name) === toMatchKey(typedName),
      );
      selectNames([...selectedNames, knownName ?? typedName]);
    }
  }

  return (
    <View style={styles.field}>
      <SectionHeader size="small" title={t('visitEditor.companions.title')} />
      <ChipRow layout="wrap">
        {chipNames.map(name => {
          const isSelected = selectedNames.includes(name);
          return (
            <Chip
              key={name}
              role="checkbox"
              label={name}
              isSelected={isSelected}
              trailingIcon={isSelected ? faCheck : undefined}
              onPress={() => selectNames(toggleItem(selectedNames, name))}
            />
          );
        })}
        {savedNames.length > MAX_SUGGESTED_COUNT && (
          <Chip
            label={t('visitEditor.companions.showAll')}
            isDropdown
            onPress={() => setIsSheetOpen(true)}
          />
        )}
        <Chip
          label={t(
            chipNames.length > 0 ? 'common.add' : 'visitEditor.companions.add',
          )}
          aria-label={t('visitEditor.companions.add')}
          trailingIcon={faPlus}
          onPress={() => void addPerson()}
        />
      </ChipRow>
      <MultiOptionSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('visitEditor.companions.title')}
        searchPlaceholder={t('visitEditor.companions.search')}
        options={savedNames.map(name => ({ value: name, label: name }))}
        values={selectedNames}
        onChange={selectNames}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // A chip's touch target extends above and below it.
  field: { gap: SPACING.xs, marginBottom: -SPACING.xs },
});
