import { faLayerGroup } from '@fortawesome/free-solid-svg-icons/faLayerGroup';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';
import { RADII } from '../theme/tokens';
import { Icon } from './Icon';
import { PlaceCover } from './PlaceCover';
import { PlaceImage, type PicturedPlace } from './PlaceImage';

const TILE_GAP = 2;
/** In dp. A taller collage spans the screen and needs the full photo. */
const MAX_THUMBNAIL_HEIGHT = 160;

interface ListCollageProps {
  places: readonly PicturedPlace[];
  height: number;
  style?: StyleProp<ViewStyle>;
}

/** The cover of a list: its first place beside the next two. */
export function ListCollage({ places, height, style }: ListCollageProps) {
  const { colors } = useTheme();
  const [firstPlace] = places;
  const sidePlaces = places.slice(1, 3);
  const frameStyle = [
    styles.frame,
    { height, borderRadius: Math.min(RADII.lg, height / 4) },
    style,
  ];

  if (!firstPlace) {
    return (
      <View
        style={[
          frameStyle,
          styles.empty,
          { backgroundColor: colors.primaryTint },
        ]}
      >
        <Icon
          icon={faLayerGroup}
          size={Math.min(32, height / 2.5)}
          color="primary"
        />
      </View>
    );
  }
  return (
    <View style={frameStyle}>
      <PlaceCover
        place={firstPlace}
        height={height}
        usesThumbnail={height <= MAX_THUMBNAIL_HEIGHT}
        style={styles.main}
      />
      {sidePlaces.length > 0 && (
        <View style={styles.side}>
          {sidePlaces.map((place, index) => (
            <PlaceImage
              key={index}
              place={place}
              fileName={place.cover?.thumbnailFileName}
              emojiSize={height / 5}
              style={[
                styles.tile,
                {
                  backgroundColor:
                    index === 0 ? colors.mintTint : colors.lavenderTint,
                },
              ]}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexDirection: 'row', gap: TILE_GAP, overflow: 'hidden' },
  empty: { alignItems: 'center', justifyContent: 'center' },
  main: { flex: 5 },
  side: { flex: 3, gap: TILE_GAP },
  tile: { flex: 1 },
});
