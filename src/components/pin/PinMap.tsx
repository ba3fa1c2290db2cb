import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import type { Camera } from '../../domain/geo';
import type { MapMarker } from '../../domain/mapMarker';
import { useServices } from '../../services/ServicesContext';
import type { MapViewHandle, MapViewProps } from '../../services/views';
import { useTheme } from '../../theme/ThemeProvider';
import { CenterPin, type PinnedPlace } from './CenterPin';

const NO_MARKERS: MapMarker[] = [];

interface PinMapProps extends Pick<
  MapViewProps,
  'onViewportChange' | 'onMovingChange' | 'onPress'
> {
  place: PinnedPlace;
  /** The map moves whenever this object changes. */
  targetCamera: Camera;
  isTentative?: boolean;
  showsUserLocation?: boolean;
}

/** A map that fills its parent, with a pin on its centre. */
export function PinMap({
  place,
  targetCamera,
  isTentative,
  showsUserLocation = false,
  ...mapProps
}: PinMapProps) {
  const { MapView } = useServices().views;
  const { isDark } = useTheme();
  const mapRef = useRef<MapViewHandle>(null);
  const [initialCamera] = useState(targetCamera);

  useEffect(() => {
    if (targetCamera !== initialCamera) {
      mapRef.current?.moveCamera(targetCamera, true);
    }
  }, [targetCamera, initialCamera]);

  return (
    <>
      <MapView
        {...mapProps}
        ref={mapRef}
        style={StyleSheet.absoluteFill}
        initialCamera={initialCamera}
        markers={NO_MARKERS}
        isNightMode={isDark}
        showsUserLocation={showsUserLocation}
      />
      <CenterPin place={place} isTentative={isTentative} />
    </>
  );
}
