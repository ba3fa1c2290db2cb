import { useTranslation } from 'react-i18next';
import type { Place, PlaceDraft } from '../domain/place';
import {
  addPlace,
  mergeDraftIntoPlace,
  mergeSavedPlaces,
  updatePlace,
} from '../store/actions/places';
import { useDiary } from '../store/DiaryContext';
import { findDuplicatePlace, requirePlace } from '../store/selectors';
import { useDuplicatePrompt } from './useDuplicatePrompt';
import { useToast } from './useToast';

/**
 * Adds and edits places, asking first about a duplicate. Each function resolves to the id
 * of the place that holds the data afterwards, or to null if the user dismissed the prompt.
 */
export function usePlaceWriter() {
  const { t } = useTranslation();
  const diary = useDiary();
  const promptForDuplicate = useDuplicatePrompt();
  const { showToast } = useToast();

  async function writeOrMerge(
    duplicate: Place | null,
    write: () => Promise<string>,
    mergeInto: (keptId: string) => Promise<void>,
  ): Promise<string | null> {
    if (!duplicate) {
      return write();
    }
    const choice = await promptForDuplicate(duplicate);
    if (choice !== 'merge') {
      return choice === 'keepBoth' ? write() : null;
    }
    await mergeInto(duplicate.id);
    showToast(t('duplicates.merged', { name: duplicate.name }));
    return duplicate.id;
  }

  function saveNewPlace(draft: PlaceDraft) {
    return writeOrMerge(
      findDuplicatePlace(diary.store.getState(), draft),
      () => addPlace(diary, draft),
      keptId => mergeDraftIntoPlace(diary, keptId, draft),
    );
  }

  function savePlaceEdits(placeId: string, edits: Partial<PlaceDraft>) {
    const state = diary.store.getState();
    const edited = { ...requirePlace(state, placeId), ...edits };
    // Other edits do not ask again about a pair that the user chose to keep.
    const changesIdentity = 'name' in edits || 'location' in edits;
    return writeOrMerge(
      changesIdentity ? findDuplicatePlace(state, edited, placeId) : null,
      () => updatePlace(diary, placeId, edits).then(() => placeId),
      keptId => mergeSavedPlaces(diary, keptId, placeId, edits),
    );
  }

  return { saveNewPlace, savePlaceEdits };
}
