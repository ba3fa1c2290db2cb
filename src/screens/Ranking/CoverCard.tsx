import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { PlaceCover } from '../../components/PlaceCover';
import { RaisedCard } from '../../components/RaisedCard';
import type { Place } from '../../domain/place';
import { RADII } from '../../theme/tokens';

/** The card's radius less its border. */
const COVER_RADIUS = RADII.lg - 1;

interface CoverCardProps {
  place: Place;
  minCoverHeight: number;
  /** The height of the cover's lower edge that `children` overlap. */
  coverOverlap?: number;
  children: ReactNode;
}

/** A card whose cover picture grows into the free height of the screen. */
export function CoverCard({
  place,
  minCoverHeight,
  coverOverlap = 0,
  children,
}: CoverCardProps) {
  return (
    <RaisedCard padding="none" style={styles.card}>
      <PlaceCover
        place={place}
        height={minCoverHeight}
        style={[styles.cover, { paddingBottom: coverOverlap }]}
      />
      {children}
    </RaisedCard>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  cover: {
    flexGrow: 1,
    borderTopLeftRadius: COVER_RADIUS,
    borderTopRightRadius: COVER_RADIUS,
  },
});
