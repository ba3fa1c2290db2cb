import { faTrophy } from '@fortawesome/free-solid-svg-icons/faTrophy';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { RECAP_PALETTES } from '../../../theme/recapColors';
import { RADII } from '../../../theme/tokens';
import { CardFrame, type RecapCardProps } from './CardFrame';
import { CardText, getNameSize } from './CardText';
import { Circle } from './Circle';
import { PlaceTile } from './PlaceTile';

const FRONT_TILE_SIZE = 216;
const BACK_TILE_SIZE = 180;

/** The name, over two overlapping pictures and a medal. */
export function TopPlaceCard({ card, year }: RecapCardProps<'topPlace'>) {
  const { t } = useTranslation();
  const { accent, subtleFill } = RECAP_PALETTES.topPlace;
  const { place, rank } = card;
  const [frontFileName, backFileName] = card.photoFileNames;
  const title = t('recap.topPlace.title', { name: place.name });

  return (
    <CardFrame
      kind="topPlace"
      year={year}
      summary={title}
      highlight={t('recap.topPlace.highlight', {
        rank,
        total: card.rankedPlaceCount,
      })}
      detail={t('recap.topPlace.detail', { count: card.visitCount })}
    >
      <CardText size={getNameSize(place.name)} numberOfLines={7}>
        {title}
      </CardText>
      <View style={styles.artArea}>
        <View style={styles.art}>
          {frontFileName ? (
            <PlaceTile
              place={place}
              fileName={backFileName}
              size={BACK_TILE_SIZE}
              style={styles.backTile}
            />
          ) : (
            <View
              style={[
                styles.backTile,
                styles.blankTile,
                { backgroundColor: subtleFill },
              ]}
            />
          )}
          <PlaceTile
            place={place}
            fileName={frontFileName}
            size={FRONT_TILE_SIZE}
            style={styles.frontTile}
          />
          <Circle size={68} color={accent} style={styles.medal}>
            <Icon icon={faTrophy} size={30} color="background" />
          </Circle>
        </View>
      </View>
    </CardFrame>
  );
}

const styles = StyleSheet.create({
  artArea: { flex: 1, justifyContent: 'center' },
  art: { height: 264 },
  backTile: {
    position: 'absolute',
    top: 10,
    left: -4,
    transform: [{ rotate: '-9deg' }],
  },
  blankTile: {
    width: BACK_TILE_SIZE,
    height: BACK_TILE_SIZE,
    borderRadius: RADII.lg,
  },
  frontTile: {
    position: 'absolute',
    right: 0,
    bottom: 6,
    transform: [{ rotate: '5deg' }],
  },
  medal: { position: 'absolute', bottom: 4, left: 44 },
});
