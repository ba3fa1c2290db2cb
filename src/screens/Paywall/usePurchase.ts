import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ProPlan } from '../../domain/entitlement';
import { useDialogs } from '../../hooks/useDialogs';
import { useStorefront } from '../../hooks/useStorefront';
import { useSubmit } from '../../hooks/useSubmit';
import { useToast } from '../../hooks/useToast';
import { purchasePlan } from '../../store/actions/entitlement';
import { useDiary } from '../../store/DiaryContext';

export type Purchase = ReturnType<typeof usePurchase>;

/** Buys a plan, and tells the user about a cancelled, refused or failed attempt. */
export function usePurchase(activePlan: ProPlan | null) {
  const { t } = useTranslation();
  const diary = useDiary();
  const { confirm, showNotice } = useDialogs();
  const { showToast } = useToast();
  const { storeName, accountName } = useStorefront();
  const [status, setStatus] = useState<'idle' | 'pending' | 'purchased'>(
    'idle',
  );

  function confirmLifetime(): Promise<boolean> {
    return confirm({
      title: t('paywall.lifetimeWarning.title'),
      message: t('paywall.lifetimeWarning.message', { storeName }),
      confirmLabel: t('common.continue'),
      // "Cancel" would read as cancelling the subscription.
      cancelLabel: t('common.notNow'),
    });
  }

  const { submit, isBusy } = useSubmit(async (plan: ProPlan) => {
    if (
      plan === 'lifetime' &&
      activePlan !== null &&
      !(await confirmLifetime())
    ) {
      return;
    }
    const outcome = await purchasePlan(diary, plan).catch(
      () => 'unreachable' as const,
    );
    switch (outcome) {
      case 'purchased':
        diary.services.haptics.trigger('success');
        setStatus(outcome);
        break;
      case 'pending':
        showToast(t('paywall.pending.toast'), { tone: 'info' });
        setStatus(outcome);
        break;
      case 'cancelled':
        showToast(t('paywall.cancelled'), { tone: 'info' });
        break;
      case 'refused':
        void showNotice({
          title: t('paywall.refused.title'),
          message: t('paywall.refused.message', { accountName }),
        });
        break;
      case 'unreachable':
        void showNotice({
          title: t('paywall.unreachable.title', { storeName }),
          message: t('paywall.unreachable.purchaseMessage'),
        });
    }
  });

  return { buyPlan: submit, isBusy, status };
}
