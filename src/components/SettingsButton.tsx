import { faGear } from '@fortawesome/free-solid-svg-icons/faGear';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IconButton } from './IconButton';

export function SettingsButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon={faGear}
      label={t('common.settings')}
      onPress={() => navigation.navigate('Settings')}
    />
  );
}
