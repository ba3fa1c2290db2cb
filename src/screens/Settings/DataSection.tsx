import { faBoxArchive } from '@fortawesome/free-solid-svg-icons/faBoxArchive';
import { faCloud } from '@fortawesome/free-solid-svg-icons/faCloud';
import { faFileImport } from '@fortawesome/free-solid-svg-icons/faFileImport';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { ProBadge } from '../../components/ProBadge';
import { SwitchRow } from '../../components/SwitchRow';
import { toVisitDate } from '../../domain/visitDate';
import { useFormatters } from '../../hooks/useFormatters';
import { useSubmit } from '../../hooks/useSubmit';
import { updateSettings } from '../../store/actions/settings';
import { useDiary, useDiaryState } from '../../store/DiaryContext';
import { useIsPro } from '../../store/useIsPro';
import { SettingsSection } from './SettingsSection';

function CloudBackupRow() {
  const { t } = useTranslation();
  const diary = useDiary();
  const isIncluded = useDiaryState(
    state => state.settings.isIncludedInCloudBackup ?? false,
  );
  const { submit } = useSubmit((isIncludedInCloudBackup: boolean) =>
    updateSettings(diary, { isIncludedInCloudBackup }),
  );
  return (
    <SwitchRow
      icon={faCloud}
      label={t('settings.cloudBackup.label')}
      description={t(
        isIncluded
          ? 'settings.cloudBackup.included'
          : 'settings.cloudBackup.excluded',
      )}
      value={isIncluded}
      onChange={submit}
    />
  );
}

export function DataSection() {
  const { t } = useTranslation();
  const { platform } = useDiary().services;
  const navigation = useNavigation();
  const isPro = useIsPro();
  const { formatShortDate } = useFormatters();
  const lastBackupAt = useDiaryState(state => state.settings.lastBackupAt);

  return (
    <SettingsSection title={t('settings.sections.data')}>
      <ListRow
        icon={faBoxArchive}
        label={t('settings.backup.label')}
        description={
          lastBackupAt
            ? t('settings.backup.last', {
                date: formatShortDate(toVisitDate(new Date(lastBackupAt))),
              })
            : t('settings.backup.never')
        }
        trailing={!isPro && <ProBadge />}
        onPress={() => navigation.navigate('Backup')}
      />
      <ListRow
        icon={faFileImport}
        label={t('settings.importPlaces.label')}
        description={t('settings.importPlaces.description')}
        onPress={() => navigation.navigate('ImportPlaces')}
      />
      {platform === 'ios' && <CloudBackupRow />}
    </SettingsSection>
  );
}
