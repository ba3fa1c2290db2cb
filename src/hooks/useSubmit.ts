import { useLayoutEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from './useToast';

/**
 * Wraps `action` so that a call is ignored until the previous call's outcome is rendered, and a
 * rejection shows `failureMessage` (by default, that nothing was saved) until the next call.
 */
export function useSubmit<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
  failureMessage?: string,
) {
  const { t } = useTranslation();
  const { showToast, hideToast } = useToast();
  const [isBusy, setIsBusy] = useState(false);
  const [settledCount, setSettledCount] = useState(0);
  // State alone would let through a second tap that arrives before the next render.
  const isLocked = useRef(false);
  const hasFailed = useRef(false);

  // Until this render, the control of a finished action is still on the screen.
  useLayoutEffect(() => {
    isLocked.current = false;
  }, [settledCount]);

  async function runAction(args: Args) {
    isLocked.current = true;
    setIsBusy(true);
    const message = failureMessage ?? t('common.saveFailed');
    if (hasFailed.current) {
      hasFailed.current = false;
      hideToast(message);
    }
    try {
      await action(...args);
    } catch {
      hasFailed.current = true;
      showToast(message, { tone: 'error' });
    } finally {
      setIsBusy(false);
      setSettledCount(count => count + 1);
    }
  }

  const submit = (...args: Args) => {
    if (!isLocked.current) {
      void runAction(args);
    }
  };

  return { submit, isBusy };
}
