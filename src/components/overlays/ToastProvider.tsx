import { createContext, useMemo, useState, type ReactNode } from 'react';
import { useTimeout } from '../../hooks/useTimeout';
import { Toast, type ToastOptions } from './Toast';

const SHORT_TIMEOUT_MS = 3000;
/** For a toast that reports an error or offers an action. */
const LONG_TIMEOUT_MS = 6000;

export interface Toasts {
  /** Replaces the visible toast, if there is one. */
  showToast: (message: string, options?: ToastOptions) => void;
  /** Hides the visible toast if it shows `message`. */
  hideToast: (message: string) => void;
}

export const ToastContext = createContext<Toasts | null>(null);

interface ToastProviderProps {
  children: ReactNode;
}

export function ToastProvider({ children }: ToastProviderProps) {
  const [toast, setToast] = useState<
    (ToastOptions & { message: string }) | null
  >(null);

  const toasts = useMemo<Toasts>(
    () => ({
      showToast: (message, options) => setToast({ ...options, message }),
      hideToast: message =>
        setToast(current => (current?.message === message ? null : current)),
    }),
    [],
  );

  const timeoutMs =
    toast?.tone === 'error' || toast?.action
      ? LONG_TIMEOUT_MS
      : SHORT_TIMEOUT_MS;
  useTimeout(toast, timeoutMs, () => setToast(null));

  return (
    <ToastContext value={toasts}>
      {children}
      {toast && (
        <Toast key={toast.message} {...toast} onClose={() => setToast(null)} />
      )}
    </ToastContext>
  );
}
