import {
  RecyclingList,
  type RecyclingListProps,
} from '../../components/RecyclingList';
import { useBottomInset } from '../../hooks/useBottomInset';
import { GUTTER, SPACING } from '../../theme/tokens';

/** A virtualized list with the page's gutters that ends above the tab bar. */
export function DiaryList<Item>(listProps: RecyclingListProps<Item>) {
  const bottomInset = useBottomInset();
  return (
    <RecyclingList
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{
        paddingHorizontal: GUTTER,
        paddingBottom: bottomInset + SPACING.xl,
      }}
      {...listProps}
    />
  );
}
