import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Ellipse, Path } from 'react-native-svg';
import { getPlaceEmoji } from '../../domain/cuisines';
import type { PlaceDraft } from '../../domain/place';
import { useTheme } from '../../theme/ThemeProvider';
import { Emoji } from '../Emoji';

const WIDTH = 44;
/** The tip is at half the height, which puts it on the centre of the map. */
const HEIGHT = 110;
const TEARDROP_PATH =
  'M22 55C15 45 1.5 34.5 1.5 22a20.5 20.5 0 0 1 41 0C42.5 34.5 29 45 22 55z';

export type PinnedPlace = Pick<PlaceDraft, 'category' | 'cuisines' | 'status'>;

interface CenterPinProps {
  place: PinnedPlace;
  /** Draws a grey pin, for a position that is not the place's location. */
  isTentative?: boolean;
}

/** A pin that points at the centre of its parent and lets touches through. */
export function CenterPin({ place, isTentative = false }: CenterPinProps) {
  const { colors } = useTheme();
  const statusColor = place.status === 'been' ? colors.beenPin : colors.wantPin;
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.container]}>
      <View>
        <Svg width={WIDTH} height={HEIGHT}>
          <Ellipse cx={22} cy={55} rx={7} ry={3} fill={colors.scrim} />
          <Path
            d={TEARDROP_PATH}
            fill={isTentative ? colors.muted : statusColor}
            stroke={colors.onMedia}
            strokeWidth={2.5}
            strokeLinejoin="round"
          />
          <Circle cx={22} cy={22} r={15} fill={colors.onMedia} />
        </Svg>
        <View style={styles.face}>
          <Emoji emoji={getPlaceEmoji(place)} size={17} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  face: {
    position: 'absolute',
    width: WIDTH,
    height: WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
