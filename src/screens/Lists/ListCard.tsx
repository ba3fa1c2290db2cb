import { faEllipsis } from '@fortawesome/free-solid-svg-icons/faEllipsis';
import { useRecyclingState } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { ListCollage } from '../../components/ListCollage';
import { ListMenu } from '../../components/ListMenu';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { PlaceList } from '../../domain/placeList';
import { useListPlaces } from '../../hooks/useListPlaces';
import { SPACING } from '../../theme/tokens';

export const LIST_CARD_MARGIN = 6;
const COLLAGE_HEIGHT = 148;

interface ListCardProps {
  list: PlaceList;
  onOpen: (listId: string) => void;
}

export function ListCard({ list, onOpen }: ListCardProps) {
  const { t } = useTranslation();
  const { places, summary } = useListPlaces(list.placeIds);
  const [isMenuOpen, setIsMenuOpen] = useRecyclingState(false, [list.id]);
  return (
    <View style={styles.card}>
      <Touchable
        aria-label={t('lists.openList', { name: list.name, summary })}
        onPress={() => onOpen(list.id)}
        onLongPress={() => setIsMenuOpen(true)}
      >
        <ListCollage places={places} height={COLLAGE_HEIGHT} />
        <View style={styles.text}>
          <Text variant="headline" numberOfLines={2}>
            {list.name}
          </Text>
          <Text variant="caption" color="muted">
            {summary}
          </Text>
        </View>
      </Touchable>
      <IconButton
        icon={faEllipsis}
        label={t('lists.options', { name: list.name })}
        variant="floating"
        size={28}
        onPress={() => setIsMenuOpen(true)}
        style={styles.menuButton}
      />
      <ListMenu
        key={list.id}
        list={list}
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { margin: LIST_CARD_MARGIN, paddingBottom: SPACING.sm },
  text: { paddingTop: SPACING.sm, paddingHorizontal: 2 },
  menuButton: { position: 'absolute', top: 0, left: 0 },
});
