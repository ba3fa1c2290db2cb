import { faLocationArrow } from '@fortawesome/free-solid-svg-icons/faLocationArrow';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { useSubmit } from '../../hooks/useSubmit';
import type { PositionError } from '../../services/device';
import { useServices } from '../../services/ServicesContext';

interface LocationBannerProps {
  /** Null while the position is being read. */
  error: PositionError | null;
  onRetry: () => void;
}

/** Explains why places are not sorted by distance. */
export function LocationBanner({ error, onRetry }: LocationBannerProps) {
  const { t } = useTranslation();
  const { links } = useServices();
  const { submit: openDeviceSettings } = useSubmit(
    () => links.openDeviceSettings(),
    t('diary.want.openSettingsFailed'),
  );

  if (error === null) {
    return <Banner icon={faLocationArrow} title={t('diary.want.locating')} />;
  }
  if (error === 'permissionDenied') {
    return (
      <Banner
        variant="warning"
        icon={faLocationArrow}
        title={t('diary.want.locationDeniedTitle')}
        message={t('diary.want.locationDeniedMessage')}
        action={{
          label: t('common.openSettings'),
          onPress: openDeviceSettings,
        }}
      />
    );
  }
  return (
    <Banner
      variant="warning"
      title={t('diary.want.locationFailedTitle')}
      message={t('diary.want.locationFailedMessage')}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
