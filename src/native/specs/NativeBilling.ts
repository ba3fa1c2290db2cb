import type { CodegenTypes, TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

export type StoreProduct = {
  productId: string;
  displayPrice: string;
  priceMicros: number;
};

export type StorePurchase = {
  productId: string;
  purchaseTimeMs: number;
  /** Null for a one-time product, and always on Android, where the client has no expiry time. */
  expirationTimeMs: number | null;
};

/** Each method rejects when the store cannot be reached. */
export interface Spec extends TurboModule {
  getProducts(
    subscriptionIds: string[],
    oneTimeIds: string[],
  ): Promise<StoreProduct[]>;
  /**
   * Replaces an active subscription when `productId` is another subscription.
   * Resolves to `purchased`, `pending`, `cancelled` or `refused`.
   */
  purchase(productId: string, isSubscription: boolean): Promise<string>;
  /** The completed purchases that grant access now. Finishes or acknowledges each of them. */
  getActivePurchases(): Promise<StorePurchase[]>;
  /** Asks the App Store to refresh its purchases, which can prompt for sign-in. Does nothing on Android. */
  syncPurchases(): Promise<void>;
  readonly onPurchasesChange: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeBilling');
