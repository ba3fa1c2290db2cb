import { createContext } from 'react';

interface OverlayStack {
  topOverlayId: string | undefined;
  /** Puts `overlayId` on top of the stack and returns the function that removes it. */
  registerOverlay: (overlayId: string) => () => void;
}

export const OverlayStackContext = createContext<OverlayStack | null>(null);
