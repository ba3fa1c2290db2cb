import { PRO_PLANS, type Entitlement } from '../domain/entitlement';
import type { Billing } from '../services/billing';
import { clock } from './clock';
import NativeBilling from './specs/NativeBilling';
import {
  PRODUCT_IDS,
  SUBSCRIPTION_PLANS,
  toEntitlement,
} from './storePurchases';

async function readEntitlement(): Promise<Entitlement> {
  return toEntitlement(await NativeBilling.getActivePurchases(), clock.now());
}

export const billing: Billing = {
  async getProducts() {
    const storeProducts = await NativeBilling.getProducts(
      SUBSCRIPTION_PLANS.map(plan => PRODUCT_IDS[plan]),
      [PRODUCT_IDS.lifetime],
    );
    return PRO_PLANS.flatMap(plan =>
      storeProducts
        .filter(({ productId }) => productId === PRODUCT_IDS[plan])
        .map(({ displayPrice, priceMicros }) => ({
          plan,
          displayPrice,
          priceMicros,
        })),
    );
  },

  async purchase(plan) {
    const isSubscription = plan !== 'lifetime';
    const status = await NativeBilling.purchase(
      PRODUCT_IDS[plan],
      isSubscription,
    );
    switch (status) {
      case 'purchased': {
        const entitlement = await readEntitlement();
        // The store's list of purchases can lag behind the purchase itself.
        return entitlement.isPro
          ? { status, entitlement }
          : { status: 'pending' };
      }
      case 'pending':
      case 'cancelled':
      case 'refused':
        return { status };
      default:
        throw new Error(`NativeBilling.purchase returned status "${status}".`);
    }
  },

  async restore() {
    await NativeBilling.syncPurchases();
    return readEntitlement();
  },

  currentEntitlement: readEntitlement,

  subscribe(listener) {
    const subscription = NativeBilling.onPurchasesChange(listener);
    return () => subscription.remove();
  },
};
