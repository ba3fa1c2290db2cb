import { groupByKey } from '../collections';
import type { Place } from '../place';
import { toMatchKey } from '../text';

/** The distinct areas of `places`, each in its first spelling, the one with the most places first. */
export function listAreas(places: readonly Place[]): string[] {
  const areasByKey = new Map<string, { name: string; placeCount: number }>();
  for (const [name, group] of groupByKey(places, place => place.areaName)) {
    if (name !== null) {
      const key = toMatchKey(name);
      const area = areasByKey.get(key) ?? { name, placeCount: 0 };
      area.placeCount += group.length;
      areasByKey.set(key, area);
    }
  }
  return [...areasByKey.values()]
    .sort((first, second) => second.placeCount - first.placeCount)
    .map(area => area.name);
}
