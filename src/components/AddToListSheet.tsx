import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { useTranslation } from 'react-i18next';
import { useListNamePrompt } from '../hooks/useListNamePrompt';
import { useSubmit } from '../hooks/useSubmit';
import {
  addPlacesToList,
  createList,
  removePlaceFromList,
} from '../store/actions/lists';
import { useDiary, useDiaryState } from '../store/DiaryContext';
import { Button } from './Button';
import { ListCollage } from './ListCollage';
import { OptionList } from './overlays/OptionList';
import { Sheet } from './overlays/Sheet';

const COLLAGE_SIZE = 44;

interface AddToListSheetProps {
  placeId: string;
  isOpen: boolean;
  onClose: () => void;
}

/** Toggles the lists that a place is in, and starts a new list with it. */
export function AddToListSheet({
  placeId,
  isOpen,
  onClose,
}: AddToListSheetProps) {
  const { t } = useTranslation();
  const diary = useDiary();
  const lists = useDiaryState(state => state.lists);
  const places = useDiaryState(state => state.places);
  const selectedListIds = lists
    .filter(list => list.placeIds.includes(placeId))
    .map(list => list.id);

  const promptNewList = useListNamePrompt(name =>
    createList(diary, name, [placeId]),
  );
  const { submit: toggleList } = useSubmit((listId: string) =>
    selectedListIds.includes(listId)
      ? removePlaceFromList(diary, listId, placeId)
      : addPlacesToList(diary, listId, [placeId]),
  );

  const options = [...lists].reverse().map(list => ({
    value: list.id,
    label: list.name,
    description: t('common.placeCount', { count: list.placeIds.length }),
    leading: (
      <ListCollage
        places={list.placeIds.slice(0, 1).flatMap(id => places.get(id) ?? [])}
        height={COLLAGE_SIZE}
        style={{ width: COLLAGE_SIZE }}
      />
    ),
  }));

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('lists.membership.title')}
      layout="fixed"
      footer={
        <>
          <Button
            label={t('lists.newList')}
            icon={faPlus}
            variant={lists.length > 0 ? 'tinted' : 'primary'}
            onPress={promptNewList}
          />
          {lists.length > 0 && (
            <Button label={t('common.done')} onPress={onClose} />
          )}
        </>
      }
    >
      <OptionList
        role="checkbox"
        options={options}
        selectedValues={selectedListIds}
        emptyMessage={t('lists.membership.empty')}
        onPress={toggleList}
      />
    </Sheet>
  );
}
