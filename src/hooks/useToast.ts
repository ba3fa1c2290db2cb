import { useContext } from 'react';
import {
  ToastContext,
  type Toasts,
} from '../components/overlays/ToastProvider';

export function useToast(): Toasts {
  const toasts = useContext(ToastContext);
  if (!toasts) {
    throw new Error('useToast was called outside OverlayProvider.');
  }
  return toasts;
}
