import type { ProPlan } from '../domain/entitlement';
import { useDiaryState } from './DiaryContext';
import { useIsPro } from './useIsPro';

/** Returns null on the free tier and after a lapse. */
export function useActivePlan(): ProPlan | null {
  const plan = useDiaryState(state => state.entitlement?.product ?? null);
  return useIsPro() ? plan : null;
}
