import { useCallback, useEffect, useState } from 'react';
import type { Diary } from './diary';
import { useDiary, useDiaryState } from './DiaryContext';

type QueryState<Data> =
  | { status: 'loading' }
  | { status: 'error' }
  | { status: 'success'; data: Data };

export type QueryResult<Data> = QueryState<Data> & { retry: () => void };

/**
 * Runs `query`, and again whenever it or any visit changes, so `query` must be memoized.
 * The previous result stays in place until the next one arrives.
 * Nothing runs while `isEnabled` is false, so that a covered screen skips an expensive query.
 */
export function useVisitQuery<Data>(
  query: (diary: Diary) => Promise<Data>,
  isEnabled = true,
): QueryResult<Data> {
  const diary = useDiary();
  const visitRevision = useDiaryState(state => state.visitRevision);
  const [retryCount, setRetryCount] = useState(0);
  const [queryState, setQueryState] = useState<QueryState<Data>>({
    status: 'loading',
  });

  useEffect(() => {
    if (!isEnabled) {
      return;
    }
    let isCurrent = true;
    const applyState = (nextState: QueryState<Data>) => {
      if (isCurrent) {
        setQueryState(nextState);
      }
    };
    query(diary).then(
      data => applyState({ status: 'success', data }),
      () => applyState({ status: 'error' }),
    );
    return () => {
      isCurrent = false;
    };
  }, [diary, isEnabled, query, visitRevision, retryCount]);

  const retry = useCallback(() => setRetryCount(count => count + 1), []);
  return { ...queryState, retry };
}
