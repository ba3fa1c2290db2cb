import { faClockRotateLeft } from '@fortawesome/free-solid-svg-icons/faClockRotateLeft';
import { faFileZipper } from '@fortawesome/free-solid-svg-icons/faFileZipper';
import { faFolderOpen } from '@fortawesome/free-solid-svg-icons/faFolderOpen';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../../components/overlays/Dialog';
import { TopicCard } from '../../components/TopicCard';
import { countDumpRecords } from '../../domain/backup/dump';
import { toVisitDate } from '../../domain/visitDate';
import { useFormatters } from '../../hooks/useFormatters';
import { CountComparison } from './CountComparison';
import { FileSummary } from './FileSummary';
import { ProActionRow } from './ProActionRow';
import { ProgressDialog } from './ProgressDialog';
import { useRestoreFlow, type PendingRestore } from './useRestoreFlow';

interface ConfirmationDialogProps {
  pendingRestore: PendingRestore;
  onConfirm: () => void;
  onCancel: () => void;
}

function ConfirmationDialog({
  pendingRestore: { fileName, backup, currentCounts },
  onConfirm,
  onCancel,
}: ConfirmationDialogProps) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const date = formatDateTime(toVisitDate(new Date(backup.dump.createdAt)));
  return (
    <Dialog
      isOpen
      onClose={onCancel}
      title={t('backup.restore.confirm.title')}
      message={t('backup.restore.confirm.message')}
      actions={[
        {
          label: t('backup.restore.confirm.action'),
          variant: 'destructive',
          onPress: onConfirm,
        },
        { label: t('common.cancel'), variant: 'neutral', onPress: onCancel },
      ]}
    >
      <FileSummary
        icon={faFileZipper}
        title={t('backup.restore.confirm.date', { date })}
        detail={fileName}
      />
      <CountComparison
        currentCounts={currentCounts}
        backupCounts={countDumpRecords(backup.dump)}
      />
    </Dialog>
  );
}

export function RestoreCard() {
  const { t } = useTranslation();
  const flow = useRestoreFlow();
  const { step } = flow;
  return (
    <TopicCard
      icon={faClockRotateLeft}
      title={t('backup.restore.title')}
      message={t('backup.restore.message')}
    >
      <ProActionRow
        feature="backup"
        icon={faFolderOpen}
        label={t('backup.restore.action')}
        isBusy={flow.isChoosing}
        onPress={flow.chooseBackup}
      />
      {(step.name === 'checking' || step.name === 'restoring') && (
        <ProgressDialog
          title={t(`backup.restore.${step.name}`)}
          progress={flow.progress}
        />
      )}
      {step.name === 'confirming' && (
        <ConfirmationDialog
          pendingRestore={step.pendingRestore}
          onConfirm={() => flow.confirmRestore(step.pendingRestore.backup)}
          onCancel={() => flow.cancelRestore(step.pendingRestore.backup)}
        />
      )}
    </TopicCard>
  );
}
