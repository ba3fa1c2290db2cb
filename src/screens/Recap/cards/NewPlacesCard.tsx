import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RECAP_PALETTES } from '../../../theme/recapColors';
import { SPACING } from '../../../theme/tokens';
import { CardFrame, type RecapCardProps } from './CardFrame';
import { CardText } from './CardText';
import { Circle } from './Circle';
import { PlaceTile } from './PlaceTile';

const MAX_TILE_COUNT = 9;
const TILE_GAP = 8;
const COLLAGE_SIZE = 280;
const MAX_TILE_SIZE = 220;

const getTilt = (tileIndex: number) => ({
  transform: [{ rotate: `${[-5, 3, -2, 5][tileIndex % 4] ?? 0}deg` }],
});

/** A collage of the new places, over their count. */
export function NewPlacesCard({ card, year }: RecapCardProps<'newPlaces'>) {
  const { t } = useTranslation();
  const { accent, gradient } = RECAP_PALETTES.newPlaces;
  const placeCount = card.places.length;
  const title = t('recap.newPlaces.title', { count: placeCount });

  const tileCount = Math.min(placeCount, MAX_TILE_COUNT);
  const columnCount = Math.ceil(Math.sqrt(tileCount));
  const tileSize = Math.min(
    MAX_TILE_SIZE,
    (COLLAGE_SIZE - TILE_GAP * (columnCount - 1)) / columnCount,
  );
  // The last tile counts the places that do not fit.
  const picturedCount = placeCount > tileCount ? tileCount - 1 : tileCount;
  const overflowCount = placeCount - picturedCount;

  return (
    <CardFrame
      kind="newPlaces"
      year={year}
      summary={title}
      highlight={t('recap.newPlaces.highlight')}
      detail={card.firstPlace.name}
    >
      <View style={styles.collage}>
        {card.places.slice(0, picturedCount).map((place, index) => (
          <PlaceTile
            key={place.id}
            place={place}
            fileName={
              columnCount > 2
                ? place.cover?.thumbnailFileName
                : place.cover?.fileName
            }
            size={tileSize}
            style={getTilt(index)}
          />
        ))}
        {overflowCount > 0 && (
          <Circle size={tileSize} color={accent}>
            <CardText size={22} style={{ color: gradient[1] }}>
              {t('recap.newPlaces.overflow', { count: overflowCount })}
            </CardText>
          </Circle>
        )}
      </View>
      <CardText size={38} style={styles.title}>
        {title}
      </CardText>
    </CardFrame>
  );
}

const styles = StyleSheet.create({
  collage: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'center',
    gap: TILE_GAP,
  },
  title: { paddingBottom: SPACING.sm },
});
