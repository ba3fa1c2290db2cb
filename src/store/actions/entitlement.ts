import type { Entitlement, ProPlan } from '../../domain/entitlement';
import type { PurchaseOutcome } from '../../services/billing';
import { replaceEntitlement } from '../../storage/repositories/entitlement';
import { commitChange } from '../commitChange';
import type { Diary } from '../diary';

export async function saveEntitlement(
  diary: Diary,
  entitlement: Entitlement,
): Promise<void> {
  await commitChange(diary, async ({ connection }) => {
    await replaceEntitlement(connection, entitlement);
    return { entitlement: true };
  });
}

/**
 * Caches the app store's answer, unless a purchase was saved or the device went offline
 * while the request was in flight. Rejects and changes nothing if the store fails.
 */
export async function refreshEntitlement(diary: Diary): Promise<void> {
  const entitlementAtRequest = diary.store.getState().entitlement;
  const entitlement = await diary.services.billing.currentEntitlement();
  await commitChange(diary, async ({ connection, state }) => {
    if (state.entitlement !== entitlementAtRequest || !state.isOnline) {
      return { entitlement: false };
    }
    await replaceEntitlement(connection, entitlement);
    return { entitlement: true };
  });
}

/** A paid purchase applies even if the database rejects the write; the next refresh caches it. */
async function grantEntitlement(
  diary: Diary,
  entitlement: Entitlement,
): Promise<void> {
  try {
    await saveEntitlement(diary, entitlement);
  } catch {
    diary.store.setState({ entitlement });
  }
}

/** Rejects if the app store cannot be reached. */
export async function purchasePlan(
  diary: Diary,
  plan: ProPlan,
): Promise<PurchaseOutcome['status']> {
  const outcome = await diary.services.billing.purchase(plan);
  if (outcome.status === 'purchased') {
    await grantEntitlement(diary, outcome.entitlement);
  }
  return outcome.status;
}

/** Resolves to whether the app store has a purchase. Never revokes, and rejects if the store cannot be reached. */
export async function restorePurchases(diary: Diary): Promise<boolean> {
  const entitlement = await diary.services.billing.restore();
  if (entitlement.isPro) {
    await grantEntitlement(diary, entitlement);
  }
  return entitlement.isPro;
}
