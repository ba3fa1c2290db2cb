import { useState } from 'react';

/** `reportProgress` takes a fraction and renders once per whole percent, however many files report. */
export function useProgress() {
  const [percent, setPercent] = useState(0);
  const reportProgress = (fraction: number) =>
    setPercent(Math.floor(fraction * 100));
  return { percent, reportProgress };
}
