import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { insertPlaceId, type PlaceList } from '../../domain/placeList';
import { useSubmit } from '../../hooks/useSubmit';
import { useToast } from '../../hooks/useToast';
import {
  removePlaceFromList,
  setListPlaceIndex,
} from '../../store/actions/lists';
import { useDiary } from '../../store/DiaryContext';

/** Moves and removes the places of `list`. `placeIds` shows a move while it is being saved. */
export function useListEditor(list: PlaceList) {
  const { t } = useTranslation();
  const diary = useDiary();
  const { showToast } = useToast();
  const [pendingIds, setPendingIds] = useState<string[] | null>(null);

  const { submit: movePlace } = useSubmit(
    async (placeId: string, index: number) => {
      setPendingIds(insertPlaceId(list.placeIds, placeId, index));
      try {
        await setListPlaceIndex(diary, list.id, placeId, index);
      } finally {
        setPendingIds(null);
      }
      AccessibilityInfo.announceForAccessibility(
        t('lists.detail.moved', {
          position: index + 1,
          total: list.placeIds.length,
        }),
      );
    },
  );

  const { submit: restorePlace } = useSubmit((placeId: string, index: number) =>
    setListPlaceIndex(diary, list.id, placeId, index),
  );

  const { submit: removePlace } = useSubmit(async (placeId: string) => {
    const index = list.placeIds.indexOf(placeId);
    await removePlaceFromList(diary, list.id, placeId);
    showToast(t('lists.detail.removed'), {
      action: {
        label: t('common.undo'),
        onPress: () => restorePlace(placeId, index),
      },
    });
  });

  return { placeIds: pendingIds ?? list.placeIds, movePlace, removePlace };
}
