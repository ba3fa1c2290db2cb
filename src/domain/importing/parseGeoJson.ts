import { z } from 'zod';
import { isPresent } from '../collections';
import { toCoordinates, type Coordinates } from '../geo';
import { fail, succeed, type Result } from '../result';
import { parseAngles } from '../sharing/coordinateText';
import { createParsedFile, type PlaceRow } from './placeRows';
import type { ImportError, ParsedFile, TextFormat } from './types';
import { toCuisine, toTermKey } from './vocabulary';

/** A value of another type counts as absent, so that one odd property does not lose the place. */
function allowAbsent<Schema extends z.ZodType>(schema: Schema) {
  return schema.optional().catch(undefined);
}

const textSchema = allowAbsent(z.string());
const angleFields = { Latitude: textSchema, Longitude: textSchema };

const geometrySchema = z.object({
  type: z.string(),
  coordinates: z.unknown().optional(),
});

const collectionSchema = z.object({ features: z.array(z.unknown()) });
const featureSchema = z
  .object({
    geometry: allowAbsent(geometrySchema),
    properties: z.unknown().optional(),
  })
  .catch({});

/** Takeout's current keys are lowercase; the capitalized ones are from its older schema. */
const takeoutSchema = z
  .object({
    date: textSchema,
    google_maps_url: textSchema,
    location: allowAbsent(z.object({ name: textSchema, address: textSchema })),
    five_star_rating_published: z.unknown().optional(),
    review_text_published: textSchema,
    Title: textSchema,
    Published: textSchema,
    'Google Maps URL': textSchema,
    Location: allowAbsent(
      z.object({
        'Business Name': textSchema,
        Address: textSchema,
        'Geo Coordinates': allowAbsent(z.object(angleFields)),
        ...angleFields,
      }),
    ),
    'Star Rating': z.unknown().optional(),
    'Review Comment': textSchema,
  })
  .catch({});

/** Mapstr's keys, and those that other GeoJSON files commonly use. */
const namedSchema = z
  .object({
    name: textSchema,
    Name: textSchema,
    title: textSchema,
    address: textSchema,
    icon: textSchema,
    amenity: textSchema,
    cuisine: textSchema,
    userComment: textSchema,
    description: textSchema,
    tags: allowAbsent(
      z.array(
        z.union([
          z.object({ name: textSchema }).transform(tag => tag.name),
          textSchema,
        ]),
      ),
    ),
  })
  .catch({});

type Feature = z.infer<typeof featureSchema>;

function readTakeoutRow(properties: unknown, rowNumber: number): PlaceRow {
  const values = takeoutSchema.parse(properties);
  const { location: place, Location: oldPlace } = values;
  const oldAngles = oldPlace?.['Geo Coordinates'] ?? oldPlace;
  const address = place?.address ?? oldPlace?.Address;
  const review = values.review_text_published ?? values['Review Comment'];
  const isReviewed = [
    review,
    values.five_star_rating_published,
    values['Star Rating'],
  ].some(isPresent);
  return {
    rowNumber,
    name: place?.name ?? oldPlace?.['Business Name'] ?? values.Title ?? address,
    address,
    location: parseAngles(
      oldAngles?.Latitude ?? '',
      oldAngles?.Longitude ?? '',
    ),
    url: values.google_maps_url ?? values['Google Maps URL'],
    notes: [review],
    status: isReviewed ? 'been' : null,
    savedDate: values.date ?? values.Published,
  };
}

function readNamedRow(properties: unknown, rowNumber: number): PlaceRow {
  const values = namedSchema.parse(properties);
  return {
    rowNumber,
    name: values.name ?? values.Name ?? values.title,
    address: values.address,
    notes: [values.userComment, values.description],
    placeTypes: [values.icon, values.amenity].filter(isPresent),
    cuisines: values.cuisine?.split(';').map(toCuisine).filter(isPresent),
    tags: values.tags?.filter(isPresent),
  };
}

/** Some exporters write numbers as strings. */
function toDegrees(value: unknown): number {
  if (typeof value === 'string' && value.trim() !== '') {
    return Number(value);
  }
  return typeof value === 'number' ? value : NaN;
}

function readLocation({ geometry }: Feature): Coordinates | null {
  const position: unknown[] = Array.isArray(geometry?.coordinates)
    ? geometry.coordinates
    : [];
  return toCoordinates(toDegrees(position[1]), toDegrees(position[0]));
}

function detectFormat(features: Feature[]): TextFormat {
  const hasProperty = (...keys: string[]) =>
    features.some(
      ({ properties }) =>
        typeof properties === 'object' &&
        properties !== null &&
        keys.some(key => key in properties),
    );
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
  let content: unknown;
  try {
    content = JSON.parse(json);
  } catch {
    return fail('damagedFile');
  }
  const collection = collectionSchema.safeParse(content).data;
  if (!collection) {
    return fail('unsupportedFormat');
  }
  if (collection.features.length > maxRowCount) {
    return fail('tooManyRows');
  }
  const features = collection.features.map(feature =>
    featureSchema.parse(feature),
  );
  const format = detectFormat(features);
  const readRow = format === 'takeout-geojson' ? readTakeoutRow : readNamedRow;
  const rows = features.map((feature, index) => {
    const row = readRow(feature.properties, index + 1);
    row.location = readLocation(feature) ?? row.location;
    if (feature.geometry && toTermKey(feature.geometry.type) !== 'point') {
      row.skipReason = 'notAPoint';
    }
    return row;
  });
  return succeed(createParsedFile(fileName, format, rows));
}
