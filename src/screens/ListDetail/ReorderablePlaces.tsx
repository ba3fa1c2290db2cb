import { memo, useCallback, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList from 'react-native-reorderable-list';
import { scheduleOnRN } from 'react-native-worklets';
import { Text } from '../../components/Text';
import type { Place } from '../../domain/place';
import { GUTTER, SPACING } from '../../theme/tokens';
import { ListPlaceRow, type PlaceHandlers } from './ListPlaceRow';

/** Just after a row's long press, so that until then a swipe scrolls or goes back. */
const PAN_DELAY_MS = 520;
const OPAQUE_CELL = { opacity: 1 };

/** In screen heights. A dragged row disappears once its original position leaves the window. */
const WINDOW_SIZES = { browsing: 3, dragging: 21 };

/** The list renders every mounted cell again whenever its window moves. */
const MemoizedRow = memo(ListPlaceRow);

interface ReorderablePlacesProps extends PlaceHandlers {
  places: Place[];
  header: ReactElement;
}

export function ReorderablePlaces({
  places,
  header,
  ...handlers
}: ReorderablePlacesProps) {
  const { t } = useTranslation();
  const [hasDragged, setHasDragged] = useState(false);
  const panGesture = useMemo(
    () => Gesture.Pan().activateAfterLongPress(PAN_DELAY_MS),
    [],
  );
  const handleDragStart = useCallback(() => {
    'worklet';
    scheduleOnRN(setHasDragged, true);
  }, []);
  return (
    <ReorderableList
      data={places}
      keyExtractor={place => place.id}
      panGesture={panGesture}
      windowSize={hasDragged ? WINDOW_SIZES.dragging : WINDOW_SIZES.browsing}
      onDragStart={handleDragStart}
      shouldUpdateActiveItem
      cellAnimations={OPAQUE_CELL}
      onReorder={({ from, to }) => {
        const place = places[from];
        if (place) {
          handlers.onMove(place.id, to);
        }
      }}
      renderItem={({ item, index }) => (
        <MemoizedRow
          {...handlers}
          place={item}
          index={index}
          isLast={index === places.length - 1}
        />
      )}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListFooterComponent={
        places.length > 1 ? (
          <Text
            variant="caption"
            color="muted"
            align="center"
            style={styles.hint}
          >
            {t('lists.detail.reorderHint')}
          </Text>
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: GUTTER, paddingBottom: SPACING.xs },
  hint: { padding: SPACING.lg },
});
