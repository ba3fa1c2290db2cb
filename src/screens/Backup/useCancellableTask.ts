import { useRef, useState } from 'react';
import { useToast } from '../../hooks/useToast';
import type { ProgressListener } from '../../services/files';

export interface TaskProgress {
  percent: number;
  /** True from `cancel` until the task has stopped and cleaned up. */
  isCancelling: boolean;
  cancel: () => void;
}

/** Runs one task at a time. A task that the user cancels shows `cancelledMessage` and resolves to null. */
export function useCancellableTask(cancelledMessage: string) {
  const { showToast, hideToast } = useToast();
  const [percent, setPercent] = useState(0);
  const [isCancelling, setIsCancelling] = useState(false);
  const controller = useRef<AbortController | null>(null);

  async function runTask<Value>(
    task: (onProgress: ProgressListener, signal: AbortSignal) => Promise<Value>,
  ): Promise<Value | null> {
    controller.current = new AbortController();
    const { signal } = controller.current;
    hideToast(cancelledMessage);
    setPercent(0);
    setIsCancelling(false);
    try {
      // Whole percents limit the renders, however many files report.
      return await task(
        fraction => setPercent(Math.floor(fraction * 100)),
        signal,
      );
    } catch (error) {
      if (!signal.aborted) {
        throw error;
      }
      showToast(cancelledMessage);
      return null;
    }
  }

  function cancel() {
    controller.current?.abort();
    setIsCancelling(true);
  }

  const progress: TaskProgress = { percent, isCancelling, cancel };
  return { progress, runTask };
}
