import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { MultiOptionSheet } from '../../../components/overlays/OptionSheet';
import {
  BUILT_IN_CUISINES,
  countCuisines,
  getCuisineEmoji,
} from '../../../domain/cuisines';
import { removeDuplicateNames } from '../../../domain/text';
import { useDiaryState } from '../../../store/DiaryContext';
import { getAllPlaces } from '../../../store/selectors';

interface MoodCuisinesSheetProps {
  moodName: string;
  savedCuisines: readonly string[];
  selectedCuisines: readonly string[];
  onChange: (cuisines: string[]) => void;
  onClose: () => void;
}

/** Lists the mood's saved cuisines, then those of the user's places, then the other built-in ones. */
export function MoodCuisinesSheet({
  moodName,
  savedCuisines,
  selectedCuisines,
  onChange,
  onClose,
}: MoodCuisinesSheetProps) {
  const { t } = useTranslation();
  const places = useDiaryState(getAllPlaces);
  const options = useMemo(
    () =>
      removeDuplicateNames([
        ...savedCuisines,
        ...countCuisines(places).map(cuisine => cuisine.name),
        ...BUILT_IN_CUISINES,
      ]).map(name => ({
        value: name,
        label: name,
        emoji: getCuisineEmoji(name),
      })),
    [places, savedCuisines],
  );
  return (
    <MultiOptionSheet
      isOpen
      onClose={onClose}
      title={t('decide.moodCuisines.title', { mood: moodName })}
      message={t('decide.moodCuisines.message')}
      searchPlaceholder={t('decide.moodCuisines.search')}
      options={options}
      values={selectedCuisines}
      onChange={onChange}
    />
  );
}
