import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { PlaceImage } from '../../../components/PlaceImage';
import type { Place } from '../../../domain/place';
import { ThemeProvider, useTheme } from '../../../theme/ThemeProvider';

const BORDER_WIDTH = 4;
const CORNER_RADIUS = 18;

interface PlaceTileProps {
  place: Place;
  /** Without it, the tile shows the place's emoji. */
  fileName: string | undefined;
  size: number;
  style?: StyleProp<ViewStyle>;
}

/** A square picture with a white border. */
export function PlaceTile({ place, fileName, size, style }: PlaceTileProps) {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, backgroundColor: colors.onMedia },
        style,
      ]}
    >
      {/* The light scheme gives an emoji a pale background. */}
      <ThemeProvider scheme="light">
        <PlaceImage
          place={place}
          fileName={fileName}
          emojiSize={size / 2}
          style={styles.image}
        />
      </ThemeProvider>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { padding: BORDER_WIDTH, borderRadius: CORNER_RADIUS },
  image: { flex: 1, borderRadius: CORNER_RADIUS - BORDER_WIDTH },
});
