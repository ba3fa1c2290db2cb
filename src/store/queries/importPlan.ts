import type { ImportedPlace } from '../../domain/importing/types';
import { planImport, type ImportEntry } from '../../domain/planImport';
import { getVisitDay, toVisitDate } from '../../domain/visitDate';
import type { SqlConnection } from '../../services/database';
import { selectVisitDaysByPlaceId } from '../../storage/repositories/visits';
import type { Diary } from '../diary';
import { getAllPlaces } from '../selectors';

/** For a caller that already holds the connection. */
export async function readImportPlan(
  diary: Diary,
  connection: SqlConnection,
  places: readonly ImportedPlace[],
): Promise<ImportEntry[]> {
  const state = diary.store.getState();
  return planImport(places, {
    places: getAllPlaces(state),
    lists: state.lists,
    visitDaysByPlaceId: await selectVisitDaysByPlaceId(connection),
    today: getVisitDay(toVisitDate(diary.services.clock.now())),
  });
}

export function getImportPlan(
  diary: Diary,
  places: readonly ImportedPlace[],
): Promise<ImportEntry[]> {
  return diary.database.runExclusive(connection =>
    readImportPlan(diary, connection, places),
  );
}
