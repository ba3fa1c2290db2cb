import { faArrowRotateLeft } from '@fortawesome/free-solid-svg-icons/faArrowRotateLeft';
import { faCreditCard } from '@fortawesome/free-solid-svg-icons/faCreditCard';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { ExternalLinkRow } from '../../components/ExternalLinkRow';
import { ListRow } from '../../components/ListRow';
import { useRestorePurchases } from '../../hooks/useRestorePurchases';
import { useStorefront } from '../../hooks/useStorefront';
import { useActivePlan } from '../../store/useActivePlan';
import { useTheme } from '../../theme/ThemeProvider';
import { SettingsSection } from './SettingsSection';

export function PurchasesSection() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const activePlan = useActivePlan();
  const { subscriptionsUrl } = useStorefront();
  const { restore, isRestoring } = useRestorePurchases();
  return (
    <SettingsSection title={t('settings.sections.purchases')}>
      <ListRow
        icon={faArrowRotateLeft}
        label={t('pro.restore.label')}
        trailing={
          isRestoring && (
            <ActivityIndicator
              aria-label={t('pro.restore.busyLabel')}
              color={colors.primary}
            />
          )
        }
        hasChevron={false}
        onPress={restore}
      />
      {(activePlan === 'monthly' || activePlan === 'yearly') && (
        <ExternalLinkRow
          icon={faCreditCard}
          label={t('pro.manageSubscription')}
          url={subscriptionsUrl}
        />
      )}
    </SettingsSection>
  );
}
