import { useEffect, useState } from 'react';
import {
  Keyboard,
  Platform,
  View,
  type KeyboardEvent,
  type ViewProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

function getKeyboardHeight(): number {
  return Keyboard.isVisible() ? (Keyboard.metrics()?.height ?? 0) : 0;
}

/** The height of the window that the keyboard covers. Only iOS emits the `Will` events. */
function useKeyboardOverlap(): number {
  const insets = useSafeAreaInsets();
  const [height, setHeight] = useState(getKeyboardHeight);

  useEffect(() => {
    function animateHeight(event: KeyboardEvent, newHeight: number) {
      Keyboard.scheduleLayoutAnimation(event);
      setHeight(newHeight);
    }
    const subscriptions = [
      Keyboard.addListener('keyboardWillShow', event =>
        animateHeight(event, event.endCoordinates.height),
      ),
      Keyboard.addListener('keyboardWillHide', event =>
        animateHeight(event, 0),
      ),
      Keyboard.addListener('keyboardDidShow', event =>
        setHeight(event.endCoordinates.height),
      ),
      Keyboard.addListener('keyboardDidHide', () => setHeight(0)),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);

  // Android's height excludes the navigation bar below the keyboard.
  return Platform.OS === 'android' && height > 0
    ? height + insets.bottom
    : height;
}

interface KeyboardInsetViewProps extends ViewProps {
  /** The distance from the bottom of the window that the content already keeps clear. */
  bottomOffset: number;
}

/**
 * Pads its content to end above the keyboard, for which neither iOS nor an edge-to-edge Android
 * window makes room. Unlike KeyboardAvoidingView, it also works if it mounts while the keyboard is open.
 */
export function KeyboardInsetView({
  bottomOffset,
  style,
  ...viewProps
}: KeyboardInsetViewProps) {
  const paddingBottom = Math.max(0, useKeyboardOverlap() - bottomOffset);
  return <View {...viewProps} style={[style, { paddingBottom }]} />;
}
