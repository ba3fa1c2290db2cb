import { useEffect, useRef, useState } from 'react';

/** Longer than the double-tap interval of both platforms. */
const LOCK_DURATION_MS = 500;

/**
 * Makes a double tap count once, even if the first tap replaces the control under the finger:
 * `runOnce` runs an action, then ignores every call while `isLocked`.
 */
export function useTapGuard() {
  const [isLocked, setIsLocked] = useState(false);
  // State alone would let through a second tap that arrives before the next render.
  const unlockTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(unlockTimer.current), []);

  function runOnce(action: () => void) {
    if (unlockTimer.current !== undefined) {
      return;
    }
    setIsLocked(true);
    unlockTimer.current = setTimeout(() => {
      unlockTimer.current = undefined;
      setIsLocked(false);
    }, LOCK_DURATION_MS);
    action();
  }

  return { isLocked, runOnce };
}
