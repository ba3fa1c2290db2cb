import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

const END_POINTS = {
  vertical: { x2: '0', y2: '1' },
  horizontal: { x2: '1', y2: '0' },
  diagonal: { x2: '1', y2: '1' },
};

interface GradientProps {
  /** Two or more opaque colours, evenly spaced. */
  colors: readonly string[];
  /** The opacity of each colour; SVG stops ignore the alpha of a colour. */
  opacities?: readonly number[];
  direction?: keyof typeof END_POINTS;
}

/** Fills its parent, behind later siblings. A rounded parent needs `overflow: 'hidden'`. */
export function Gradient({
  colors,
  opacities,
  direction = 'vertical',
}: GradientProps) {
  const gradientId = useId();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.container]}>
      {/* A phone caches the path of a shape sized in percent, so a viewBox does the stretching. */}
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 100 100"
        preserveAspectRatio="none"
      >
        <Defs>
          <LinearGradient
            id={gradientId}
            x1="0"
            y1="0"
            {...END_POINTS[direction]}
          >
            {colors.map((color, index) => (
              <Stop
                key={index}
                offset={index / (colors.length - 1)}
                stopColor={color}
                stopOpacity={opacities?.[index] ?? 1}
              />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { pointerEvents: 'none' },
});
