import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { useTheme } from '../../theme/ThemeProvider';
import { SPACING } from '../../theme/tokens';

/** The side of the square in which each illustration is laid out. */
const CANVAS_SIZE = 340;

interface ArtCanvasProps {
  tint: ColorName;
  /** Fills the whole card, behind `children`. */
  backdrop?: ReactNode;
  children: ReactNode;
}

/** A tinted card that takes the free height of a page and scales its illustration to fit. */
export function ArtCanvas({ tint, backdrop, children }: ArtCanvasProps) {
  const { colors } = useTheme();
  const [scale, setScale] = useState(1);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    setScale(
      Math.min(layout.width, layout.height - 2 * SPACING.sm) / CANVAS_SIZE,
    );
  }

  return (
    <View
      aria-hidden
      onLayout={handleLayout}
      style={[styles.card, { backgroundColor: colors[tint] }]}
    >
      <View style={StyleSheet.absoluteFill}>{backdrop}</View>
      <View style={[styles.canvas, { transform: [{ scale }] }]}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    minHeight: 180,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: SPACING.xxl,
    overflow: 'hidden',
  },
  canvas: { position: 'absolute', width: CANVAS_SIZE, height: CANVAS_SIZE },
});
