import { useTranslation } from 'react-i18next';
import type { Place } from '../../../domain/place';
import { useDialogs } from '../../../hooks/useDialogs';
import { useSubmit } from '../../../hooks/useSubmit';
import { useToast } from '../../../hooks/useToast';
import { deletePlace } from '../../../store/actions/places';
import { useDiary } from '../../../store/DiaryContext';
import { getPlaceVisits } from '../../../store/queries/visits';
import { describeDeletion } from './describeDeletion';

/** Returns a function that deletes `place` after a confirmation. */
export function useDeletePlace(place: Place): () => void {
  const { t } = useTranslation();
  const diary = useDiary();
  const dialogs = useDialogs();
  const { showToast } = useToast();
  const { submit } = useSubmit(async () => {
    const isConfirmed = await dialogs.confirm({
      title: t('placeDetail.delete.title', { name: place.name }),
      message: describeDeletion(await getPlaceVisits(diary, place.id)),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deletePlace(diary, place.id);
      showToast(t('placeDetail.delete.done'));
    }
  });
  return submit;
}
