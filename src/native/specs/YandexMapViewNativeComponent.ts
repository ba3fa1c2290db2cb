import type * as React from 'react';
import type { CodegenTypes, HostComponent, ViewProps } from 'react-native';
import { codegenNativeCommands, codegenNativeComponent } from 'react-native';

/** Colours are `#RRGGBB`. `imageUri` is a `file://` URI, or empty for a pin without a photo. */
type Marker = Readonly<{
  id: string;
  lat: CodegenTypes.Double;
  lng: CodegenTypes.Double;
  isCluster: boolean;
  label: string;
  color: string;
  labelColor: string;
  isBookmarked: boolean;
  isSelected: boolean;
  imageUri: string;
  accessibilityLabel: string;
}>;

type InitialCamera = Readonly<{
  lat: CodegenTypes.Double;
  lng: CodegenTypes.Double;
  zoom: CodegenTypes.Double;
}>;

type ViewportChangeEvent = Readonly<{
  lat: CodegenTypes.Double;
  lng: CodegenTypes.Double;
  zoom: CodegenTypes.Double;
  south: CodegenTypes.Double;
  west: CodegenTypes.Double;
  north: CodegenTypes.Double;
  east: CodegenTypes.Double;
  isFromGesture: boolean;
}>;

type MovingChangeEvent = Readonly<{ isMoving: boolean }>;

type MarkerPressEvent = Readonly<{ id: string }>;

type MapPressEvent = Readonly<{
  lat: CodegenTypes.Double;
  lng: CodegenTypes.Double;
}>;

export interface NativeProps extends ViewProps {
  /** Applied once, when the view is created. */
  initialCamera: InitialCamera;
  markers: ReadonlyArray<Marker>;
  isNightMode: boolean;
  showsUserLocation: boolean;
  /** Emitted after the first layout and each time the camera comes to rest. */
  onViewportChange?: CodegenTypes.DirectEventHandler<ViewportChangeEvent>;
  /** Emitted when the camera starts to move, and after the `onViewportChange` that ends the move. */
  onMovingChange?: CodegenTypes.DirectEventHandler<MovingChangeEvent>;
  onMarkerPress?: CodegenTypes.DirectEventHandler<MarkerPressEvent>;
  onMapPress?: CodegenTypes.DirectEventHandler<MapPressEvent>;
  onMapLongPress?: CodegenTypes.DirectEventHandler<MapPressEvent>;
}

interface NativeCommands {
  moveCamera: (
    viewRef: React.ComponentRef<HostComponent<NativeProps>>,
    lat: CodegenTypes.Double,
    lng: CodegenTypes.Double,
    zoom: CodegenTypes.Double,
    isAnimated: boolean,
  ) => void;
}

export const Commands = codegenNativeCommands<NativeCommands>({
  supportedCommands: ['moveCamera'],
});

export default codegenNativeComponent<NativeProps>('YandexMapView');
