import { useTranslation } from 'react-i18next';
import type { PlaceDraft } from '../../domain/place';
import { getPlaceEdits } from '../../domain/placeForm';
import { useCloseScreen, type StackRoute } from '../../hooks/useCloseScreen';
import { useDialogs } from '../../hooks/useDialogs';
import { usePlaceWriter } from '../../hooks/usePlaceWriter';
import { useReturnFromPlaceEdit } from '../../hooks/useReturnFromPlaceEdit';
import { useDiary } from '../../store/DiaryContext';
import { getPlaceRank } from '../../store/selectors';
import { popToMap, popToVisitEditor } from './newPlaceRoutes';

export interface EditorTarget {
  initialDraft: PlaceDraft;
  /** Null for a new place. */
  placeId: string | null;
  isForVisit: boolean;
}

/** Returns a function that saves a draft and leaves the editor, unless the user backs out of a prompt. */
export function useSavePlace(
  { initialDraft, placeId: editedPlaceId, isForVisit }: EditorTarget,
  allowLeaving: () => void,
): (draft: PlaceDraft) => Promise<void> {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const diary = useDiary();
  const dialogs = useDialogs();
  const { saveNewPlace, savePlaceEdits } = usePlaceWriter();
  const returnFromEdit = useReturnFromPlaceEdit();

  /** Ranking, if the save set `status` to Been and the place has no rank. */
  function getRankingRoutes(
    placeId: string,
    status: PlaceDraft['status'] | undefined,
  ): StackRoute[] {
    return status === 'been' &&
      getPlaceRank(diary.store.getState(), placeId) === null
      ? [{ name: 'Ranking', params: { placeIds: [placeId] } }]
      : [];
  }

  async function saveNew(draft: PlaceDraft) {
    const placeId = await saveNewPlace(draft);
    if (placeId === null) {
      return;
    }
    allowLeaving();
    closeScreen(routes =>
      isForVisit
        ? popToVisitEditor(routes, placeId)
        : [
            ...popToMap(routes, placeId),
            ...getRankingRoutes(placeId, draft.status),
          ],
    );
  }

  function confirmMoveToWant(name: string) {
    return dialogs.confirm({
      title: t('placeEditor.toWant.title', { name }),
      message: t('placeEditor.toWant.message'),
      confirmLabel: t('placeEditor.toWant.confirm'),
    });
  }

  async function saveEdits(placeId: string, draft: PlaceDraft) {
    const edits = getPlaceEdits(initialDraft, draft);
    if (edits.status === 'want' && !(await confirmMoveToWant(draft.name))) {
      return;
    }
    const keptId = await savePlaceEdits(placeId, edits);
    if (keptId === null) {
      return;
    }
    allowLeaving();
    returnFromEdit(keptId, getRankingRoutes(keptId, edits.status));
  }

  return draft =>
    editedPlaceId === null ? saveNew(draft) : saveEdits(editedPlaceId, draft);
}
