import { useTranslation } from 'react-i18next';
import { restorePurchases } from '../store/actions/entitlement';
import { useDiary } from '../store/DiaryContext';
import { useDialogs } from './useDialogs';
import { useStorefront } from './useStorefront';
import { useSubmit } from './useSubmit';
import { useToast } from './useToast';

/** Restores Pro from the app store and tells the user the outcome. */
export function useRestorePurchases() {
  const { t } = useTranslation();
  const diary = useDiary();
  const { showNotice } = useDialogs();
  const { showToast } = useToast();
  const { storeName, accountName } = useStorefront();

  const { submit, isBusy } = useSubmit(
    async () => {
      if (await restorePurchases(diary)) {
        showToast(t('pro.restore.success'), { tone: 'success' });
      } else {
        void showNotice({
          title: t('pro.restore.notFound.title'),
          message: t('pro.restore.notFound.message', { accountName }),
        });
      }
    },
    t('pro.restore.unreachable', { storeName }),
  );

  return { restore: submit, isRestoring: isBusy };
}
