import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { Pressable, View } from 'react-native';
import type { Camera, Viewport } from '../src/domain/geo';
import type {
  DateTimePickerProps,
  MapViewProps,
  PagerProps,
  Views,
} from '../src/services/views';

const MAP_SIZE = 400;

function toViewport(camera: Camera): Viewport {
  const { lat, lng } = camera.center;
  const halfSpan = (180 * MAP_SIZE) / (256 * 2 ** camera.zoom);
  return {
    ...camera,
    bounds: {
      south: Math.max(-85, lat - halfSpan),
      north: Math.min(85, lat + halfSpan),
      west: Math.max(-180, lng - halfSpan),
      east: Math.min(180, lng + halfSpan),
    },
  };
}

/** Markers are buttons. Fire `press`, `longPress`, `movingChange` or `viewportChange` on the test id `map`. */
function FakeMapView(props: MapViewProps) {
  const [camera, setCamera] = useState(props.initialCamera);
  const latestProps = useRef(props);
  latestProps.current = props;
  useImperativeHandle(props.ref, () => ({ moveCamera: setCamera }), []);
  useEffect(() => {
    latestProps.current.onViewportChange?.(toViewport(camera), false);
  }, [camera]);
  return (
    <View testID="map">
      {props.markers.map(marker => (
        <Pressable
          key={marker.id}
          role="button"
          aria-label={marker.accessibilityLabel}
          onPress={() => props.onMarkerPress?.(marker.id)}
        />
      ))}
    </View>
  );
}

/** Fire `pageChange` on the test id `pager` to swipe. */
function FakePager({ ref, children, onPageChange }: PagerProps) {
  useImperativeHandle(ref, () => ({ setPage: onPageChange }), [onPageChange]);
  return <View testID="pager">{children}</View>;
}

/** Fire `change` with a Date on the test id `date-time-picker`. */
function FakeDateTimePicker(_props: DateTimePickerProps) {
  return <View testID="date-time-picker" />;
}

export const fakeViews: Views = {
  MapView: FakeMapView,
  Pager: FakePager,
  DateTimePicker: FakeDateTimePicker,
};
