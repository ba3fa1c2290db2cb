import type { FeatureLike } from 'ol/Feature';
import { extend } from 'ol/extent';
import MVT from 'ol/format/MVT';
import VectorTileLayer from 'ol/layer/VectorTile';
import VectorTileSource from 'ol/source/VectorTile';
import { Fill, Stroke, Style, Text } from 'ol/style';
import { createXYZ } from 'ol/tilegrid';
import type { MapPalette } from './palette';

/** The street map is drawn above this zoom, and the world map up to it. */
export const MIN_STREET_ZOOM = 9;

const TILE_ZOOM = 13;
const ZOOM_0_RESOLUTION = 156_543.034;

const tileGrid = createXYZ({ minZoom: TILE_ZOOM, maxZoom: TILE_ZOOM });

const CHICAGO_EXTENT = extend(
  tileGrid.getTileCoordExtent([TILE_ZOOM, 2098, 3042]),
  tileGrid.getTileCoordExtent([TILE_ZOOM, 2102, 3047]),
);

const TILE_URLS = import.meta.glob<string>(
  '../../../../node_modules/@mapbox/mvt-fixtures/real-world/chicago/*.mvt',
  { eager: true, exhaustive: true, import: 'default', query: '?url' },
);

interface RoadStyle {
  color: keyof MapPalette;
  /** Pixels at `TILE_ZOOM`. */
  width: number;
  minZoom: number;
  zIndex: number;
}

const ROAD_STYLES: Partial<Record<string, RoadStyle>> = {
  major_rail: { color: 'rail', width: 0.7, minZoom: 12, zIndex: 3 },
  street: { color: 'street', width: 1, minZoom: 11.5, zIndex: 4 },
  street_limited: { color: 'street', width: 1, minZoom: 13, zIndex: 4 },
  link: { color: 'street', width: 1, minZoom: 13, zIndex: 4 },
  tertiary: { color: 'avenue', width: 1.6, minZoom: 11, zIndex: 5 },
  secondary: { color: 'avenue', width: 2.4, minZoom: 0, zIndex: 5 },
  primary: { color: 'avenue', width: 3, minZoom: 0, zIndex: 5 },
  motorway_link: { color: 'motorway', width: 1.5, minZoom: 12, zIndex: 6 },
  trunk: { color: 'motorway', width: 3, minZoom: 0, zIndex: 7 },
  motorway: { color: 'motorway', width: 4, minZoom: 0, zIndex: 7 },
};

const LANDUSE_COLORS: Partial<Record<string, keyof MapPalette>> = {
  cemetery: 'park',
  grass: 'park',
  park: 'park',
  pitch: 'park',
  wood: 'park',
  sand: 'sand',
};

function getTextProperty(feature: FeatureLike, name: string): string {
  return String(feature.get(name) ?? '');
}

function createLabelStyle(
  palette: MapPalette,
  options: { text: string; font: string; placement?: 'line' },
): Style {
  return new Style({
    text: new Text({
      ...options,
      fill: new Fill({ color: palette.label }),
      stroke: new Stroke({ color: palette.halo, width: 2.5 }),
      padding: options.placement ? [4, 4, 4, 4] : [22, 18, 22, 18],
    }),
  });
}

function createRoadStyle(palette: MapPalette, road: RoadStyle, zoom: number) {
  const width = Math.min(road.width * 1.6 ** (zoom - TILE_ZOOM), 28);
  return new Style({
    stroke: new Stroke({ color: palette[road.color], width }),
    zIndex: road.zIndex,
  });
}

function getFeatureStyle(
  palette: MapPalette,
  feature: FeatureLike,
  zoom: number,
): Style | undefined {
  const featureClass = getTextProperty(feature, 'class');
  const name = getTextProperty(feature, 'name_en');
  switch (getTextProperty(feature, 'layer')) {
    case 'landuse': {
      const color = LANDUSE_COLORS[featureClass];
      return color && new Style({ fill: new Fill({ color: palette[color] }) });
    }
    case 'water':
      return new Style({ fill: new Fill({ color: palette.water }), zIndex: 1 });
    case 'road': {
      const road = ROAD_STYLES[featureClass];
      return road && zoom >= road.minZoom
        ? createRoadStyle(palette, road, zoom)
        : undefined;
    }
    case 'road_label':
      return zoom >= 14.5
        ? createLabelStyle(palette, {
            text: name,
            font: '10px Inter-Medium',
            placement: 'line',
          })
        : undefined;
    case 'place_label':
      if (getTextProperty(feature, 'type') === 'city') {
        return zoom < 12
          ? createLabelStyle(palette, { text: name, font: '15px Inter-Bold' })
          : undefined;
      }
      return zoom >= 12
        ? createLabelStyle(palette, {
            text: name.toUpperCase(),
            font: '10px Inter-SemiBold',
          })
        : undefined;
  }
  return undefined;
}

/** Chicago's streets, from one zoom level of vector tiles. */
export function createStreetLayer(palette: MapPalette): VectorTileLayer {
  return new VectorTileLayer({
    extent: CHICAGO_EXTENT,
    minZoom: MIN_STREET_ZOOM,
    declutter: true,
    source: new VectorTileSource({
      format: new MVT({
        layers: ['landuse', 'water', 'road', 'road_label', 'place_label'],
      }),
      tileGrid,
      transition: 0,
      tileUrlFunction: tileCoord =>
        Object.entries(TILE_URLS).find(([path]) =>
          path.endsWith(`/${tileCoord.join('-')}.mvt`),
        )?.[1],
    }),
    style: (feature, resolution) =>
      getFeatureStyle(
        palette,
        feature,
        Math.round(Math.log2(ZOOM_0_RESOLUTION / resolution)),
      ),
  });
}
