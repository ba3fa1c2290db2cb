import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { PlaceDraft } from '../../domain/place';
import { getPlaceEdits } from '../../domain/placeForm';
import { useDialogs } from '../../hooks/useDialogs';
import { usePlaceWriter } from '../../hooks/usePlaceWriter';
import { useReturnFromPlaceEdit } from '../../hooks/useReturnFromPlaceEdit';
import type { RootScreenProps } from '../../navigation/types';
import { useDiary } from '../../store/DiaryContext';
import { getPlaceRank } from '../../store/selectors';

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
  const navigation =
    useNavigation<RootScreenProps<'PlaceEditor'>['navigation']>();
  const diary = useDiary();
  const dialogs = useDialogs();
  const { saveNewPlace, savePlaceEdits } = usePlaceWriter();
  const returnFromEdit = useReturnFromPlaceEdit();

  function openRankingIfUnranked(placeId: string) {
    if (getPlaceRank(diary.store.getState(), placeId) === null) {
      navigation.navigate('Ranking', { placeIds: [placeId] });
    }
  }

  async function saveNew(draft: PlaceDraft) {
    const placeId = await saveNewPlace(draft);
    if (placeId === null) {
      return;
    }
    allowLeaving();
    if (isForVisit) {
      navigation.popTo('VisitEditor', { placeId }, { merge: true });
      return;
    }
    navigation.popTo('Tabs', {
      screen: 'Map',
      params: { focusedPlaceId: placeId },
    });
    if (draft.status === 'been') {
      openRankingIfUnranked(placeId);
    }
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
    returnFromEdit(keptId);
    if (edits.status === 'been') {
      openRankingIfUnranked(keptId);
    }
  }

  return draft =>
    editedPlaceId === null ? saveNew(draft) : saveEdits(editedPlaceId, draft);
}
