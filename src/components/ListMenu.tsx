import { faArrowUpFromBracket } from '@fortawesome/free-solid-svg-icons/faArrowUpFromBracket';
import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { faTrashCan } from '@fortawesome/free-solid-svg-icons/faTrashCan';
import { useTranslation } from 'react-i18next';
import type { PlaceList } from '../domain/placeList';
import { useDialogs } from '../hooks/useDialogs';
import { useListNamePrompt } from '../hooks/useListNamePrompt';
import { useShareList } from '../hooks/useShareList';
import { useSubmit } from '../hooks/useSubmit';
import { useToast } from '../hooks/useToast';
import { deleteList, renameList } from '../store/actions/lists';
import { useDiary } from '../store/DiaryContext';
import { ActionSheet } from './overlays/ActionSheet';

interface ListMenuProps {
  list: PlaceList;
  isOpen: boolean;
  onClose: () => void;
}

/** Shares, renames or deletes a list. */
export function ListMenu({ list, isOpen, onClose }: ListMenuProps) {
  const { t } = useTranslation();
  const diary = useDiary();
  const { confirm } = useDialogs();
  const { showToast } = useToast();
  const shareList = useShareList(list);
  const promptRename = useListNamePrompt(
    name => renameList(diary, list.id, name),
    list,
  );
  const { submit: promptDelete } = useSubmit(async () => {
    const isConfirmed = await confirm({
      title: t('lists.delete.title', { name: list.name }),
      message: t('lists.delete.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteList(diary, list.id);
      showToast(t('lists.delete.done'));
    }
  });

  return (
    <ActionSheet
      isOpen={isOpen}
      onClose={onClose}
      title={list.name}
      actions={[
        {
          label: t('lists.share.action'),
          icon: faArrowUpFromBracket,
          onPress: shareList,
        },
        { label: t('lists.rename'), icon: faPen, onPress: promptRename },
        {
          label: t('lists.delete.action'),
          icon: faTrashCan,
          isDestructive: true,
          onPress: promptDelete,
        },
      ]}
    />
  );
}
