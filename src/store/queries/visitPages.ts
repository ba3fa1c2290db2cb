import { toSearchTerms } from '../../domain/text';
import type { Visit } from '../../domain/visit';
import {
  selectLatestPlaceVisit,
  selectVisitCountsByMonth,
  selectVisitPage,
  type VisitCursor,
  type VisitPage,
} from '../../storage/repositories/visitPages';
import type { Diary } from '../diary';

export type { VisitPage };

/** The next page after `cursor`, newest first, of the visits whose dishes and note match `query`. A blank `query` matches every visit. */
export function getVisitPage(
  diary: Diary,
  query: string,
  cursor?: VisitCursor,
): Promise<VisitPage> {
  return diary.database.runExclusive(connection =>
    selectVisitPage(connection, toSearchTerms(query), cursor),
  );
}

/** Keyed by `YYYY-MM`. */
export function getVisitCountsByMonth(
  diary: Diary,
): Promise<Map<string, number>> {
  return diary.database.runExclusive(selectVisitCountsByMonth);
}

export function getLatestPlaceVisit(
  diary: Diary,
  placeId: string,
): Promise<Visit | null> {
  return diary.database.runExclusive(connection =>
    selectLatestPlaceVisit(connection, placeId),
  );
}
