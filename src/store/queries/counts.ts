import type { DiaryCounts } from '../../domain/backup/dump';
import {
  selectDiaryCounts,
  selectVisitCountsByMonth,
  selectVisitCountsByPersonId,
} from '../../storage/repositories/counts';
import type { Diary } from '../diary';

export function getDiaryCounts(diary: Diary): Promise<DiaryCounts> {
  return diary.database.runExclusive(selectDiaryCounts);
}

/** Maps each person's id to their number of visits. A person without visits is absent. */
export function getPersonVisitCounts(
  diary: Diary,
): Promise<Map<string, number>> {
  return diary.database.runExclusive(selectVisitCountsByPersonId);
}

/** Keyed by `YYYY-MM`. */
export function getVisitCountsByMonth(
  diary: Diary,
): Promise<Map<string, number>> {
  return diary.database.runExclusive(selectVisitCountsByMonth);
}
