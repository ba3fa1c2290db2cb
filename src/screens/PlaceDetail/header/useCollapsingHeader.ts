import { useRef, useState } from 'react';
import {
  useWindowDimensions,
  type LayoutChangeEvent,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CARD_OVERLAP, COVER_HEIGHT, TOP_BAR_HEIGHT } from './metrics';

/** The scroll offset at which the header card reaches the top bar. */
const COVER_HIDDEN_OFFSET = COVER_HEIGHT - CARD_OVERLAP - TOP_BAR_HEIGHT;
const NAME_HIDDEN_OFFSET = COVER_HIDDEN_OFFSET + 40;

/** Tracks which parts of the header have scrolled under the top bar. */
export function useCollapsingHeader() {
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const [headerHeight, setHeaderHeight] = useState(windowHeight);
  const [isCoverHidden, setIsCoverHidden] = useState(false);
  const [isNameHidden, setIsNameHidden] = useState(false);
  const [areTabsPinned, setAreTabsPinned] = useState(false);
  const scrollOffsetRef = useRef(0);
  const topBarBottom = insets.top + TOP_BAR_HEIGHT;
  const pinnedOffset = headerHeight - topBarBottom;

  function updatePinnedTabs(height: number) {
    // Scroll views round their offset to physical pixels.
    const offset = scrollOffsetRef.current;
    setAreTabsPinned(offset > 0 && offset >= height - topBarBottom - 1);
  }

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    setHeaderHeight(layout.height);
    updatePinnedTabs(layout.height);
  }

  function handleScroll(event: NativeSyntheticEvent<NativeScrollEvent>) {
    const offset = event.nativeEvent.contentOffset.y;
    setIsCoverHidden(offset >= COVER_HIDDEN_OFFSET);
    setIsNameHidden(offset >= NAME_HIDDEN_OFFSET);
    scrollOffsetRef.current = offset;
    updatePinnedTabs(headerHeight);
  }

  return {
    isCoverHidden,
    isNameHidden,
    areTabsPinned,
    /** The scroll offset at which the tabs reach the top bar. */
    pinnedOffset,
    /** Keeps the tabs pinned after switching to a tab with little content. */
    minContentHeight: pinnedOffset + windowHeight,
    handleScroll,
    /** Measures the view that holds everything above the tabs. */
    handleLayout,
  };
}
