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
import { useProgress } from './useProgress';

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
  const { percent, reportProgress } = useProgress();
  const [step, setStep] = useState<RestoreStep>({ name: 'idle' });

  function startStep(name: 'checking' | 'restoring') {
    reportProgress(0);
    setStep({ name });
  }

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
    startStep('checking');
    const staged = await stageBackup(diary, document, reportProgress);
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
    startStep('restoring');
    await restoreBackup(diary, backup, reportProgress);
    setStep({ name: 'idle' });
    showToast(t('backup.restore.done'), { tone: 'success' });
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
    percent,
    isChoosing,
    chooseBackup,
    confirmRestore,
    cancelRestore,
  };
}
