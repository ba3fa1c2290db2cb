import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import {
  FREE_MEDIA_LIMIT,
  MAX_VIDEO_DURATION_SEC,
  PRO_MEDIA_LIMIT,
  type MediaRefusal,
} from '../../domain/mediaLimits';
import { useDialogs } from '../../hooks/useDialogs';

/** Returns a function that explains a refusal, and offers Pro only where Pro lifts the limit. */
export function useMediaRefusalDialog() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dialogs = useDialogs();

  return async (refusal: MediaRefusal, refusedCount = 0) => {
    const title = t(`visitEditor.media.${refusal}.title`);
    const rule = t(`visitEditor.media.${refusal}.message`, {
      freeLimit: FREE_MEDIA_LIMIT,
      proLimit: PRO_MEDIA_LIMIT,
      seconds: MAX_VIDEO_DURATION_SEC,
    });
    const message =
      refusedCount > 0
        ? `${t('visitEditor.media.skipped', { count: refusedCount })} ${rule}`
        : rule;

    if (refusal === 'proLimit' || refusal === 'videoTooLong') {
      await dialogs.showNotice({ title, message });
      return;
    }
    const isConfirmed = await dialogs.confirm({
      title,
      message,
      confirmLabel: t('visitEditor.media.seePro'),
      cancelLabel: t('common.notNow'),
    });
    if (isConfirmed) {
      navigation.navigate('Paywall', { feature: 'media' });
    }
  };
}
