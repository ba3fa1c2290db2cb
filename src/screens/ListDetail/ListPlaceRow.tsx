import { faAnglesUp } from '@fortawesome/free-solid-svg-icons/faAnglesUp';
import { faArrowDown } from '@fortawesome/free-solid-svg-icons/faArrowDown';
import { faArrowUp } from '@fortawesome/free-solid-svg-icons/faArrowUp';
import { faCircleMinus } from '@fortawesome/free-solid-svg-icons/faCircleMinus';
import { faEllipsisVertical } from '@fortawesome/free-solid-svg-icons/faEllipsisVertical';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsActive, useReorderableDrag } from 'react-native-reorderable-list';
import { IconButton } from '../../components/IconButton';
import { ActionSheet } from '../../components/overlays/ActionSheet';
import { PlaceRow } from '../../components/PlaceRow';
import type { Place } from '../../domain/place';
import { useLargeText } from '../../hooks/useLargeText';
import { useServices } from '../../services/ServicesContext';
import { useDiaryState } from '../../store/DiaryContext';
import { getPlaceScore } from '../../store/selectors';
import { useTheme } from '../../theme/ThemeProvider';
import { GUTTER, RADII, SHADOWS, SPACING } from '../../theme/tokens';

export interface PlaceHandlers {
  onOpen: (placeId: string) => void;
  onMove: (placeId: string, index: number) => void;
  onRemove: (placeId: string) => void;
}

interface ListPlaceRowProps extends PlaceHandlers {
  place: Place;
  index: number;
  isLast: boolean;
}

/** A long press drags the row. Its menu and its accessibility actions move it without dragging. */
export function ListPlaceRow({
  place,
  index,
  isLast,
  onOpen,
  onMove,
  onRemove,
}: ListPlaceRowProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { haptics } = useServices();
  const isLargeText = useLargeText();
  const startDrag = useReorderableDrag();
  const isDragged = useIsActive();
  const score = useDiaryState(state => getPlaceScore(state, place.id));
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  const actions = [
    index > 1 && {
      label: t('lists.detail.moveToTop'),
      icon: faAnglesUp,
      onPress: () => onMove(place.id, 0),
    },
    index > 0 && {
      label: t('lists.detail.moveUp'),
      icon: faArrowUp,
      onPress: () => onMove(place.id, index - 1),
    },
    !isLast && {
      label: t('lists.detail.moveDown'),
      icon: faArrowDown,
      onPress: () => onMove(place.id, index + 1),
    },
    {
      label: t('lists.detail.remove'),
      icon: faCircleMinus,
      isDestructive: true,
      onPress: () => onRemove(place.id),
    },
  ].filter(action => action !== false);

  return (
    <View
      style={[
        styles.row,
        isDragged && [styles.dragged, { backgroundColor: colors.card }],
      ]}
    >
      <PlaceRow
        place={place}
        score={score}
        showsStatus={score === null}
        onPress={onOpen}
        onLongPress={() => {
          haptics.trigger('selection');
          startDrag();
        }}
        accessibilityActions={actions.map(({ label }) => ({
          name: label,
          label,
        }))}
        onAccessibilityAction={({ nativeEvent }) =>
          actions
            .find(({ label }) => label === nativeEvent.actionName)
            ?.onPress()
        }
        style={styles.place}
      />
      <IconButton
        icon={faEllipsisVertical}
        label={t('lists.options', { name: place.name })}
        variant="plain"
        color="muted"
        onPress={() => setIsMenuOpen(true)}
        style={isLargeText && styles.topMenuButton}
      />
      {!isLast && !isDragged && (
        <View style={[styles.divider, { backgroundColor: colors.divider }]} />
      )}
      <ActionSheet
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        title={place.name}
        actions={actions}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingLeft: GUTTER },
  dragged: { borderRadius: RADII.md, boxShadow: SHADOWS.floating },
  place: { flex: 1 },
  topMenuButton: { alignSelf: 'flex-start', marginTop: SPACING.lg },
  divider: {
    position: 'absolute',
    left: GUTTER,
    right: GUTTER,
    bottom: 0,
    height: 1,
  },
});
