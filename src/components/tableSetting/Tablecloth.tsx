import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

/** Covers the widest phone when it is rotated. */
const CLOTH_SIZE = 720;
const STRIPE_WIDTH = 20;
const STRIPE_OPACITY = 0.15;

const STRIPE_OFFSETS = Array.from(
  { length: CLOTH_SIZE / STRIPE_WIDTH / 2 },
  (_, index) => index * STRIPE_WIDTH * 2,
);
const ROW_PATH = STRIPE_OFFSETS.map(y => `M0 ${y}H${CLOTH_SIZE}`).join('');
const COLUMN_PATH = STRIPE_OFFSETS.map(x => `M${x} 0V${CLOTH_SIZE}`).join('');

interface TableclothProps {
  stripeColor: string;
}

/** Fills its parent with a checked pattern. */
export function Tablecloth({ stripeColor }: TableclothProps) {
  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <G
          transform="rotate(-12) translate(-110 0)"
          stroke={stripeColor}
          strokeWidth={STRIPE_WIDTH}
          strokeOpacity={STRIPE_OPACITY}
        >
          <Path d={ROW_PATH} />
          <Path d={COLUMN_PATH} />
        </G>
      </Svg>
    </View>
  );
}
