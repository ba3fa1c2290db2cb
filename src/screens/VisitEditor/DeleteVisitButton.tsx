import { faTrashCan } from '@fortawesome/free-solid-svg-icons/faTrashCan';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useDialogs } from '../../hooks/useDialogs';
import { useSubmit } from '../../hooks/useSubmit';
import { useToast } from '../../hooks/useToast';
import { deleteVisit } from '../../store/actions/visits';
import { useDiary } from '../../store/DiaryContext';

interface DeleteVisitButtonProps {
  visitId: string;
  onDeleted: () => void;
}

export function DeleteVisitButton({
  visitId,
  onDeleted,
}: DeleteVisitButtonProps) {
  const { t } = useTranslation();
  const diary = useDiary();
  const dialogs = useDialogs();
  const { showToast } = useToast();

  const { submit } = useSubmit(async () => {
    const isConfirmed = await dialogs.confirm({
      title: t('visitEditor.delete.title'),
      message: t('visitEditor.delete.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteVisit(diary, visitId);
      showToast(t('visitEditor.delete.done'));
      onDeleted();
    }
  }, t('visitEditor.delete.failed'));

  return (
    <Button
      label={t('visitEditor.delete.label')}
      icon={faTrashCan}
      variant="destructiveTinted"
      onPress={submit}
    />
  );
}
