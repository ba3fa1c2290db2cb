import { faLocationArrow } from '@fortawesome/free-solid-svg-icons/faLocationArrow';
import { useTranslation } from 'react-i18next';
import type { PositionError } from '../services/device';
import { useServices } from '../services/ServicesContext';
import { runInBackground } from '../store/runInBackground';
import { Banner } from './Banner';

interface PositionErrorBannerProps {
  error: PositionError;
  onRetry: () => void;
}

/** Says why the device's position is unknown, and offers the device settings or another try. */
export function PositionErrorBanner({
  error,
  onRetry,
}: PositionErrorBannerProps) {
  const { t } = useTranslation();
  const { links } = useServices();
  const isDenied = error === 'permissionDenied';
  const key = isDenied ? 'locationDenied' : 'locationFailed';
  return (
    <Banner
      variant="warning"
      icon={faLocationArrow}
      title={t(`pin.${key}.title`)}
      message={t(`pin.${key}.message`)}
      action={
        isDenied
          ? {
              label: t('common.openSettings'),
              onPress: () => runInBackground(links.openDeviceSettings()),
            }
          : { label: t('common.retry'), onPress: onRetry }
      }
    />
  );
}
