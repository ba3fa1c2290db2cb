import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ExternalLinkRow } from '../../components/ExternalLinkRow';
import { RaisedCard } from '../../components/RaisedCard';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { TextButton } from '../../components/TextButton';
import type { ProFeature, ProPlan } from '../../domain/entitlement';
import { useRestorePurchases } from '../../hooks/useRestorePurchases';
import { useStorefront } from '../../hooks/useStorefront';
import { BenefitList } from './BenefitList';
import { FEATURE_VALUES } from './featureContent';
import { LegalLinks } from './LegalLinks';
import { PaywallLayout } from './PaywallLayout';
import { PlanPicker, PlanPickerSkeleton } from './PlanPicker';
import { useProducts } from './useProducts';
import type { Purchase } from './usePurchase';

interface PlanOfferProps {
  feature: ProFeature | undefined;
  /** The running subscription, or null on the free tier. */
  activePlan: ProPlan | null;
  purchase: Purchase;
}

/** Sells Pro to a free user, or another plan to a subscriber. */
export function PlanOffer({ feature, activePlan, purchase }: PlanOfferProps) {
  const { t } = useTranslation();
  const { storeName, accountName, subscriptionsUrl } = useStorefront();
  const { products, isLoading, retry } = useProducts();
  const { restore, isRestoring } = useRestorePurchases();
  const [selectedPlan, setSelectedPlan] = useState<ProPlan>(
    activePlan === 'yearly' ? 'lifetime' : 'yearly',
  );
  const offeredProducts = products.filter(({ plan }) => plan !== activePlan);
  const product =
    offeredProducts.find(({ plan }) => plan === selectedPlan) ??
    offeredProducts[0];
  const isPending = purchase.status === 'pending';
  const isSubscriber = activePlan !== null;

  function getHeroText() {
    if (activePlan) {
      return {
        headline: t('paywall.active.headline'),
        subtitle: t(`pro.status.${activePlan}`),
      };
    }
    const key = feature ? (`paywall.features.${feature}` as const) : 'paywall';
    return {
      headline: t(`${key}.headline`),
      subtitle: t(`${key}.subtitle`, FEATURE_VALUES),
    };
  }

  function getMainAction() {
    if (product) {
      const key = isSubscriber ? 'paywall.changePlan' : 'paywall.purchase';
      return {
        label: t(`${key}.${product.plan}`, { price: product.displayPrice }),
        onPress: () => purchase.buyPlan(product.plan),
      };
    }
    return {
      label: t(isLoading ? 'common.continue' : 'common.retry'),
      onPress: retry,
    };
  }

  return (
    <PaywallLayout
      {...getHeroText()}
      illustration={feature ?? 'pro'}
      headerAction={
        <TextButton
          label={t(
            isRestoring ? 'pro.restore.busyLabel' : 'pro.restore.shortLabel',
          )}
          aria-label={t('pro.restore.label')}
          color="text"
          align="end"
          isDisabled={isRestoring || purchase.isBusy}
          onPress={restore}
        />
      }
      footer={
        <>
          <Button
            {...getMainAction()}
            variant="inverse"
            isBusy={purchase.isBusy}
            isDisabled={isLoading || isRestoring}
          />
          <LegalLinks />
        </>
      }
    >
      {isPending && (
        <Banner
          variant="warning"
          title={t('paywall.pending.title')}
          message={t('paywall.pending.message', { storeName })}
        />
      )}
      {isSubscriber && (
        <>
          <RaisedCard padding="rows">
            <ExternalLinkRow
              label={t('pro.manageSubscription')}
              url={subscriptionsUrl}
            />
          </RaisedCard>
          <SectionHeader title={t('paywall.changePlan.title')} size="small" />
        </>
      )}
      {isLoading && <PlanPickerSkeleton />}
      {!isLoading && !product && (
        <Banner
          variant="error"
          title={t('paywall.unreachable.title', { storeName })}
          message={t('paywall.unreachable.message')}
        />
      )}
      {product && (
        <PlanPicker
          products={products}
          selectedProduct={product}
          activePlan={activePlan}
          onSelect={setSelectedPlan}
        />
      )}
      <BenefitList firstFeature={feature} />
      <Text variant="caption" color="muted" align="center">
        {t('paywall.legal', { accountName, storeName })}
      </Text>
    </PaywallLayout>
  );
}
