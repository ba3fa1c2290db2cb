import { faLocationArrow } from '@fortawesome/free-solid-svg-icons/faLocationArrow';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../components/IconButton';
import type { Coordinates } from '../../domain/geo';
import { useDialogs } from '../../hooks/useDialogs';
import { useSubmit } from '../../hooks/useSubmit';
import { useToast } from '../../hooks/useToast';
import { useServices } from '../../services/ServicesContext';
import { MIN_TOUCH_SIZE } from '../../theme/tokens';

const POSITION_TIMEOUT_MS = 8000;

interface LocateButtonProps {
  hasPosition: boolean;
  onLocate: (position: Coordinates) => void;
}

export function LocateButton({ hasPosition, onLocate }: LocateButtonProps) {
  const { t } = useTranslation();
  const { geolocation, links } = useServices();
  const { confirm } = useDialogs();
  const { showToast } = useToast();

  async function offerDeviceSettings() {
    const isConfirmed = await confirm({
      title: t('map.locate.deniedTitle'),
      message: t('map.locate.deniedMessage'),
      confirmLabel: t('common.openSettings'),
      cancelLabel: t('common.notNow'),
    });
    if (isConfirmed) {
      await links.openDeviceSettings();
    }
  }

  const { submit: locateUser, isBusy } = useSubmit(async () => {
    if (!(await geolocation.requestPermission())) {
      await offerDeviceSettings();
      return;
    }
    const result = await geolocation.getPosition(POSITION_TIMEOUT_MS);
    if (result.ok) {
      onLocate(result.value.coordinates);
    } else {
      showToast(t('map.locate.failed'), { tone: 'info' });
    }
  }, t('map.locate.failed'));

  return (
    <IconButton
      icon={faLocationArrow}
      label={t('map.locate.label')}
      variant="floating"
      color={hasPosition ? 'primary' : 'muted'}
      size={MIN_TOUCH_SIZE}
      isDisabled={isBusy}
      onPress={locateUser}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-end' },
});
