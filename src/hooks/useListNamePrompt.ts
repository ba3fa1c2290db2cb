import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import {
  findListByName,
  MAX_LIST_NAME_LENGTH,
  type PlaceList,
} from '../domain/placeList';
import { listNameSchema } from '../domain/schemas';
import { useDiary } from '../store/DiaryContext';
import { useDialogs } from './useDialogs';
import { useSubmit } from './useSubmit';

/**
 * Returns a function that asks for the name of a new list, or of `renamedList`, and passes it
 * to `saveName`. If that fails, the next prompt starts with the unsaved name.
 */
export function useListNamePrompt(
  saveName: (name: string) => Promise<unknown>,
  renamedList?: PlaceList,
): () => void {
  const { t } = useTranslation();
  const { store } = useDiary();
  const { promptText } = useDialogs();
  const unsavedName = useRef<string | null>(null);

  function validateName(name: string): string | null {
    const issue = listNameSchema.safeParse(name).error?.issues[0];
    if (issue) {
      return issue.message === 'tooLong'
        ? t('lists.name.tooLong', { limit: MAX_LIST_NAME_LENGTH })
        : t('lists.name.required');
    }
    const otherLists = store
      .getState()
      .lists.filter(list => list.id !== renamedList?.id);
    return findListByName(otherLists, name) ? t('lists.name.taken') : null;
  }

  const { submit } = useSubmit(async () => {
    unsavedName.current = await promptText({
      title: t(renamedList ? 'lists.rename' : 'lists.newList'),
      label: t('lists.name.label'),
      placeholder: t('lists.name.placeholder'),
      initialValue: unsavedName.current ?? renamedList?.name,
      confirmLabel: t(renamedList ? 'common.save' : 'lists.name.create'),
      characterLimit: MAX_LIST_NAME_LENGTH,
      autoCapitalize: 'sentences',
      validate: validateName,
    });
    if (unsavedName.current !== null) {
      await saveName(unsavedName.current);
      unsavedName.current = null;
    }
  });
  return submit;
}
