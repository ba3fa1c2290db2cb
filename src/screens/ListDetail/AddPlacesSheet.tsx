import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Sheet } from '../../components/overlays/Sheet';
import type { PlaceList } from '../../domain/placeList';
import { toggleItem } from '../../domain/toggleItem';
import { useSubmit } from '../../hooks/useSubmit';
import { addPlacesToList } from '../../store/actions/lists';
import { useDiary, useDiaryState } from '../../store/DiaryContext';
import { getAllPlaces } from '../../store/selectors';
import { PlaceChecklist } from './PlaceChecklist';

interface AddPlacesSheetProps {
  list: PlaceList;
  onClose: () => void;
}

/** Adds any number of saved places to `list`, in the order in which they are ticked. */
export function AddPlacesSheet({ list, onClose }: AddPlacesSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const diary = useDiary();
  const allPlaces = useDiaryState(getAllPlaces);
  const [selectedIds, setSelectedIds] = useState<string[]>([]);

  const unlistedPlaces = useMemo(() => {
    const listedIds = new Set(list.placeIds);
    return allPlaces.filter(place => !listedIds.has(place.id)).reverse();
  }, [allPlaces, list.placeIds]);

  const { submit, isBusy } = useSubmit(async () => {
    await addPlacesToList(diary, list.id, selectedIds);
    onClose();
  });

  const togglePlace = (placeId: string) =>
    setSelectedIds(ids => toggleItem(ids, placeId));

  if (unlistedPlaces.length === 0) {
    return (
      <Sheet isOpen onClose={onClose} title={t('lists.detail.addPlaces')}>
        <EmptyState
          title={t('lists.picker.emptyTitle')}
          message={t('lists.picker.emptyMessage')}
          action={{
            label: t('common.addPlace'),
            onPress: () => {
              onClose();
              navigation.navigate('AddPlace');
            },
          }}
        />
      </Sheet>
    );
  }
  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t('lists.detail.addPlaces')}
      layout="fixed"
      isFullHeight
      footer={
        <Button
          label={
            selectedIds.length === 0
              ? t('lists.picker.choose')
              : t('lists.picker.confirm', { count: selectedIds.length })
          }
          isDisabled={selectedIds.length === 0}
          isBusy={isBusy}
          onPress={submit}
        />
      }
    >
      <PlaceChecklist
        places={unlistedPlaces}
        selectedIds={selectedIds}
        onToggle={togglePlace}
      />
    </Sheet>
  );
}
