import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import type { MapMarker } from '../domain/mapMarker';
import type { MapViewHandle, MapViewProps } from '../services/views';
import { MapView } from './MapView';
import { Commands } from './specs/YandexMapViewNativeComponent';

const LOCATION = { lat: 41.88, lng: -87.63 };

function renderMap(props: Partial<MapViewProps>): void {
  render(
    <MapView
      initialCamera={{ center: LOCATION, zoom: 13 }}
      markers={[]}
      isNightMode={false}
      showsUserLocation={false}
      {...props}
    />,
  );
}

it('flattens the initial camera', () => {
  renderMap({});

  expect(screen.root).toHaveProp('initialCamera', { ...LOCATION, zoom: 13 });
});

it('converts a marker to the native shape', () => {
  const commonFields = {
    id: 'cluster-1',
    label: '12',
    color: '#D9480F',
    labelColor: '#FFFFFF',
    isBookmarked: false,
    isSelected: false,
    accessibilityLabel: '12 places',
  };
  const marker: MapMarker = {
    ...commonFields,
    kind: 'cluster',
    location: LOCATION,
    imageUri: null,
  };

  renderMap({ markers: [marker] });

  expect(screen.root).toHaveProp('markers', [
    { ...commonFields, ...LOCATION, isCluster: true, imageUri: '' },
  ]);
});

it('reports the viewport and whether a gesture caused it', () => {
  const onViewportChange = jest.fn();
  const bounds = { south: 41, west: -88, north: 42, east: -87 };
  renderMap({ onViewportChange });

  fireEvent(screen.root, 'viewportChange', {
    nativeEvent: { ...LOCATION, ...bounds, zoom: 9, isFromGesture: true },
  });

  expect(onViewportChange).toHaveBeenCalledWith(
    { center: LOCATION, zoom: 9, bounds },
    true,
  );
});

it('reports whether the camera is moving', () => {
  const onMovingChange = jest.fn();
  renderMap({ onMovingChange });

  fireEvent(screen.root, 'movingChange', { nativeEvent: { isMoving: true } });

  expect(onMovingChange).toHaveBeenCalledWith(true);
});

it('reports the id of a pressed marker', () => {
  const onMarkerPress = jest.fn();
  renderMap({ onMarkerPress });

  fireEvent(screen.root, 'markerPress', { nativeEvent: { id: 'place-1' } });

  expect(onMarkerPress).toHaveBeenCalledWith('place-1');
});

it.each([
  ['mapPress', 'onPress'],
  ['mapLongPress', 'onLongPress'],
])('reports the coordinates of %s to %s', (eventName, propName) => {
  const handler = jest.fn();
  renderMap({ [propName]: handler });

  fireEvent(screen.root, eventName, {
    nativeEvent: { ...LOCATION, target: 7 },
  });

  expect(handler).toHaveBeenCalledWith(LOCATION);
});

it('sends moveCamera to the native view', () => {
  const moveCamera = jest.spyOn(Commands, 'moveCamera').mockImplementation();
  const ref = createRef<MapViewHandle>();
  renderMap({ ref });

  ref.current?.moveCamera({ center: LOCATION, zoom: 16 }, true);

  expect(moveCamera.mock.calls[0]?.slice(1)).toEqual([41.88, -87.63, 16, true]);
});
