import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from './useToast';

/**
 * Wraps `action` so that a call made while it is running is ignored, and a
 * rejection shows `failureMessage` (by default, that nothing was saved).
 */
export function useSubmit<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
  failureMessage?: string,
) {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const [isBusy, setIsBusy] = useState(false);
  // State alone would let through a second tap that arrives before the next render.
  const isRunning = useRef(false);

  async function runAction(args: Args) {
    isRunning.current = true;
    setIsBusy(true);
    try {
      await action(...args);
    } catch {
      showToast(failureMessage ?? t('common.saveFailed'), { tone: 'error' });
    } finally {
      isRunning.current = false;
      setIsBusy(false);
    }
  }

  const submit = (...args: Args) => {
    if (!isRunning.current) {
      void runAction(args);
    }
  };

  return { submit, isBusy };
}
