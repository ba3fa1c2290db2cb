import type { Entitlement, ProPlan } from '../domain/entitlement';
import type { Unsubscribe } from './device';

export interface Product {
  plan: ProPlan;
  /** The price as the app store formats it, such as `$19.99`. */
  displayPrice: string;
  /** Millionths of the currency unit. */
  priceMicros: number;
}

export type PurchaseOutcome =
  | { status: 'purchased'; entitlement: Entitlement }
  | { status: 'pending' | 'cancelled' | 'refused' };

/** Each method rejects when the app store cannot be reached. */
export interface Billing {
  getProducts(): Promise<Product[]>;
  purchase(plan: ProPlan): Promise<PurchaseOutcome>;
  /** Re-reads the store's purchases, and may ask the user to sign in. */
  restore(): Promise<Entitlement>;
  /** Never prompts. */
  currentEntitlement(): Promise<Entitlement>;
  /** Calls `listener` when a pending purchase completes, or a plan is renewed or revoked. */
  subscribe(listener: () => void): Unsubscribe;
}
