import { getCuisineKey } from './cuisines';
import type { Person } from './person';
import type { Place } from './place';
import { toMatchKey } from './text';
import { getVisitMonth } from './visitDate';

/** The number of visits of one period under each key. A key without visits is absent. */
export interface VisitCounts {
  /** Keyed by local date, `YYYY-MM-DD`. */
  byDay: ReadonlyMap<string, number>;
  byPlaceId: ReadonlyMap<string, number>;
  byPersonId: ReadonlyMap<string, number>;
}

export interface NamedCount {
  name: string;
  count: number;
}

export interface BestMonth {
  /** `YYYY-MM`. */
  month: string;
  visitCount: number;
}

/** Each list is sorted by count, then by name. */
export interface Stats {
  /** Null means all time. */
  year: number | null;
  visitCount: number;
  placeCount: number;
  /** Counts visits. */
  cuisines: NamedCount[];
  /** Counts visits. */
  companions: NamedCount[];
  /** Counts Been places. */
  areas: NamedCount[];
  visitCountsByDay: ReadonlyMap<string, number>;
  visitCountsByMonth: ReadonlyMap<string, number>;
  bestMonth: BestMonth | null;
}

export interface MonthSpending {
  /** `YYYY-MM`. */
  month: string;
  currency: string;
  /** Hundredths of `currency`. */
  spent: number;
  /** The visits that have an amount. */
  visitCount: number;
}

export interface Spending {
  currency: string;
  /** Newest first. */
  months: MonthSpending[];
  totalSpent: number;
  /** The mean of the visits that have an amount in `currency`; null without any. */
  averageSpent: number | null;
  /** The visits whose amount is in another currency. */
  excludedVisitCount: number;
}

function addCount(counts: Map<string, number>, key: string, count: number) {
  counts.set(key, (counts.get(key) ?? 0) + count);
}

/** Adds up the names that share a key, under their first spelling, and sorts the result. */
function rankNames(
  countsByName: ReadonlyMap<string, number>,
  getKey: (name: string) => string,
): NamedCount[] {
  const entriesByKey = new Map<string, NamedCount>();
  countsByName.forEach((count, name) => {
    const key = getKey(name);
    const entry = entriesByKey.get(key) ?? { name, count: 0 };
    entry.count += count;
    entriesByKey.set(key, entry);
  });
  return [...entriesByKey]
    .sort(
      ([firstKey, first], [secondKey, second]) =>
        second.count - first.count || (firstKey < secondKey ? -1 : 1),
    )
    .map(([, entry]) => entry);
}

/** A tie goes to the most recent month. */
function findBestMonth(
  visitCountsByMonth: ReadonlyMap<string, number>,
): BestMonth | null {
  let best: BestMonth | null = null;
  for (const [month, visitCount] of visitCountsByMonth) {
    if (
      !best ||
      visitCount > best.visitCount ||
      (visitCount === best.visitCount && month > best.month)
    ) {
      best = { month, visitCount };
    }
  }
  return best;
}

/** A Been place without a visit has no date, so it counts for all time and for no year. */
function countPlaces(
  year: number | null,
  visitCountsByPlaceId: ReadonlyMap<string, number>,
  places: ReadonlyMap<string, Place>,
) {
  let placeCount = 0;
  const visitCountsByCuisine = new Map<string, number>();
  const placeCountsByArea = new Map<string, number>();
  places.forEach(place => {
    const visitCount = visitCountsByPlaceId.get(place.id);
    const isBeen = place.status === 'been';
    if (visitCount) {
      for (const cuisine of place.cuisines) {
        addCount(visitCountsByCuisine, cuisine, visitCount);
      }
    }
    if (visitCount || (isBeen && year === null)) {
      placeCount += 1;
      if (isBeen && place.areaName) {
        addCount(placeCountsByArea, place.areaName, 1);
      }
    }
  });
  return {
    placeCount,
    cuisines: rankNames(visitCountsByCuisine, getCuisineKey),
    areas: rankNames(placeCountsByArea, toMatchKey),
  };
}

export function summarizeStats(
  year: number | null,
  counts: VisitCounts,
  places: ReadonlyMap<string, Place>,
  people: readonly Person[],
): Stats {
  let visitCount = 0;
  const visitCountsByMonth = new Map<string, number>();
  counts.byDay.forEach((count, day) => {
    visitCount += count;
    addCount(visitCountsByMonth, getVisitMonth(day), count);
  });

  const visitCountsByCompanion = new Map<string, number>();
  for (const person of people) {
    const count = counts.byPersonId.get(person.id);
    if (count) {
      addCount(visitCountsByCompanion, person.name, count);
    }
  }

  return {
    year,
    visitCount,
    ...countPlaces(year, counts.byPlaceId, places),
    companions: rankNames(visitCountsByCompanion, toMatchKey),
    visitCountsByDay: counts.byDay,
    visitCountsByMonth,
    bestMonth: findBestMonth(visitCountsByMonth),
  };
}

/** Amounts are never converted: only those in `currency` are added up. */
export function summarizeSpending(
  entries: readonly MonthSpending[],
  currency: string,
): Spending {
  const sumVisits = (list: readonly MonthSpending[]) =>
    list.reduce((sum, entry) => sum + entry.visitCount, 0);
  const months = entries.filter(entry => entry.currency === currency);
  const totalSpent = months.reduce((sum, entry) => sum + entry.spent, 0);
  const visitCount = sumVisits(months);
  return {
    currency,
    months,
    totalSpent,
    averageSpent: visitCount > 0 ? Math.round(totalSpent / visitCount) : null,
    excludedVisitCount: sumVisits(entries) - visitCount,
  };
}
