import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ExternalLinkRow } from '../../components/ExternalLinkRow';
import { RaisedCard } from '../../components/RaisedCard';
import type { ProFeature, ProPlan } from '../../domain/entitlement';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useStorefront } from '../../hooks/useStorefront';
import { BenefitList } from './BenefitList';
import { LifetimeWarning } from './LifetimeWarning';
import { PaywallLayout } from './PaywallLayout';

interface PlanConfirmationProps {
  feature: ProFeature | undefined;
  /** The plan at the time the paywall opened. */
  initialPlan: ProPlan | null;
  activePlan: ProPlan;
  onDone: () => void;
}

/** Follows a purchase or a restore, and is all that a lifetime owner sees. */
export function PlanConfirmation({
  feature,
  initialPlan,
  activePlan,
  onDone,
}: PlanConfirmationProps) {
  const { t } = useTranslation();
  const { subscriptionsUrl } = useStorefront();
  const wasSubscriber = initialPlan === 'monthly' || initialPlan === 'yearly';

  function getHeroText() {
    if (initialPlan === null) {
      return {
        headline: t('paywall.success.headline'),
        subtitle: t('paywall.success.subtitle'),
      };
    }
    // The App Store applies a downgrade at the next renewal.
    if (wasSubscriber && activePlan === initialPlan) {
      return {
        headline: t('paywall.success.deferredHeadline'),
        subtitle: t('paywall.success.deferredSubtitle'),
      };
    }
    return {
      headline: t(
        wasSubscriber
          ? 'paywall.success.changedHeadline'
          : 'paywall.active.headline',
      ),
      subtitle: t(`pro.status.${activePlan}`),
    };
  }

  const heroText = getHeroText();
  useAnnouncement(heroText.headline);

  return (
    <PaywallLayout
      {...heroText}
      illustration="success"
      footer={
        <Button label={t('common.done')} variant="inverse" onPress={onDone} />
      }
    >
      {wasSubscriber && activePlan === 'lifetime' && <LifetimeWarning />}
      <BenefitList firstFeature={feature} />
      {initialPlan === 'lifetime' && (
        <RaisedCard padding="rows">
          <ExternalLinkRow
            label={t('pro.manageSubscription')}
            description={t('paywall.lifetimeWarning.reminder')}
            url={subscriptionsUrl}
          />
        </RaisedCard>
      )}
    </PaywallLayout>
  );
}
