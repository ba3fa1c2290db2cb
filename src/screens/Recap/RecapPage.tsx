import { useState, type Ref } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { Touchable } from '../../components/Touchable';
import type { RecapCard } from '../../domain/recap';
import { SPACING } from '../../theme/tokens';
import { CANVAS_HEIGHT, CANVAS_WIDTH } from './cards/CardFrame';
import { RecapCardView } from './cards/RecapCardView';

/** At a multiple of this scale the card is a whole number of dp on both sides, so its image has no soft edge. */
const SCALE_STEP = 1 / 40;

interface RecapPageProps {
  card: RecapCard;
  year: number;
  isCurrent: boolean;
  /** Receives the square-cornered 9:16 view of the card. */
  captureRef?: Ref<View>;
  onMove: (step: -1 | 1) => void;
}

/** Scales a card to fit the page. A tap on its left third goes back, and elsewhere forward. */
export function RecapPage({
  card,
  year,
  isCurrent,
  captureRef,
  onMove,
}: RecapPageProps) {
  const [scale, setScale] = useState(1);

  function fitCard({ nativeEvent: { layout } }: LayoutChangeEvent) {
    const maxScale = Math.min(
      (layout.width - 2 * SPACING.md) / CANVAS_WIDTH,
      layout.height / CANVAS_HEIGHT,
    );
    setScale(Math.max(1, Math.floor(maxScale / SCALE_STEP)) * SCALE_STEP);
  }

  return (
    <View
      collapsable={false}
      aria-hidden={!isCurrent}
      onLayout={fitCard}
      style={styles.page}
    >
      <View style={styles.corners}>
        <View
          ref={captureRef}
          collapsable={false}
          style={{ width: CANVAS_WIDTH * scale, height: CANVAS_HEIGHT * scale }}
        >
          <View style={[styles.canvas, { transform: [{ scale }] }]}>
            <RecapCardView card={card} year={year} />
          </View>
        </View>
      </View>
      {/* Screen readers and keyboards use the buttons below the pager. */}
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.tapZones]}>
        <Touchable
          tabIndex={-1}
          onPress={() => onMove(-1)}
          style={styles.previousZone}
        />
        <Touchable
          tabIndex={-1}
          onPress={() => onMove(1)}
          style={styles.nextZone}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  corners: { overflow: 'hidden', borderRadius: SPACING.xl },
  canvas: {
    position: 'absolute',
    width: CANVAS_WIDTH,
    height: CANVAS_HEIGHT,
    transformOrigin: 'top left',
  },
  tapZones: { flexDirection: 'row' },
  previousZone: { flex: 1 },
  nextZone: { flex: 2 },
});
