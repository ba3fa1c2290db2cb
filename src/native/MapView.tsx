import { useImperativeHandle, useMemo, useRef, type ComponentRef } from 'react';
import type { MapMarker } from '../domain/mapMarker';
import type { MapViewProps } from '../services/views';
import YandexMapView, {
  Commands,
  type NativeProps,
} from './specs/YandexMapViewNativeComponent';

function toNativeMarker({
  kind,
  location,
  imageUri,
  ...marker
}: MapMarker): NativeProps['markers'][number] {
  return {
    ...marker,
    ...location,
    isCluster: kind === 'cluster',
    imageUri: imageUri ?? '',
  };
}

export function MapView({
  ref,
  style,
  initialCamera,
  markers,
  isNightMode,
  showsUserLocation,
  onViewportChange,
  onMovingChange,
  onMarkerPress,
  onPress,
  onLongPress,
}: MapViewProps) {
  const nativeRef = useRef<ComponentRef<typeof YandexMapView>>(null);
  const nativeMarkers = useMemo(() => markers.map(toNativeMarker), [markers]);

  useImperativeHandle(
    ref,
    () => ({
      moveCamera({ center, zoom }, isAnimated) {
        const view = nativeRef.current;
        if (view) {
          Commands.moveCamera(view, center.lat, center.lng, zoom, isAnimated);
        }
      },
    }),
    [],
  );

  return (
    <YandexMapView
      ref={nativeRef}
      style={style}
      initialCamera={{ ...initialCamera.center, zoom: initialCamera.zoom }}
      markers={nativeMarkers}
      isNightMode={isNightMode}
      showsUserLocation={showsUserLocation}
      onViewportChange={({ nativeEvent }) => {
        const { lat, lng, zoom, south, west, north, east } = nativeEvent;
        onViewportChange?.(
          { center: { lat, lng }, zoom, bounds: { south, west, north, east } },
          nativeEvent.isFromGesture,
        );
      }}
      onMovingChange={({ nativeEvent }) =>
        onMovingChange?.(nativeEvent.isMoving)
      }
      onMarkerPress={({ nativeEvent }) => onMarkerPress?.(nativeEvent.id)}
      onMapPress={({ nativeEvent: { lat, lng } }) => onPress?.({ lat, lng })}
      onMapLongPress={({ nativeEvent: { lat, lng } }) =>
        onLongPress?.({ lat, lng })
      }
    />
  );
}
