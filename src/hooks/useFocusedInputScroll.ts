import { useEffect, useRef, type RefObject } from 'react';
import {
  Keyboard,
  TextInput,
  type HostInstance,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  type ScrollView,
} from 'react-native';
import { SPACING } from '../theme/tokens';

/** Leaves room for the error message below a field. */
const INPUT_MARGIN = SPACING.xxl;

/**
 * Scrolls the focused input into view once the keyboard has shortened the
 * scroll view, which iOS does not do. Returns the scroll view's `onScroll`.
 */
export function useFocusedInputScroll(scrollRef: RefObject<ScrollView | null>) {
  const scrollOffset = useRef(0);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      const scrollView = scrollRef.current;
      const viewport = scrollView?.getNativeScrollRef();
      // The declared type omits the null that is returned when no input has focus.
      const input =
        TextInput.State.currentlyFocusedInput() as HostInstance | null;
      // The input can belong to an overlay or to another screen in the stack.
      if (!scrollView || !input || !viewport?.contains(input)) {
        return;
      }
      const overlap =
        input.getBoundingClientRect().bottom +
        INPUT_MARGIN -
        viewport.getBoundingClientRect().bottom;
      if (overlap > 0) {
        scrollView.scrollTo({ y: scrollOffset.current + overlap });
      }
    });
    return () => subscription.remove();
  }, [scrollRef]);

  return (event: NativeSyntheticEvent<NativeScrollEvent>) => {
    scrollOffset.current = event.nativeEvent.contentOffset.y;
  };
}
