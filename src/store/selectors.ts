import { isDuplicate } from '../domain/duplicates';
import { memoizeByIdentity } from '../domain/memoize';
import type { Place, PlaceDraft } from '../domain/place';
import { getScore } from '../domain/score';
import type { DiaryData } from './diary';

// Selectors that return an array or a map return the same one until their inputs change.

type Places = DiaryData['places'];
type Ranking = DiaryData['ranking'];

const listPlaces = memoizeByIdentity((places: Places) => [...places.values()]);

const indexRanks = memoizeByIdentity((ranking: Ranking) => {
  const ranks = new Map<string, number>();
  ranking.forEach((placeId, rankIndex) => ranks.set(placeId, rankIndex + 1));
  return ranks;
});

const listRankedPlaces = memoizeByIdentity((places: Places) =>
  memoizeByIdentity((ranking: Ranking) =>
    ranking
      .map(placeId => places.get(placeId))
      .filter(place => place !== undefined),
  ),
);

const listUnrankedPlaces = memoizeByIdentity((places: Places) =>
  memoizeByIdentity((ranking: Ranking) => {
    const ranks = indexRanks(ranking);
    return listPlaces(places).filter(
      place => place.status === 'been' && !ranks.has(place.id),
    );
  }),
);

const listUnpinnedPlaces = memoizeByIdentity((places: Places) =>
  listPlaces(places).filter(place => !place.location),
);

/** In the order in which they were added. */
export function getAllPlaces(state: DiaryData): readonly Place[] {
  return listPlaces(state.places);
}

/** Best first. */
export function getRankedPlaces(state: DiaryData): readonly Place[] {
  return listRankedPlaces(state.places)(state.ranking);
}

/** The Been places that wait to be ranked. */
export function getUnrankedPlaces(state: DiaryData): readonly Place[] {
  return listUnrankedPlaces(state.places)(state.ranking);
}

/** The places that need a pin. */
export function getUnpinnedPlaces(state: DiaryData): readonly Place[] {
  return listUnpinnedPlaces(state.places);
}

/** Maps each ranked place's id to its rank, which starts at 1. */
export function getRanks(state: DiaryData): ReadonlyMap<string, number> {
  return indexRanks(state.ranking);
}

export function getPlaceRank(state: DiaryData, placeId: string): number | null {
  return getRanks(state).get(placeId) ?? null;
}

export function getPlaceScore(
  state: DiaryData,
  placeId: string,
): number | null {
  const rank = getPlaceRank(state, placeId);
  return rank === null ? null : getScore(rank, state.ranking.length);
}

export function requirePlace(state: DiaryData, placeId: string): Place {
  const place = state.places.get(placeId);
  if (!place) {
    throw new Error(`No place has placeId "${placeId}".`);
  }
  return place;
}

/** The saved place that `draft` duplicates, other than the one being edited. */
export function findDuplicatePlace(
  state: DiaryData,
  draft: PlaceDraft,
  editedPlaceId: string | null = null,
): Place | null {
  return (
    getAllPlaces(state).find(
      place => place.id !== editedPlaceId && isDuplicate(place, draft),
    ) ?? null
  );
}
