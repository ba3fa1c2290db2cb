import { useTranslation } from 'react-i18next';
import { useServices } from '../services/ServicesContext';
import { useSubmit } from './useSubmit';

export function useOpenWebPage(): (url: string) => void {
  const { t } = useTranslation();
  const { links } = useServices();
  return useSubmit(
    (url: string) => links.openUrl(url),
    t('settings.linkFailed'),
  ).submit;
}
