import { selectVisitCountsByPersonId } from '../../storage/repositories/people';
import type { Diary } from '../diary';

/** Maps each person's id to their number of visits. A person without visits is absent. */
export function getPersonVisitCounts(
  diary: Diary,
): Promise<Map<string, number>> {
  return diary.database.runExclusive(selectVisitCountsByPersonId);
}
