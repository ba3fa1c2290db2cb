import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import {
  clusterPlaces,
  createClusterIndex,
  hasPin,
  projectPlaces,
} from '../../domain/clusterPlaces';
import {
  createMarkers,
  createPinMarker,
  getMarkerId,
  type MarkerStyle,
} from '../../domain/createMarkers';
import type { Viewport } from '../../domain/geo';
import type { Place } from '../../domain/place';
import { useMediaUri } from '../../store/useMediaUri';
import { useTheme } from '../../theme/ThemeProvider';

function useMarkerStyle(): MarkerStyle {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const getMediaUri = useMediaUri();
  return useMemo(
    () => ({
      statusColors: { been: colors.beenPin, want: colors.wantPin },
      statusLabels: {
        been: t('common.status.been'),
        want: t('common.status.want'),
      },
      clusterColor: colors.primary,
      clusterLabelColor: colors.onPrimary,
      clusterNoun: t('map.clusterNoun'),
      getMediaUri,
    }),
    [colors, getMediaUri, t],
  );
}

/** The markers of `places` around `viewport`. `selectedPlace` always has its own pin. */
export function useMarkers(
  places: readonly Place[],
  selectedPlace: Place | undefined,
  viewport: Viewport | null,
) {
  const style = useMarkerStyle();
  const allPoints = useMemo(() => projectPlaces(places), [places]);
  const index = useMemo(
    () =>
      createClusterIndex(
        selectedPlace
          ? allPoints.filter(point => point.place !== selectedPlace)
          : allPoints,
      ),
    [allPoints, selectedPlace],
  );
  const clusterGroups = useMemo(
    () => (viewport ? clusterPlaces(index, viewport) : []),
    [index, viewport],
  );
  const markers = useMemo(() => {
    const clusterMarkers = createMarkers(clusterGroups, style);
    return selectedPlace && hasPin(selectedPlace)
      ? [...clusterMarkers, createPinMarker(selectedPlace, style, true)]
      : clusterMarkers;
  }, [clusterGroups, selectedPlace, style]);

  const findCluster = (markerId: string) =>
    clusterGroups.flat().find(cluster => getMarkerId(cluster) === markerId);

  return { markers, findCluster };
}
