import { useEffect, useEffectEvent } from 'react';

/** Calls `onTimeout` once `value` has been unchanged for `delayMs`. A null `value` cancels the timer. */
export function useTimeout<Value>(
  value: Value | null,
  delayMs: number,
  onTimeout: (value: Value) => void,
): void {
  const handleTimeout = useEffectEvent(onTimeout);
  useEffect(() => {
    if (value === null) {
      return;
    }
    const timer = setTimeout(() => handleTimeout(value), delayMs);
    return () => clearTimeout(timer);
  }, [delayMs, value]);
}
