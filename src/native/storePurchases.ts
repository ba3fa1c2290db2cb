import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';
import type { Entitlement, ProPlan } from '../domain/entitlement';
import type { StorePurchase } from './specs/NativeBilling';

dayjs.extend(utc);

type SubscriptionPlan = Exclude<ProPlan, 'lifetime'>;

export const PRODUCT_IDS: Record<ProPlan, string> = {
  monthly: 'app.platemark.pro.monthly',
  yearly: 'app.platemark.pro.yearly',
  lifetime: 'app.platemark.pro.lifetime',
};

export const SUBSCRIPTION_PLANS: readonly SubscriptionPlan[] = [
  'monthly',
  'yearly',
];

const BILLING_PERIODS = { monthly: 'month', yearly: 'year' } as const;

/**
 * The first `purchaseTimeMs + n × period` after `nowMs`, for n ≥ 1. Play Billing reports no
 * expiry time, and its purchase time stays that of the first payment.
 */
export function getNextRenewalTimeMs(
  plan: SubscriptionPlan,
  purchaseTimeMs: number,
  nowMs: number,
): number {
  const purchaseTime = dayjs.utc(purchaseTimeMs);
  const period = BILLING_PERIODS[plan];
  let periodCount = 1;
  while (purchaseTime.add(periodCount, period).valueOf() <= nowMs) {
    periodCount += 1;
  }
  return purchaseTime.add(periodCount, period).valueOf();
}

function getExpiryTimeMs(
  plan: SubscriptionPlan,
  { purchaseTimeMs, expirationTimeMs }: StorePurchase,
  nowMs: number,
): number {
  if (expirationTimeMs === null) {
    return getNextRenewalTimeMs(plan, purchaseTimeMs, nowMs);
  }
  // In its billing grace period, the App Store grants access past the expiration time.
  return Math.max(expirationTimeMs, nowMs);
}

/** Lifetime wins over a subscription, and a later expiry over an earlier one. */
export function toEntitlement(
  activePurchases: readonly StorePurchase[],
  now: Date,
): Entitlement {
  const checkedAt = now.toISOString();
  const getPurchases = (plan: ProPlan) =>
    activePurchases.filter(({ productId }) => productId === PRODUCT_IDS[plan]);

  if (getPurchases('lifetime').length > 0) {
    return { isPro: true, product: 'lifetime', expiresAt: null, checkedAt };
  }

  const [subscription] = SUBSCRIPTION_PLANS.flatMap(plan =>
    getPurchases(plan).map(purchase => ({
      plan,
      expiryTimeMs: getExpiryTimeMs(plan, purchase, now.getTime()),
    })),
  ).sort((first, second) => second.expiryTimeMs - first.expiryTimeMs);

  if (!subscription) {
    return { isPro: false, product: null, expiresAt: null, checkedAt };
  }
  return {
    isPro: true,
    product: subscription.plan,
    expiresAt: new Date(subscription.expiryTimeMs).toISOString(),
    checkedAt,
  };
}
