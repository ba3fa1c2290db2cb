import { isProActive } from '../domain/entitlement';
import { useServices } from '../services/ServicesContext';
import { useDiaryState } from './DiaryContext';

export function useIsPro(): boolean {
  const { clock } = useServices();
  return useDiaryState(state => isProActive(state.entitlement, clock.now()));
}
