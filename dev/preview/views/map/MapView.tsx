import OlMap from 'ol/Map';
import OlView from 'ol/View';
import { defaults as createInteractions } from 'ol/interaction/defaults';
import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { View } from 'react-native';
import type { Camera } from '../../../../src/domain/geo';
import {
  MAP_LOGO_HEIGHT,
  type MapViewProps,
} from '../../../../src/services/views';
import { useDeviceSettings } from '../../device/settings';
import { attachMapEvents } from './mapEvents';
import { toMapCoordinate } from './mapGeometry';
import { MapOverlay } from './MapOverlay';
import { Marker } from './Marker';
import { DAY_PALETTE, NIGHT_PALETTE } from './palette';
import { createStreetLayer } from './streetLayer';
import { createWorldLayers } from './worldLayers';
import './map.css';

const CAMERA_ANIMATION_MS = 300;

function createMap({ center, zoom }: Camera): OlMap {
  return new OlMap({
    controls: [],
    interactions: createInteractions({ keyboard: false }),
    moveTolerance: 4,
    view: new OlView({
      center: toMapCoordinate(center),
      zoom,
      maxZoom: 20,
      enableRotation: false,
    }),
  });
}

function UserLocation({ map }: { map: OlMap }) {
  const { coordinates, isLocationAllowed } = useDeviceSettings();
  return (
    isLocationAllowed && (
      <MapOverlay map={map} location={coordinates}>
        <div className="map-user-location" />
      </MapOverlay>
    )
  );
}

export function MapView(props: MapViewProps) {
  const { ref, style, markers, isNightMode, showsUserLocation } = props;
  const palette = isNightMode ? NIGHT_PALETTE : DAY_PALETTE;
  const [map] = useState(() => createMap(props.initialCamera));
  const [hasSize, setHasSize] = useState(false);
  const containerRef = useRef<HTMLDivElement>(null);
  const latestProps = useRef(props);

  useEffect(() => {
    latestProps.current = props;
  });

  useEffect(() => attachMapEvents(map, () => latestProps.current), [map]);

  useEffect(() => {
    map.setLayers([...createWorldLayers(palette), createStreetLayer(palette)]);
  }, [map, palette]);

  // OpenLayers warns about a container without a size.
  useEffect(() => {
    map.setTarget((hasSize && containerRef.current) || undefined);
    return () => map.setTarget(undefined);
  }, [map, hasSize]);

  useImperativeHandle(ref, () => ({
    moveCamera({ center, zoom }, isAnimated) {
      const view = map.getView();
      view.cancelAnimations();
      view.animate({
        center: toMapCoordinate(center),
        zoom,
        duration: isAnimated ? CAMERA_ANIMATION_MS : 0,
      });
    },
  }));

  return (
    <View
      style={[style, { backgroundColor: palette.land }]}
      onLayout={({ nativeEvent: { layout } }) =>
        setHasSize(layout.width > 0 && layout.height > 0)
      }
    >
      <div ref={containerRef} className="map" data-testid="map" />
      {showsUserLocation && <UserLocation map={map} />}
      {markers.map(marker => (
        <MapOverlay key={marker.id} map={map} location={marker.location}>
          <Marker
            marker={marker}
            onPress={() => props.onMarkerPress?.(marker.id)}
          />
        </MapOverlay>
      ))}
      <div
        className="map-attribution"
        style={{ height: MAP_LOGO_HEIGHT, color: palette.label }}
      >
        © Mapbox © OpenStreetMap
      </div>
    </View>
  );
}
