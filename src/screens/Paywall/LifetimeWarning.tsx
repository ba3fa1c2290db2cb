import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { useStorefront } from '../../hooks/useStorefront';

/** Neither store ends a subscription when its owner buys the lifetime product. */
export function LifetimeWarning() {
  const { t } = useTranslation();
  const { storeName, subscriptionsUrl } = useStorefront();
  const openUrl = useOpenUrl();
  return (
    <Banner
      variant="warning"
      title={t('paywall.lifetimeWarning.title')}
      message={t('paywall.lifetimeWarning.message', { storeName })}
      action={{
        label: t('pro.manageSubscription'),
        onPress: () => openUrl(subscriptionsUrl),
      }}
    />
  );
}
