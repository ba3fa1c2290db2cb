import { memoizeByValue } from './memoize';
import { toMatchKey } from './text';
import type { Visit } from './visit';

export interface DishSummary {
  matchKey: string;
  /** The spelling of the latest visit that has the dish. */
  name: string;
  orderCount: number;
  /** Marked "order again" on any visit. The flag is optional, so its absence revokes nothing. */
  again: boolean;
  lastVisitDate: string;
}

/**
 * Merges the dishes of `visits`, which must be sorted newest first, by match key.
 * The result lists "order again" dishes first, then the most ordered, then the most recent.
 */
export function summarizeDishes(
  visits: readonly Pick<Visit, 'date' | 'dishes'>[],
): DishSummary[] {
  const summariesByKey = new Map<string, DishSummary>();
  // Names repeat across visits, and computing a key is the slowest step.
  const getMatchKey = memoizeByValue(toMatchKey);
  for (const visit of visits) {
    for (const dish of visit.dishes) {
      const matchKey = getMatchKey(dish.name);
      const summary = summariesByKey.get(matchKey) ?? {
        matchKey,
        name: dish.name,
        orderCount: 0,
        again: false,
        lastVisitDate: visit.date,
      };
      summary.orderCount += 1;
      summary.again ||= dish.again;
      summariesByKey.set(matchKey, summary);
    }
  }
  return [...summariesByKey.values()].sort(
    (first, second) =>
      Number(second.again) - Number(first.again) ||
      second.orderCount - first.orderCount,
  );
}
