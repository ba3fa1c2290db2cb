import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { OverlayProvider } from '../src/components/overlays/OverlayProvider';

interface OverlayWrapperProps {
  children: ReactNode;
}

/** The Testing Library `wrapper` for a component or hook that opens an overlay. */
export function OverlayWrapper({ children }: OverlayWrapperProps) {
  return (
    <GestureHandlerRootView>
      <OverlayProvider>{children}</OverlayProvider>
    </GestureHandlerRootView>
  );
}
