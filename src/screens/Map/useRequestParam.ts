import { useEffect, useEffectEvent } from 'react';

/** Passes a route parameter that is set to `onRequest`, which must clear it. Waits while `isEnabled` is false. */
export function useRequestParam<Value>(
  value: Value | undefined,
  isEnabled: boolean,
  onRequest: (value: Value) => void,
): void {
  const handleRequest = useEffectEvent(onRequest);
  useEffect(() => {
    if (value !== undefined && isEnabled) {
      handleRequest(value);
    }
  }, [isEnabled, value]);
}
