import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { NavigationHeader } from '../../components/NavigationHeader';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useLargeText } from '../../hooks/useLargeText';
import type { RootScreenProps } from '../../navigation/types';
import { getDiaryCounts } from '../../store/queries/counts';
import { useIsPro } from '../../store/useIsPro';
import { useVisitQuery } from '../../store/useVisitQuery';
import { BackupCard } from './BackupCard';
import { ExportCard } from './ExportCard';
import { RestoreCard } from './RestoreCard';

export function BackupScreen({ navigation }: RootScreenProps<'Backup'>) {
  const { t } = useTranslation();
  const isPro = useIsPro();
  const isLargeText = useLargeText();
  const countsQuery = useVisitQuery(getDiaryCounts);
  const counts = countsQuery.status === 'success' ? countsQuery.data : null;

  return (
    <Screen
      header={
        <NavigationHeader
          title={t(isLargeText ? 'backup.shortTitle' : 'backup.title')}
        />
      }
    >
      {!isPro && (
        <Banner
          variant="pro"
          title={t('backup.locked.title')}
          message={t('backup.locked.message')}
          onPress={() => navigation.navigate('Paywall', { feature: 'backup' })}
        />
      )}
      <BackupCard counts={counts} />
      <RestoreCard />
      <ExportCard counts={counts} />
      <Text variant="caption" color="muted" align="center">
        {t('backup.privacy')}
      </Text>
    </Screen>
  );
}
