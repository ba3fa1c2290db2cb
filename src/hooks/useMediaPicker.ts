import { useTranslation } from 'react-i18next';
import type { MediaPicker, PickedMedia } from '../services/media';
import { useServices } from '../services/ServicesContext';
import { useDialogs } from './useDialogs';
import { useToast } from './useToast';

type PickOptions = Parameters<MediaPicker['pickMedia']>[0];

/**
 * Returns a function that opens the camera roll and never rejects. It resolves to no items
 * after a cancellation, and after a denied permission or a failure, which it explains.
 * The caller removes the picked files, which can number more than `selectionLimit`.
 */
export function useMediaPicker(): (
  options: PickOptions,
) => Promise<PickedMedia[]> {
  const { t } = useTranslation();
  const { links, mediaPicker } = useServices();
  const dialogs = useDialogs();
  const { showToast } = useToast();

  async function explainDeniedPermission() {
    const isConfirmed = await dialogs.confirm({
      title: t('visitEditor.photoAccess.title'),
      message: t('visitEditor.photoAccess.message'),
      confirmLabel: t('common.openSettings'),
      cancelLabel: t('common.notNow'),
    });
    if (isConfirmed) {
      await links.openDeviceSettings();
    }
  }

  return async options => {
    try {
      const result = await mediaPicker.pickMedia(options);
      if (result.ok) {
        return result.value;
      }
      await explainDeniedPermission();
    } catch {
      showToast(t('visitEditor.photoAccess.failed'), { tone: 'error' });
    }
    return [];
  };
}
