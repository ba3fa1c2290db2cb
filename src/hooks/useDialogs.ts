import { useContext } from 'react';
import {
  DialogContext,
  type Dialogs,
} from '../components/overlays/DialogProvider';

export function useDialogs(): Dialogs {
  const dialogs = useContext(DialogContext);
  if (!dialogs) {
    throw new Error('useDialogs was called outside OverlayProvider.');
  }
  return dialogs;
}
