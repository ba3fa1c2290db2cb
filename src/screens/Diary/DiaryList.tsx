import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import type { Ref } from 'react';
import { useBottomInset } from '../../hooks/useBottomInset';
import { GUTTER, SPACING } from '../../theme/tokens';

/** A new row at the top must be visible, not scrolled out of view above the old first row. */
const FIXED_SCROLL_OFFSET = { disabled: true };

interface DiaryListProps<Item> extends FlashListProps<Item> {
  ref?: Ref<FlashListRef<Item>>;
}

/** A virtualized list with the page's gutters that ends above the tab bar. */
export function DiaryList<Item>(listProps: DiaryListProps<Item>) {
  const bottomInset = useBottomInset();
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={FIXED_SCROLL_OFFSET}
      contentContainerStyle={{
        paddingHorizontal: GUTTER,
        paddingBottom: bottomInset + SPACING.xl,
      }}
      {...listProps}
    />
  );
}
