import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { DiaryCounts } from '../../domain/backup/dump';
import { useDialogs } from '../../hooks/useDialogs';
import { useSubmit } from '../../hooks/useSubmit';
import { useToast } from '../../hooks/useToast';
import {
  discardStagedBackup,
  restoreBackup,
  stageBackup,
  type RestoreError,
  type StagedBackup,
} from '../../store/actions/restore';
import { useDiary } from '../../store/DiaryContext';
import { getDiaryCounts } from '../../store/queries/counts';
import { useCancellableTask } from './useCancellableTask';

export interface PendingRestore {
  fileName: string;
  backup: StagedBackup;
  currentCounts: DiaryCounts;
}

type RestoreStep =
  | { name: 'idle' | 'checking' | 'restoring' }
  | { name: 'confirming'; pendingRestore: PendingRestore };

export function useRestoreFlow() {
  const { t } = useTranslation();
  const diary = useDiary();
  const { showNotice } = useDialogs();
  const { showToast } = useToast();
  const { progress, runTask } = useCancellableTask(
    t('backup.restore.cancelled'),
  );
  const [step, setStep] = useState<RestoreStep>({ name: 'idle' });

  function showError(error: RestoreError | 'openFailed' | 'restoreFailed') {
    setStep({ name: 'idle' });
    void showNotice({
      title: t(`backup.restore.errors.${error}.title`),
      message: t('backup.restore.unchanged', {
        message: t(`backup.restore.errors.${error}.message`),
      }),
    });
  }

  async function pickAndStageBackup() {
    const document = await diary.services.documentPicker.pickDocument();
    if (!document) {
      return;
    }
    setStep({ name: 'checking' });
    const staged = await runTask((onProgress, signal) =>
      stageBackup(diary, document, onProgress, signal),
    );
    if (!staged) {
      setStep({ name: 'idle' });
      return;
    }
    if (!staged.ok) {
      showError(staged.error);
      return;
    }
    const pendingRestore = {
      fileName: document.name,
      backup: staged.value,
      currentCounts: await getDiaryCounts(diary),
    };
    setStep({ name: 'confirming', pendingRestore });
  }

  async function replaceDiary(backup: StagedBackup) {
    setStep({ name: 'restoring' });
    await runTask(async (onProgress, signal) => {
      await restoreBackup(diary, backup, onProgress, signal);
      showToast(t('backup.restore.done'), { tone: 'success' });
    });
    setStep({ name: 'idle' });
  }

  const { submit: chooseBackup, isBusy: isChoosing } = useSubmit(() =>
    pickAndStageBackup().catch(() => showError('openFailed')),
  );

  const { submit: confirmRestore } = useSubmit((backup: StagedBackup) =>
    replaceDiary(backup).catch(() => showError('restoreFailed')),
  );

  function cancelRestore(backup: StagedBackup) {
    setStep({ name: 'idle' });
    void discardStagedBackup(diary, backup);
  }

  return {
    step,
    progress,
    isChoosing,
    chooseBackup,
    confirmRestore,
    cancelRestore,
  };
}
