import type { Coordinates } from './geo';

/** What the map view draws. Colours are `#RRGGBB`. */
export interface MapMarker {
  id: string;
  kind: 'pin' | 'cluster';
  location: Coordinates;
  /** A pin's emoji or a cluster's count. */
  label: string;
  /** Fill of the teardrop or of the cluster's disc. */
  color: string;
  /** Colour of a cluster's count. */
  labelColor: string;
  /** Draws the bookmark badge of a Want pin. */
  isBookmarked: boolean;
  isSelected: boolean;
  /** A photo avatar that replaces the emoji. */
  imageUri: string | null;
  accessibilityLabel: string;
}
