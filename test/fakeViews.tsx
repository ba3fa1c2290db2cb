import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { Pressable, View } from 'react-native';
import type {
  DateTimePickerProps,
  MapViewProps,
  PagerProps,
  Views,
} from '../src/services/views';
import { createViewport } from './createViewport';

const MAP_SIZE = { width: 400, height: 400 };

/** Markers are buttons. Fire `press`, `longPress`, `movingChange` or `viewportChange` on the test id `map`. */
function FakeMapView(props: MapViewProps) {
  const [camera, setCamera] = useState(props.initialCamera);
  const latestProps = useRef(props);
  latestProps.current = props;
  useImperativeHandle(props.ref, () => ({ moveCamera: setCamera }), []);
  useEffect(() => {
    latestProps.current.onViewportChange?.(
      createViewport(camera, MAP_SIZE),
      false,
    );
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
