import dayjs from 'dayjs';
import type { Entitlement, ProPlan } from '../../src/domain/entitlement';
import type { Billing, Product } from '../../src/services/billing';
import type { Clock } from '../../src/services/device';
import { delay } from './delay';
import { createEmitter } from './emitter';

export const BILLING_MODES = [
  'succeed',
  'cancel',
  'slow',
  'refuse',
  'pending',
  'unreachable',
] as const;

export type BillingMode = (typeof BILLING_MODES)[number];

/** The latency of every call in `slow` mode. */
export const SLOW_BILLING_LATENCY_MS = 4000;

/** What the app store knows about the user. It outlives an installation. */
export interface StoreAccount {
  /** A subscription lapses at `expiresAt`; the fake does not renew it. */
  purchase: { plan: ProPlan; expiresAt: string | null } | null;
  pendingPlan: ProPlan | null;
}

export const EMPTY_STORE_ACCOUNT: StoreAccount = {
  purchase: null,
  pendingPlan: null,
};

export interface FakeBilling extends Billing {
  setMode(mode: BillingMode): void;
  /** Records a purchase made outside the app, such as on another device. */
  grantPurchase(plan: ProPlan): void;
  /** Has no effect if no purchase is pending. */
  completePendingPurchase(): void;
  revokePurchase(): void;
}

const PRODUCTS: Product[] = [
  { plan: 'monthly', displayPrice: '$2.99', priceMicros: 2_990_000 },
  { plan: 'yearly', displayPrice: '$19.99', priceMicros: 19_990_000 },
  { plan: 'lifetime', displayPrice: '$49.99', priceMicros: 49_990_000 },
];

function getExpiry(plan: ProPlan, now: Date): string | null {
  if (plan === 'lifetime') {
    return null;
  }
  return dayjs(now)
    .add(1, plan === 'monthly' ? 'month' : 'year')
    .toISOString();
}

/** Starts in `succeed` mode. `persistence` lets the account outlive this object. */
export function createFakeBilling(
  clock: Clock,
  persistence?: {
    initialAccount: StoreAccount;
    onAccountChange: (account: StoreAccount) => void;
  },
): FakeBilling {
  const updates = createEmitter();
  let mode: BillingMode = 'succeed';
  let account = persistence?.initialAccount ?? EMPTY_STORE_ACCOUNT;

  function setAccount(value: StoreAccount): void {
    account = value;
    persistence?.onAccountChange(account);
  }

  function recordPurchase(plan: ProPlan): void {
    setAccount({
      purchase: { plan, expiresAt: getExpiry(plan, clock.now()) },
      pendingPlan: null,
    });
  }

  function grantPurchase(plan: ProPlan): void {
    recordPurchase(plan);
    updates.emit();
  }

  function getEntitlement(): Entitlement {
    const checkedAt = clock.now().toISOString();
    const { purchase } = account;
    if (!purchase || (purchase.expiresAt && purchase.expiresAt < checkedAt)) {
      return { isPro: false, product: null, expiresAt: null, checkedAt };
    }
    const { plan, expiresAt } = purchase;
    return { isPro: true, product: plan, expiresAt, checkedAt };
  }

  async function connectToStore(): Promise<void> {
    if (mode === 'unreachable') {
      throw new Error('The app store is unreachable.');
    }
    if (mode === 'slow') {
      await delay(SLOW_BILLING_LATENCY_MS);
    }
  }

  return {
    getProducts: () => connectToStore().then(() => PRODUCTS),
    async purchase(plan) {
      await connectToStore();
      switch (mode) {
        case 'cancel':
          return { status: 'cancelled' };
        case 'refuse':
          return { status: 'refused' };
        case 'pending':
          setAccount({ ...account, pendingPlan: plan });
          return { status: 'pending' };
        default:
          recordPurchase(plan);
          return { status: 'purchased', entitlement: getEntitlement() };
      }
    },
    restore: () => connectToStore().then(getEntitlement),
    currentEntitlement: () => connectToStore().then(getEntitlement),
    subscribe: updates.subscribe,
    setMode(value) {
      mode = value;
    },
    grantPurchase,
    completePendingPurchase() {
      if (account.pendingPlan) {
        grantPurchase(account.pendingPlan);
      }
    },
    revokePurchase() {
      setAccount(EMPTY_STORE_ACCOUNT);
      updates.emit();
    },
  };
}
