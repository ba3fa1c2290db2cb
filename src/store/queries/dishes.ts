import { summarizeDishes } from '../../domain/summarizeDishes';
import type { Diary } from '../diary';
import { getPlaceVisits } from './visits';

/** By place id, the most ordered dish that is marked "order again". */
export async function getOrderAgainDishNames(
  diary: Diary,
  placeIds: readonly string[],
): Promise<Map<string, string>> {
  const dishNames = new Map<string, string>();
  for (const placeId of placeIds) {
    const [dish] = summarizeDishes(await getPlaceVisits(diary, placeId));
    if (dish?.again) {
      dishNames.set(placeId, dish.name);
    }
  }
  return dishNames;
}
