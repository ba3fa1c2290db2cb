import { Portal } from '@gorhom/portal';
import { useContext, useEffect, useId, type ReactNode } from 'react';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAndroidBackButton } from '../../hooks/useAndroidBackButton';
import { useAnimatedNumber } from '../../hooks/useAnimatedNumber';
import { useTheme } from '../../theme/ThemeProvider';
import { KeyboardInsetView } from '../KeyboardInsetView';
import { OverlayStackContext } from './OverlayStackContext';

interface OverlayProps {
  onClose: () => void;
  /** Whether a tap outside the content calls `onClose`. */
  closesOnBackdropPress?: boolean;
  children: ReactNode;
}

/** A modal layer over a dimmed app, open for as long as it is mounted. */
export function Overlay({
  onClose,
  closesOnBackdropPress = true,
  children,
}: OverlayProps) {
  const stack = useContext(OverlayStackContext);
  if (!stack) {
    throw new Error('Overlay was rendered outside OverlayProvider.');
  }
  const { topOverlayId, registerOverlay } = stack;
  const insets = useSafeAreaInsets();
  const overlayId = useId();
  const isTopmost = topOverlayId === overlayId;

  useEffect(() => {
    Keyboard.dismiss();
    return registerOverlay(overlayId);
  }, [overlayId, registerOverlay]);

  useAndroidBackButton(onClose, isTopmost);

  return (
    <Portal>
      <View
        // The portal host renders an unkeyed array of these views.
        key={overlayId}
        collapsable={false}
        aria-hidden={!isTopmost}
        onAccessibilityEscape={onClose}
        style={StyleSheet.absoluteFill}
      >
        <Backdrop
          onPress={closesOnBackdropPress ? onClose : Keyboard.dismiss}
        />
        <KeyboardInsetView bottomOffset={insets.bottom} style={styles.content}>
          {children}
        </KeyboardInsetView>
      </View>
    </Portal>
  );
}

interface BackdropProps {
  onPress: () => void;
}

function Backdrop({ onPress }: BackdropProps) {
  const { colors } = useTheme();
  const opacity = useAnimatedNumber(1);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      aria-hidden
      style={[
        StyleSheet.absoluteFill,
        { backgroundColor: colors.scrim },
        fadeStyle,
      ]}
    >
      <Pressable tabIndex={-1} onPress={onPress} style={styles.backdrop} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, pointerEvents: 'box-none' },
  backdrop: { flex: 1 },
});
