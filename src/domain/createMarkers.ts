import type { Cluster, PinnedPlace } from './clusterCells';
import type { ClusterGroups } from './clusterPlaces';
import { getPlaceEmoji } from './cuisines';
import type { MapMarker } from './mapMarker';
import { memoizeByIdentity } from './memoize';
import { unprojectPoint } from './mercator';
import type { PlaceStatus } from './place';

/** Labels are translated once and joined per marker, because 300 translations take longer than a frame. */
export interface MarkerStyle {
  statusColors: Record<PlaceStatus, string>;
  statusLabels: Record<PlaceStatus, string>;
  clusterColor: string;
  clusterLabelColor: string;
  /** Follows the count in a cluster's accessibility label. */
  clusterNoun: string;
  getMediaUri: (fileName: string) => string;
}

/** A pin has the id of its place. */
export function getMarkerId({ places }: Cluster): string {
  return places.length === 1 ? places[0].id : `cluster-${places[0].id}`;
}

export function createPinMarker(
  place: PinnedPlace,
  style: MarkerStyle,
  isSelected: boolean,
): MapMarker {
  const { avatar, status } = place;
  return {
    id: place.id,
    kind: 'pin',
    location: place.location,
    label: avatar?.kind === 'emoji' ? avatar.emoji : getPlaceEmoji(place),
    color: style.statusColors[status],
    labelColor: style.clusterLabelColor,
    isBookmarked: status === 'want',
    isSelected,
    imageUri:
      avatar?.kind === 'photo' ? style.getMediaUri(avatar.fileName) : null,
    accessibilityLabel: `${place.name}, ${style.statusLabels[status]}`,
  };
}

function createClusterMarker(cluster: Cluster, style: MarkerStyle): MapMarker {
  const placeCount = cluster.places.length;
  return {
    id: getMarkerId(cluster),
    kind: 'cluster',
    location: unprojectPoint(cluster),
    label: placeCount < 1000 ? `${placeCount}` : '999+',
    color: style.clusterColor,
    labelColor: style.clusterLabelColor,
    isBookmarked: false,
    isSelected: false,
    imageUri: null,
    accessibilityLabel: `${placeCount} ${style.clusterNoun}`,
  };
}

const getGroupMarkers = memoizeByIdentity((style: MarkerStyle) =>
  memoizeByIdentity((clusters: readonly Cluster[]) =>
    clusters.map(cluster =>
      cluster.places.length === 1
        ? createPinMarker(cluster.places[0], style, false)
        : createClusterMarker(cluster, style),
    ),
  ),
);

/** Reuses the markers of each group that an earlier call with the same `style` had. */
export function createMarkers(
  groups: ClusterGroups,
  style: MarkerStyle,
): MapMarker[] {
  // Unlike `flatMap`, `concat` copies a whole array at once.
  return ([] as MapMarker[]).concat(...groups.map(getGroupMarkers(style)));
}
