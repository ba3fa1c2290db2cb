import { faBookmark } from '@fortawesome/free-solid-svg-icons/faBookmark';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import type { PlaceStatus } from '../domain/place';
import { useTheme } from '../theme/ThemeProvider';
import { RADII } from '../theme/tokens';
import { Emoji } from './Emoji';
import { Icon } from './Icon';

const PATH_WIDTH = 34;
const PATH_HEIGHT = 44;
const TEARDROP_PATH =
  'M17 42C11.5 34.5 1 26.5 1 17a16 16 0 0 1 32 0c0 9.5-10.5 17.5-16 25z';

interface PinIllustrationProps {
  emoji: string;
  status: PlaceStatus;
  width?: number;
  style?: StyleProp<ViewStyle>;
}

/** A decorative copy of a map pin. */
export function PinIllustration({
  emoji,
  status,
  width = 40,
  style,
}: PinIllustrationProps) {
  const { colors } = useTheme();
  const height = (width * PATH_HEIGHT) / PATH_WIDTH;
  return (
    <View aria-hidden style={[{ width, height }, style]}>
      <Svg
        width={width}
        height={height}
        viewBox={`0 0 ${PATH_WIDTH} ${PATH_HEIGHT}`}
      >
        <Path
          d={TEARDROP_PATH}
          fill={status === 'been' ? colors.beenPin : colors.wantPin}
          stroke={colors.onMedia}
          strokeWidth={2}
          strokeLinejoin="round"
        />
        <Circle cx={17} cy={17} r={11.5} fill={colors.onMedia} />
      </Svg>
      <View style={[styles.face, { width, height: width }]}>
        <Emoji emoji={emoji} size={width * 0.4} />
      </View>
      {status === 'want' && (
        <View
          style={[
            styles.badge,
            { backgroundColor: colors.want, borderColor: colors.onMedia },
          ]}
        >
          <Icon icon={faBookmark} size={8} color="background" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  face: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
  },
  badge: {
    position: 'absolute',
    top: -4,
    right: -5,
    width: 18,
    height: 18,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: RADII.pill,
  },
});
