import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { Visit } from '../../domain/visit';
import type { Diary } from '../../store/diary';
import { useDiary, useDiaryState } from '../../store/DiaryContext';
import { getVisitPage, type VisitPage } from '../../store/queries/visitPages';

interface LoadedVisits extends VisitPage {
  query: string;
}

/** Appends pages to `loadedVisits` until there are `minCount` visits or no more. */
async function loadPages(
  diary: Diary,
  query: string,
  loadedVisits: readonly Visit[],
  minCount: number,
): Promise<LoadedVisits> {
  const visits = [...loadedVisits];
  let page: VisitPage;
  do {
    page = await getVisitPage(diary, query, visits.at(-1));
    visits.push(...page.visits);
  } while (page.hasMore && visits.length < minCount);
  return { query, visits, hasMore: page.hasMore };
}

/**
 * The visits that match `query`, newest first, read a page at a time. The previous result stays
 * until the next one arrives. A changed visit reloads as many as were shown, which keeps the scroll offset.
 */
export function useVisitFeed(query: string) {
  const diary = useDiary();
  const visitRevision = useDiaryState(state => state.visitRevision);
  const [loaded, setLoaded] = useState<LoadedVisits | null>(null);
  const [hasFailed, setHasFailed] = useState(false);
  const pendingRequest = useRef<Promise<LoadedVisits> | null>(null);

  /** Only the latest `request` updates the state. */
  async function applyRequest(request: Promise<LoadedVisits>) {
    pendingRequest.current = request;
    const result = await request.catch(() => null);
    if (pendingRequest.current !== request) {
      return;
    }
    pendingRequest.current = null;
    setHasFailed(result === null);
    if (result) {
      setLoaded(result);
    }
  }

  function reload() {
    const shownCount = loaded?.query === query ? loaded.visits.length : 0;
    void applyRequest(loadPages(diary, query, [], shownCount));
  }

  function loadMore() {
    if (loaded?.hasMore && !pendingRequest.current && !hasFailed) {
      void applyRequest(loadPages(diary, query, loaded.visits, 0));
    }
  }

  const reloadAfterChange = useEffectEvent(reload);
  useEffect(() => reloadAfterChange(), [diary, query, visitRevision]);

  return { loaded, hasFailed, loadMore, retry: reload };
}
