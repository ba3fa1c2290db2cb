import {
  createRecapCards,
  MAX_TOP_PLACE_PHOTO_COUNT,
  type Recap,
  type TopPlace,
} from '../../domain/recap';
import {
  summarizeSpending,
  summarizeStats,
  type Spending,
  type Stats,
  type VisitCounts,
} from '../../domain/stats';
import type { SqlConnection } from '../../services/database';
import {
  selectMonthSpending,
  selectNewPlaceIds,
  selectVisitCounts,
  selectVisitYears,
  selectYearPhotoFileNames,
} from '../../storage/repositories/statistics';
import type { Diary, DiaryData } from '../diary';
import { getRankedPlaces } from '../selectors';

/** The years that have a visit, newest first. */
export function getVisitYears(diary: Diary): Promise<number[]> {
  return diary.database.runExclusive(selectVisitYears);
}

/** A null `year` means all time. A screen passes `places` and `people` so that its query depends on them. */
export async function getStats(
  diary: Diary,
  year: number | null,
  {
    places,
    people,
  }: Pick<DiaryData, 'places' | 'people'> = diary.store.getState(),
): Promise<Stats> {
  const counts = await diary.database.runExclusive(connection =>
    selectVisitCounts(connection, year),
  );
  return summarizeStats(year, counts, places, people);
}

/** A null `year` means all time. */
export async function getSpending(
  diary: Diary,
  year: number | null,
  currency: string,
): Promise<Spending> {
  const entries = await diary.database.runExclusive(connection =>
    selectMonthSpending(connection, year),
  );
  return summarizeSpending(entries, currency);
}

/** The highest-ranked place that was visited in `year`. */
async function findTopPlace(
  connection: SqlConnection,
  state: DiaryData,
  year: number,
  counts: VisitCounts,
): Promise<TopPlace | null> {
  const rankedPlaces = getRankedPlaces(state);
  const place = rankedPlaces.find(({ id }) => counts.byPlaceId.has(id));
  if (!place) {
    return null;
  }
  return {
    place,
    rank: rankedPlaces.indexOf(place) + 1,
    rankedPlaceCount: rankedPlaces.length,
    visitCount: counts.byPlaceId.get(place.id) ?? 0,
    photoFileNames: await selectYearPhotoFileNames(
      connection,
      place.id,
      year,
      MAX_TOP_PLACE_PHOTO_COUNT,
    ),
  };
}

export function getRecap(diary: Diary, year: number): Promise<Recap> {
  return diary.database.runExclusive(async connection => {
    const state = diary.store.getState();
    const counts = await selectVisitCounts(connection, year);
    const newPlaceIds = await selectNewPlaceIds(connection, year);
    const cards = createRecapCards(
      summarizeStats(year, counts, state.places, state.people),
      newPlaceIds.flatMap(placeId => state.places.get(placeId) ?? []),
      await findTopPlace(connection, state, year, counts),
    );
    return { year, cards };
  });
}
