import { groupByKey } from '../collections';
import type { Place } from '../place';
import { removeDuplicateNames } from '../text';

/** The distinct areas of `places`, the most common first. */
export function listAreas(places: readonly Place[]): string[] {
  const spellings = [...groupByKey(places, place => place.areaName)]
    .sort(([, first], [, second]) => second.length - first.length)
    .flatMap(([areaName]) => areaName ?? []);
  return removeDuplicateNames(spellings);
}
