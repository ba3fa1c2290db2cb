import { createDefaultSettings } from '../domain/settings';
import type { SqlConnection } from '../services/database';
import type { DeviceLocale } from '../services/device';
import { selectEntitlement } from '../storage/repositories/entitlement';
import { selectLists } from '../storage/repositories/lists';
import { selectPeople } from '../storage/repositories/people';
import { selectAllPlaces } from '../storage/repositories/places';
import { selectRanking } from '../storage/repositories/ranking';
import { selectSettings } from '../storage/repositories/settings';
import type { DiaryData } from './diary';

export async function loadDiaryData(
  connection: SqlConnection,
  locale: DeviceLocale,
): Promise<DiaryData> {
  const places = await selectAllPlaces(connection);
  return {
    places: new Map(places.map(place => [place.id, place])),
    ranking: await selectRanking(connection),
    people: await selectPeople(connection),
    lists: await selectLists(connection),
    settings: await selectSettings(
      connection,
      createDefaultSettings(locale.getCurrency()),
    ),
    entitlement: await selectEntitlement(connection),
  };
}
