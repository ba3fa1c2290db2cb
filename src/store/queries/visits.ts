import type { Visit } from '../../domain/visit';
import {
  selectLatestCurrency,
  selectPlaceVisits,
  selectVisit,
} from '../../storage/repositories/visits';
import type { Diary } from '../diary';

export function getVisit(diary: Diary, visitId: string): Promise<Visit | null> {
  return diary.database.runExclusive(connection =>
    selectVisit(connection, visitId),
  );
}

/** Newest first. */
export function getPlaceVisits(
  diary: Diary,
  placeId: string,
): Promise<Visit[]> {
  return diary.database.runExclusive(connection =>
    selectPlaceVisits(connection, placeId),
  );
}

export function getLatestCurrency(diary: Diary): Promise<string | null> {
  return diary.database.runExclusive(selectLatestCurrency);
}
