import type { ComponentType, ReactElement, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { Camera, Coordinates, Viewport } from '../domain/geo';
import type { MapMarker } from '../domain/mapMarker';

/** The strip along the bottom edge of a map view that holds the provider's logo. Nothing may cover it. */
export const MAP_LOGO_HEIGHT = 36;

export interface MapViewHandle {
  moveCamera(camera: Camera, isAnimated: boolean): void;
}

export interface MapViewProps {
  ref?: Ref<MapViewHandle>;
  style?: StyleProp<ViewStyle>;
  initialCamera: Camera;
  markers: readonly MapMarker[];
  isNightMode: boolean;
  showsUserLocation: boolean;
  /** Called after the first layout and each time the camera comes to rest. */
  onViewportChange?: (viewport: Viewport, isFromGesture: boolean) => void;
  /** Called when the camera starts to move, and after the `onViewportChange` that ends the move. */
  onMovingChange?: (isMoving: boolean) => void;
  onMarkerPress?: (markerId: string) => void;
  onPress?: (location: Coordinates) => void;
  onLongPress?: (location: Coordinates) => void;
}

export interface PagerHandle {
  setPage(pageIndex: number): void;
}

export interface PagerProps {
  ref?: Ref<PagerHandle>;
  style?: StyleProp<ViewStyle>;
  /** One keyed element per page. Each page fills the pager. */
  children: ReactElement[];
  onPageChange: (pageIndex: number) => void;
}

/**
 * An inline control for a date and a time: the system's calendar on iOS, and on Android
 * the system's date and time dialogs, which open when the control mounts.
 */
export interface DateTimePickerProps {
  value: Date;
  /** A hint for the control; the time it reports can still be later. */
  maximumDate: Date;
  accentColor: string;
  isDark: boolean;
  onChange: (value: Date) => void;
  /** Called when the Android dialogs close, whether confirmed or cancelled. */
  onClose: () => void;
}

export interface Views {
  MapView: ComponentType<MapViewProps>;
  Pager: ComponentType<PagerProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
