import { useTranslation } from 'react-i18next';
import { useServices } from '../services/ServicesContext';
import { useSubmit } from './useSubmit';

/** Returns a function that opens a URL in another app, and shows `failureMessage` if none can. */
export function useOpenUrl(failureMessage?: string): (url: string) => void {
  const { t } = useTranslation();
  const { links } = useServices();
  return useSubmit(
    (url: string) => links.openUrl(url),
    failureMessage ?? t('settings.linkFailed'),
  ).submit;
}
