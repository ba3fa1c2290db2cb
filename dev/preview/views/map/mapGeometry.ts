import type OlMap from 'ol/Map';
import type { Coordinate } from 'ol/coordinate';
import { getBottomLeft, getTopRight, getWidth } from 'ol/extent';
import { fromLonLat, toLonLat } from 'ol/proj';
import type { Coordinates, Viewport } from '../../../../src/domain/geo';

export function toMapCoordinate({ lat, lng }: Coordinates): Coordinate {
  return fromLonLat([lng, lat]);
}

export function fromMapCoordinate(coordinate: Coordinate): Coordinates {
  const [lng = 0, lat = 0] = toLonLat(coordinate);
  return { lat, lng };
}

export function getViewport(map: OlMap): Viewport {
  const view = map.getView();
  const extent = view.calculateExtent(map.getSize());
  const southWest = fromMapCoordinate(getBottomLeft(extent));
  const northEast = fromMapCoordinate(getTopRight(extent));
  const isWholeWorld =
    getWidth(extent) >= getWidth(view.getProjection().getExtent());
  return {
    center: fromMapCoordinate(view.getCenter() ?? [0, 0]),
    zoom: view.getZoom() ?? 0,
    bounds: {
      south: southWest.lat,
      west: isWholeWorld ? -180 : southWest.lng,
      north: northEast.lat,
      east: isWholeWorld ? 180 : northEast.lng,
    },
  };
}
