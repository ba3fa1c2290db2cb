import type { DecideContext } from '../src/domain/decide/filters';
import type { Place } from '../src/domain/place';
import { WICKER_PARK } from './seed';

/** The Been places among `places` are ranked in their order. The device is in Wicker Park. */
export function createDecideContext(places: readonly Place[]): DecideContext {
  return {
    places,
    rankedPlaces: places.filter(place => place.status === 'been'),
    comfortCuisines: ['Pizza'],
    adventurousCuisines: ['Georgian'],
    position: WICKER_PARK,
  };
}
