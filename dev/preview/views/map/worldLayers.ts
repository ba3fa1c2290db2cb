import Feature from 'ol/Feature';
import TopoJSON from 'ol/format/TopoJSON';
import Polygon from 'ol/geom/Polygon';
import VectorLayer from 'ol/layer/Vector';
import { fromLonLat } from 'ol/proj';
import VectorSource from 'ol/source/Vector';
import countriesUrl from 'world-atlas/countries-50m.json?url';
import type { MapPalette } from './palette';
import { MIN_STREET_ZOOM } from './streetLayer';

const ANTARCTICA_ID = '010';
/** Fiji and Russia. */
const ANTIMERIDIAN_COUNTRY_IDS = ['242', '643'];
const WORLD_WIDTH_METERS = 40_075_016.686;

/** A rough outline as [lng, lat], which continues the lake beyond the street tiles. The atlas has no lakes. */
// prettier-ignore
const LAKE_MICHIGAN = [
  [-87.584, 41.801], [-87.584, 41.966], [-87.636, 41.966], [-87.67, 42.05],
  [-87.82, 42.3], [-87.78, 42.75], [-87.89, 43.2], [-87.68, 43.9],
  [-87.3, 44.8], [-86.6, 45.7], [-85.5, 46.08], [-84.85, 45.8],
  [-85.4, 45.2], [-86.1, 44.85], [-86.5, 44.05], [-86.2, 43],
  [-86.3, 42.35], [-86.65, 41.85], [-87.25, 41.62], [-87.5, 41.69],
  [-87.55, 41.76], [-87.584, 41.801],
];

async function loadCountries(): Promise<Feature[]> {
  const response = await fetch(countriesUrl);
  const countries = new TopoJSON({ layers: ['countries'] })
    .readFeatures(await response.text())
    .filter(country => country.getId() !== ANTARCTICA_ID);
  for (const country of countries) {
    const geometry = country.getGeometry()?.transform('EPSG:4326', 'EPSG:3857');
    if (ANTIMERIDIAN_COUNTRY_IDS.includes(String(country.getId()))) {
      // These rings jump from 180° to -180°, which would draw a band around the world.
      geometry?.applyTransform(values => {
        values.forEach((value, index) => {
          if (index % 2 === 0 && value < 0) {
            values[index] = value + WORLD_WIDTH_METERS;
          }
        });
        return values;
      });
    }
  }
  return countries;
}

/** The countries, which load when the camera first zooms out, and Lake Michigan. */
export function createWorldLayers(palette: MapPalette): VectorLayer[] {
  const lakeOutline = LAKE_MICHIGAN.map(point => fromLonLat(point));
  return [
    new VectorLayer({
      maxZoom: MIN_STREET_ZOOM,
      background: palette.water,
      source: new VectorSource({ loader: loadCountries }),
      style: {
        'fill-color': palette.land,
        'stroke-color': palette.border,
        'stroke-width': 0.6,
      },
    }),
    new VectorLayer({
      source: new VectorSource({
        features: [new Feature(new Polygon([lakeOutline]))],
      }),
      style: { 'fill-color': palette.water },
    }),
  ];
}
