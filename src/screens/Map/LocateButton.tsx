import { faLocationArrow } from '@fortawesome/free-solid-svg-icons/faLocationArrow';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { Dialog } from '../../components/overlays/Dialog';
import type { Coordinates } from '../../domain/geo';
import { useLocateDevice } from '../../hooks/useLocateDevice';
import { useServices } from '../../services/ServicesContext';
import { runInBackground } from '../../store/runInBackground';
import { MIN_TOUCH_SIZE } from '../../theme/tokens';

interface LocateButtonProps {
  hasPosition: boolean;
  onLocate: (position: Coordinates) => void;
}

export function LocateButton({ hasPosition, onLocate }: LocateButtonProps) {
  const { t } = useTranslation();
  const { links } = useServices();
  const { locate, reset, isLocating, error } = useLocateDevice(onLocate);
  const isDenied = error === 'permissionDenied';
  const errorKey = isDenied ? 'denied' : 'failed';

  function openDeviceSettings() {
    reset();
    runInBackground(links.openDeviceSettings());
  }

  return (
    <>
      <IconButton
        icon={faLocationArrow}
        label={t('map.locate.label')}
        variant="floating"
        color={hasPosition ? 'primary' : 'muted'}
        size={MIN_TOUCH_SIZE}
        isDisabled={isLocating}
        onPress={locate}
        style={styles.button}
      />
      <Dialog
        isOpen={error !== null}
        onClose={reset}
        title={t(`map.locate.${errorKey}Title`)}
        message={t(`map.locate.${errorKey}Message`)}
        actions={[
          isDenied
            ? { label: t('common.openSettings'), onPress: openDeviceSettings }
            : { label: t('common.retry'), onPress: locate },
          { label: t('common.notNow'), onPress: reset, variant: 'neutral' },
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-end' },
});
