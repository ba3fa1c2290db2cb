import {
  summarizeDishes,
  type DishSummary,
} from '../../../domain/summarizeDishes';
import type { Visit } from '../../../domain/visit';
import type { DetailTab } from './DetailTabs';

export type TabRow =
  | { type: 'visit'; key: string; visit: Visit; isLast: boolean }
  | { type: 'dish'; key: string; dish: DishSummary };

/** The virtualized rows of `tab`. About is one short view, so it has none. */
export function createTabRows(
  tab: DetailTab,
  visits: readonly Visit[],
): TabRow[] {
  switch (tab) {
    case 'visits':
      return visits.map((visit, index) => ({
        type: 'visit',
        key: visit.id,
        visit,
        isLast: index === visits.length - 1,
      }));
    case 'dishes':
      return summarizeDishes(visits).map(dish => ({
        type: 'dish',
        key: dish.matchKey,
        dish,
      }));
    case 'about':
      return [];
  }
}
