import type { Visit } from '../../domain/visit';
import {
  createDateCondition,
  selectLatestCurrency,
  selectLatestPlaceVisit,
  selectPlaceVisits,
  selectVisit,
  selectVisits,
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

export function getLatestPlaceVisit(
  diary: Diary,
  placeId: string,
): Promise<Visit | null> {
  return diary.database.runExclusive(connection =>
    selectLatestPlaceVisit(connection, placeId),
  );
}

/** The visits whose local date is `day`, `YYYY-MM-DD`, newest first. */
export function getDayVisits(diary: Diary, day: string): Promise<Visit[]> {
  return diary.database.runExclusive(connection =>
    selectVisits(connection, createDateCondition(day)),
  );
}
