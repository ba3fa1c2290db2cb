import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import type { Ref } from 'react';

const FIXED_SCROLL_OFFSET = { disabled: true };

export interface RecyclingListProps<Item> extends FlashListProps<Item> {
  ref?: Ref<FlashListRef<Item>>;
}

/**
 * A FlashList that keeps its scroll offset when `data` changes. By default it would
 * follow its first visible row, which hides a row that is inserted above.
 */
export function RecyclingList<Item>(listProps: RecyclingListProps<Item>) {
  return (
    <FlashList
      maintainVisibleContentPosition={FIXED_SCROLL_OFFSET}
      {...listProps}
    />
  );
}
