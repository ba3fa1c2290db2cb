import { useIsFocused } from '@react-navigation/native';
import { useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { OverlayStackContext } from '../components/overlays/OverlayStackContext';
import { useDialogs } from '../hooks/useDialogs';
import { useSubmit } from '../hooks/useSubmit';
import { useTimeout } from '../hooks/useTimeout';
import { updateSettings } from '../store/actions/settings';
import { useDiary, useDiaryState } from '../store/DiaryContext';

const MIN_PLACE_COUNT = 5;

/** Lets a screen transition end, and a follow-up screen or dialog open first. */
const PROMPT_DELAY_MS = 1000;

/** On iOS, asks once whether to include the diary in iPhone backups, while nothing covers the caller's screen. */
export function useCloudBackupPrompt(): void {
  const { t } = useTranslation();
  const diary = useDiary();
  const { confirm } = useDialogs();
  const isFocused = useIsFocused();
  const isOverlayOpen =
    useContext(OverlayStackContext)?.topOverlayId !== undefined;
  const isDue = useDiaryState(
    ({ places, settings }) =>
      diary.services.platform === 'ios' &&
      settings.isIncludedInCloudBackup === null &&
      places.size >= MIN_PLACE_COUNT,
  );
  // If the answer cannot be saved, the question waits for the next launch.
  const [hasPrompted, setHasPrompted] = useState(false);

  const { submit: showPrompt } = useSubmit(async () => {
    setHasPrompted(true);
    const isIncludedInCloudBackup = await confirm({
      title: t('settings.cloudBackup.prompt.title'),
      message: t('settings.cloudBackup.prompt.message'),
      confirmLabel: t('settings.cloudBackup.prompt.confirm'),
      cancelLabel: t('settings.cloudBackup.prompt.cancel'),
    });
    await updateSettings(diary, { isIncludedInCloudBackup });
  });

  const shouldPrompt = isDue && !hasPrompted && isFocused && !isOverlayOpen;
  useTimeout(shouldPrompt ? true : null, PROMPT_DELAY_MS, () => showPrompt());
}
