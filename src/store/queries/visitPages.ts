import { matchPlaceNames } from '../../domain/searchPlaces';
import { toSearchTerms } from '../../domain/text';
import {
  selectVisitPage,
  type VisitCursor,
  type VisitPage,
} from '../../storage/repositories/visitPages';
import type { Diary } from '../diary';
import { getAllPlaces } from '../selectors';

export type { VisitPage };

/**
 * The next page after `cursor`, newest first, of the visits whose dishes and note match `query`,
 * which can also name their place. A blank `query` matches every visit.
 */
export function getVisitPage(
  diary: Diary,
  query: string,
  cursor?: VisitCursor,
): Promise<VisitPage> {
  const terms = toSearchTerms(query);
  // A single term has to be in the visit itself, so no name can add a result.
  const places = terms.length > 1 ? getAllPlaces(diary.store.getState()) : [];
  const matches = matchPlaceNames(places, terms);
  return diary.database.runExclusive(connection =>
    selectVisitPage(connection, matches, cursor),
  );
}
