import { useCallback, useEffect, useState } from 'react';
import type { Result } from '../domain/result';
import type { Services } from '../services/services';
import { startBackgroundTasks } from './backgroundTasks';
import type { Diary } from './diary';
import { openDiary, type OpenDiaryError } from './openDiary';

/** Opens the diary and runs its background tasks. `result` is null while it opens. */
export function useDiaryLoader(services: Services) {
  const [result, setResult] = useState<Result<Diary, OpenDiaryError> | null>(
    null,
  );

  const load = useCallback(() => {
    setResult(null);
    void openDiary(services).then(setResult);
  }, [services]);

  useEffect(load, [load]);

  useEffect(
    () => (result?.ok ? startBackgroundTasks(result.value) : undefined),
    [result],
  );

  return { result, retry: load };
}
