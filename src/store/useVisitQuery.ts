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
 */
export function useVisitQuery<Data>(
  query: (diary: Diary) => Promise<Data>,
): QueryResult<Data> {
  const diary = useDiary();
  const visitRevision = useDiaryState(state => state.visitRevision);
  const [retryCount, setRetryCount] = useState(0);
  const [queryState, setQueryState] = useState<QueryState<Data>>({
    status: 'loading',
  });

  useEffect(() => {
    let isCurrent = true;
    const settle = (nextState: QueryState<Data>) => {
      if (isCurrent) {
        setQueryState(nextState);
      }
    };
    query(diary).then(
      data => settle({ status: 'success', data }),
      () => settle({ status: 'error' }),
    );
    return () => {
      isCurrent = false;
    };
  }, [diary, query, visitRevision, retryCount]);

  const retry = useCallback(() => setRetryCount(count => count + 1), []);
  return { ...queryState, retry };
}
