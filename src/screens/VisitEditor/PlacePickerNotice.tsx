import { faLocationArrow } from '@fortawesome/free-solid-svg-icons/faLocationArrow';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { NEAREST_PLACE_RADIUS_METERS } from '../../domain/nearestPlace';
import { useFormatters } from '../../hooks/useFormatters';
import { useServices } from '../../services/ServicesContext';
import { runInBackground } from '../../store/runInBackground';
import type { PickerReason } from './useVisitPlace';

interface PlacePickerNoticeProps {
  reason: PickerReason;
}

/** Says why the picker opened by itself. */
export function PlacePickerNotice({ reason }: PlacePickerNoticeProps) {
  const { t } = useTranslation();
  const { links } = useServices();
  const { formatDistance } = useFormatters();

  if (reason === 'locationOff') {
    return (
      <Banner
        variant="warning"
        icon={faLocationArrow}
        title={t('placePicker.locationOff.title')}
        message={t('placePicker.locationOff.message')}
        action={{
          label: t('common.openSettings'),
          onPress: () => runInBackground(links.openDeviceSettings()),
        }}
      />
    );
  }
  return (
    <Banner
      icon={faLocationArrow}
      title={t(`placePicker.${reason}`, {
        distance: formatDistance(NEAREST_PLACE_RADIUS_METERS),
      })}
    />
  );
}
