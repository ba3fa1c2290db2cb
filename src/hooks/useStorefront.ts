import { useTranslation } from 'react-i18next';
import { useServices } from '../services/ServicesContext';

const STORE_URLS = {
  ios: {
    termsUrl:
      'https://www.apple.com/legal/internet-services/itunes/dev/stdeula/',
    subscriptionsUrl: 'https://apps.apple.com/account/subscriptions',
  },
  android: {
    termsUrl: 'https://play.google.com/about/play-terms/',
    subscriptionsUrl: 'https://play.google.com/store/account/subscriptions',
  },
};

/** The names and pages of this platform's app store. */
export function useStorefront() {
  const { t } = useTranslation();
  const { platform } = useServices();
  return {
    ...STORE_URLS[platform],
    storeName: t(`pro.storeName.${platform}`),
    accountName: t(`pro.accountName.${platform}`),
  };
}
