import { faHeart } from '@fortawesome/free-solid-svg-icons/faHeart';
import { faShieldHalved } from '@fortawesome/free-solid-svg-icons/faShieldHalved';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { NavigationHeader } from '../../components/NavigationHeader';
import { Screen } from '../../components/Screen';
import type { RootScreenProps } from '../../navigation/types';
import { DataSection } from './DataSection';
import { DeleteAllDataCard } from './DeleteAllDataCard';
import { PreferencesSection } from './PreferencesSection';
import { ProCard } from './ProCard';
import { PurchasesSection } from './PurchasesSection';
import { SettingsSection } from './SettingsSection';

export function SettingsScreen({ navigation }: RootScreenProps<'Settings'>) {
  const { t } = useTranslation();
  return (
    <Screen header={<NavigationHeader title={t('common.settings')} />}>
      <ProCard onPress={() => navigation.navigate('Paywall')} />
      <PreferencesSection />
      <DataSection />
      <PurchasesSection />
      <SettingsSection title={t('settings.sections.about')}>
        <ListRow
          icon={faShieldHalved}
          label={t('settings.privacy.title')}
          onPress={() => navigation.navigate('Privacy')}
        />
        <ListRow
          icon={faHeart}
          label={t('settings.credits.title')}
          onPress={() => navigation.navigate('Credits')}
        />
      </SettingsSection>
      <DeleteAllDataCard />
    </Screen>
  );
}
