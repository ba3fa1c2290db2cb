import type OlMap from 'ol/Map';
import Overlay from 'ol/Overlay';
import { useEffect, useState, type ReactNode } from 'react';
import { createPortal } from 'react-dom';
import type { Coordinates } from '../../../../src/domain/geo';
import { toMapCoordinate } from './mapGeometry';

interface MapOverlayProps {
  map: OlMap;
  location: Coordinates;
  children: ReactNode;
}

/** Anchors `children` to `location`. They position themselves relative to that point. */
export function MapOverlay({ map, location, children }: MapOverlayProps) {
  const [element] = useState(() => document.createElement('div'));
  const { lat, lng } = location;

  useEffect(() => {
    const overlay = new Overlay({
      element,
      position: toMapCoordinate({ lat, lng }),
      className: 'map-overlay',
      stopEvent: false,
    });
    map.addOverlay(overlay);
    return () => {
      map.removeOverlay(overlay);
    };
  }, [map, element, lat, lng]);

  return createPortal(children, element);
}
