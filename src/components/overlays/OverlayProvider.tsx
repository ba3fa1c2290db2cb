import { PortalHost, PortalProvider } from '@gorhom/portal';
import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DialogProvider } from './DialogProvider';
import { OverlayStackContext } from './OverlayStackContext';
import { ToastProvider } from './ToastProvider';

interface OverlayProviderProps {
  children: ReactNode;
}

/**
 * Hosts dialogs, sheets and toasts above `children`. Overlay content sees only
 * the contexts that enclose this provider, not its screen's navigation or route.
 */
export function OverlayProvider({ children }: OverlayProviderProps) {
  const [overlayIds, setOverlayIds] = useState<string[]>([]);
  const topOverlayId = overlayIds.at(-1);

  const registerOverlay = useCallback((overlayId: string) => {
    setOverlayIds(ids => [...ids, overlayId]);
    return () => setOverlayIds(ids => ids.filter(id => id !== overlayId));
  }, []);

  const stack = useMemo(
    () => ({ topOverlayId, registerOverlay }),
    [topOverlayId, registerOverlay],
  );

  return (
    <OverlayStackContext value={stack}>
      <PortalProvider shouldAddRootHost={false}>
        <ToastProvider>
          <DialogProvider>
            <View
              collapsable={false}
              aria-hidden={topOverlayId !== undefined}
              style={styles.content}
            >
              {children}
            </View>
            <PortalHost name="root" />
          </DialogProvider>
        </ToastProvider>
      </PortalProvider>
    </OverlayStackContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
