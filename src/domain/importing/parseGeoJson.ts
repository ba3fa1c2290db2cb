import { isPresent } from '../collections';
import { toCoordinates, type Coordinates } from '../geo';
import { fail, succeed, type Result } from '../result';
import { parseAngles } from '../sharing/coordinateText';
import { createParsedFile, type PlaceRow } from './placeRows';
import type { ImportError, ParsedFile, TextFormat } from './types';
import { createTermLookup, toCuisine } from './vocabulary';

type JsonObject = Partial<Record<string, unknown>>;

interface Feature {
  geometry: JsonObject;
  properties: JsonObject;
}

// A value of another type counts as absent, so that one odd property does not lose the place.

function toObject(value: unknown): JsonObject {
  return typeof value === 'object' && value !== null ? value : {};
}

function toArray(value: unknown): unknown[] {
  return Array.isArray(value) ? value : [];
}

function toText(value: unknown): string | undefined {
  return typeof value === 'string' ? value : undefined;
}

/** Some exporters write numbers as strings. */
function toDegrees(value: unknown): number {
  if (typeof value === 'string' && value.trim() !== '') {
    return Number(value);
  }
  return typeof value === 'number' ? value : NaN;
}

function toFeature(value: unknown): Feature {
  const { geometry, properties } = toObject(value);
  return { geometry: toObject(geometry), properties: toObject(properties) };
}

/** Takeout's current keys are lowercase; the capitalized ones are from its older schema. */
function readTakeoutRow(properties: JsonObject, rowNumber: number): PlaceRow {
  const place = toObject(properties.location);
  const oldPlace = toObject(properties.Location);
  const oldAngles = toObject(oldPlace['Geo Coordinates'] ?? oldPlace);
  const address = toText(place.address) ?? toText(oldPlace.Address);
  const review =
    toText(properties.review_text_published) ??
    toText(properties['Review Comment']);
  const isReviewed = [
    review,
    properties.five_star_rating_published,
    properties['Star Rating'],
  ].some(isPresent);
  return {
    rowNumber,
    name:
      toText(place.name) ??
      toText(oldPlace['Business Name']) ??
      toText(properties.Title) ??
      address,
    address,
    location: parseAngles(
      toText(oldAngles.Latitude) ?? '',
      toText(oldAngles.Longitude) ?? '',
    ),
    url:
      toText(properties.google_maps_url) ??
      toText(properties['Google Maps URL']),
    notes: [review],
    status: isReviewed ? 'been' : null,
    savedDate: toText(properties.date) ?? toText(properties.Published),
  };
}

/** Reads Mapstr's keys, and those that other GeoJSON files commonly use. */
function readNamedRow(properties: JsonObject, rowNumber: number): PlaceRow {
  return {
    rowNumber,
    name:
      toText(properties.name) ??
      toText(properties.Name) ??
      toText(properties.title),
    address: toText(properties.address),
    notes: [toText(properties.userComment), toText(properties.description)],
    placeTypes: [toText(properties.icon), toText(properties.amenity)].filter(
      isPresent,
    ),
    cuisines: toText(properties.cuisine)
      ?.split(';')
      .map(toCuisine)
      .filter(isPresent),
    tags: toArray(properties.tags)
      .map(tag => toText(tag) ?? toText(toObject(tag).name))
      .filter(isPresent),
  };
}

function readLocation(geometry: JsonObject): Coordinates | null {
  const position = toArray(geometry.coordinates);
  return toCoordinates(toDegrees(position[1]), toDegrees(position[0]));
}

const findPointType = createTermLookup({ Point: 'point' });

function isOtherShape(geometry: JsonObject): boolean {
  const type = toText(geometry.type);
  return type !== undefined && findPointType(type) === null;
}

function detectFormat(features: Feature[]): TextFormat {
  const hasProperty = (...keys: string[]) =>
    keys.some(key => features.some(({ properties }) => key in properties));
  if (hasProperty('google_maps_url', 'Google Maps URL')) {
    return 'takeout-geojson';
  }
  return hasProperty('address') && hasProperty('icon', 'userComment', 'tags')
    ? 'mapstr-geojson'
    : 'generic-geojson';
}

export function parseGeoJson(
  fileName: string,
  json: string,
  maxRowCount: number,
): Result<ParsedFile, ImportError> {
  let collection: JsonObject;
  try {
    collection = toObject(JSON.parse(json));
  } catch {
    return fail('damagedFile');
  }
  if (!Array.isArray(collection.features)) {
    return fail('unsupportedFormat');
  }
  if (collection.features.length > maxRowCount) {
    return fail('tooManyRows');
  }
  const features = collection.features.map(toFeature);
  const format = detectFormat(features);
  const readRow = format === 'takeout-geojson' ? readTakeoutRow : readNamedRow;
  const rows = features.map(({ geometry, properties }, index) => {
    const row = readRow(properties, index + 1);
    row.location = readLocation(geometry) ?? row.location;
    if (isOtherShape(geometry)) {
      row.skipReason = 'notAPoint';
    }
    return row;
  });
  return succeed(createParsedFile(fileName, format, rows));
}
