import { filterPlaces } from './filterPlaces';
import type { Place } from './place';

const MAX_NOTABLE_CUISINE_RANK = 3;

/** The rank of `place` within its first cuisine, if it is near the top and ranks above another place. */
export function findCuisineRank(rankedPlaces: readonly Place[], place: Place) {
  const [cuisine] = place.cuisines;
  if (!cuisine) {
    return null;
  }
  const peers = filterPlaces(rankedPlaces, { cuisines: [cuisine] });
  const rank = peers.indexOf(place) + 1;
  const isNotable = rank <= MAX_NOTABLE_CUISINE_RANK && rank < peers.length;
  return isNotable ? { cuisine, rank } : null;
}
