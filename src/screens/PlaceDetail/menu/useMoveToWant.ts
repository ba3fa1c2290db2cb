import { useTranslation } from 'react-i18next';
import type { Place } from '../../../domain/place';
import { useDialogs } from '../../../hooks/useDialogs';
import { useSubmit } from '../../../hooks/useSubmit';
import { useToast } from '../../../hooks/useToast';
import { updatePlace } from '../../../store/actions/places';
import { useDiary, useDiaryState } from '../../../store/DiaryContext';
import { getPlaceRank } from '../../../store/selectors';

/** Returns a function that changes the status of `place` to Want after a confirmation. */
export function useMoveToWant(place: Place): () => void {
  const { t } = useTranslation();
  const diary = useDiary();
  const dialogs = useDialogs();
  const { showToast } = useToast();
  const isRanked = useDiaryState(
    state => getPlaceRank(state, place.id) !== null,
  );
  const { submit } = useSubmit(async () => {
    const isConfirmed = await dialogs.confirm({
      title: t('placeDetail.moveToWant.title'),
      message: t(
        `placeDetail.moveToWant.${isRanked ? 'rankedMessage' : 'unrankedMessage'}`,
        { name: place.name },
      ),
      confirmLabel: t('placeDetail.menu.moveToWant'),
    });
    if (isConfirmed) {
      await updatePlace(diary, place.id, { status: 'want' });
      showToast(t('placeDetail.moveToWant.done'));
    }
  });
  return submit;
}
