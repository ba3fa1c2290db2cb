import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { useAppStore } from '../../hooks/useAppStore';
import { useOpenWebPage } from '../../hooks/useOpenWebPage';

/** Neither store ends a subscription when its owner buys the lifetime product. */
export function LifetimeWarning() {
  const { t } = useTranslation();
  const { storeName, subscriptionsUrl } = useAppStore();
  const openWebPage = useOpenWebPage();
  return (
    <Banner
      variant="warning"
      title={t('paywall.lifetimeWarning.title')}
      message={t('paywall.lifetimeWarning.message', { storeName })}
      action={{
        label: t('pro.manageSubscription'),
        onPress: () => openWebPage(subscriptionsUrl),
      }}
    />
  );
}
