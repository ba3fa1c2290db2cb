import { isProActive, type ProFeature } from '../domain/entitlement';
import type { Diary } from './diary';

export function assertPro({ services, store }: Diary, feature: ProFeature) {
  if (!isProActive(store.getState().entitlement, services.clock.now())) {
    throw new Error(`feature "${feature}" requires Pro.`);
  }
}
