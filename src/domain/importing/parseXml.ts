import { gpx, kml } from '@tmcw/togeojson';
import type { Document } from '@xmldom/xmldom';
import { z } from 'zod';
import { isPresent } from '../collections';
import { toCoordinates } from '../geo';
import { memoizeByIdentity } from '../memoize';
import { fail, succeed, type Result } from '../result';
import { parseAngles } from '../sharing/coordinateText';
import { createParsedFile, type PlaceRow } from './placeRows';
import type { ImportError, ParsedFile } from './types';
import { convertHtmlToText, findChild, parseXmlDocument } from './xml';
import type { XmlElement } from './xmlElement';

const textSchema = z.string().optional().catch(undefined);

const placemarkSchema = z.object({
  name: textSchema,
  address: textSchema,
  timestamp: textSchema,
  description: z.union([
    z.object({ value: z.string() }).transform(html => html.value),
    textSchema,
  ]),
});

const waypointSchema = z.object({
  name: textSchema,
  desc: textSchema,
  cmt: textSchema,
  type: textSchema,
  time: textSchema,
  osmand_address: textSchema,
  osmand_icon: textSchema,
  osmand_amenity_subtype: textSchema,
});

/** togeojson's types require a whole DOM, of which it reads only what `XmlElement` has. */
function toDomDocument(xmlDocument: XmlElement): Document {
  return xmlDocument as unknown as Document;
}

/** Organic Maps writes types such as `amenity-cafe` and `cuisine-pizza`, which togeojson leaves out. */
function readFeatureTypes(placemark: XmlElement | undefined): string[] {
  const featureTypes = findChild(
    findChild(placemark, 'ExtendedData'),
    'featureTypes',
  );
  return (featureTypes?.children ?? [])
    .map(value => value.textContent.trim().split('-')[1])
    .filter(isPresent);
}

/** Cached, because a container without a name is searched to its last placemark. */
const readContainerNames = memoizeByIdentity((container: XmlElement) => {
  const name = findChild(container, 'name')?.textContent.trim();
  return name ? [name] : [];
});

/** The list of a placemark is the folder that contains it, or else its document. */
function readListNames(placemark: XmlElement | undefined): string[] {
  const container = placemark?.parentNode;
  return container ? [...readContainerNames(container)] : [];
}

function readKmlRows(xmlDocument: XmlElement): PlaceRow[] {
  const placemarks = xmlDocument.getElementsByTagName('Placemark');
  // togeojson returns one feature for each placemark, in order, before overlays and network links.
  const features = kml(toDomDocument(xmlDocument)).features.slice(
    0,
    placemarks.length,
  );
  return features.map(({ geometry, properties }, index) => {
    const values = placemarkSchema.parse(properties);
    const shapes =
      geometry?.type === 'GeometryCollection'
        ? geometry.geometries
        : [geometry];
    const point = shapes.find(shape => shape?.type === 'Point');
    const [lng = NaN, lat = NaN] = point?.coordinates ?? [];
    return {
      rowNumber: index + 1,
      skipReason: geometry && !point ? 'notAPoint' : undefined,
      name: values.name ?? values.address,
      address: values.address,
      location: toCoordinates(lat, lng),
      notes: [convertHtmlToText(values.description ?? '')],
      placeTypes: readFeatureTypes(placemarks[index]),
      listNames: readListNames(placemarks[index]),
      savedDate: values.timestamp?.trim(),
    };
  });
}

function readGpxRows(xmlDocument: XmlElement): PlaceRow[] {
  const locations = xmlDocument.getElementsByTagName('wpt').map(waypoint => {
    const location = parseAngles(
      waypoint.getAttribute('lat')?.trim() ?? '',
      waypoint.getAttribute('lon')?.trim() ?? '',
    );
    // togeojson drops a waypoint without numeric coordinates, and its name with it.
    waypoint.setAttribute('lat', '0');
    waypoint.setAttribute('lon', '0');
    return location;
  });
  const waypoints = gpx(toDomDocument(xmlDocument)).features.filter(
    ({ geometry }) => geometry.type === 'Point',
  );
  return waypoints.map(({ properties }, index) => {
    const values = waypointSchema.parse(properties);
    return {
      rowNumber: index + 1,
      name: values.name,
      address: values.osmand_address,
      location: locations[index],
      notes: [convertHtmlToText(values.desc ?? ''), values.cmt],
      placeTypes: [
        values.osmand_amenity_subtype,
        values.osmand_icon?.replace(/^amenity_/, ''),
      ].filter(isPresent),
      listNames: [values.type].filter(isPresent),
      savedDate: values.time?.trim(),
    };
  });
}

/** Reads KML or GPX. */
export function parseXml(
  fileName: string,
  xml: string,
  maxRowCount: number,
): Result<ParsedFile, ImportError> {
  const format = /<(kml|gpx)[\s>]/.exec(xml)?.[1];
  if (format !== 'kml' && format !== 'gpx') {
    return fail('unsupportedFormat');
  }
  // Counting tags refuses a large file before it is parsed.
  if ((xml.match(/<(?:Placemark|wpt)[\s/>]/g)?.length ?? 0) > maxRowCount) {
    return fail('tooManyRows');
  }
  let rows: PlaceRow[];
  try {
    const xmlDocument = parseXmlDocument(xml);
    rows =
      format === 'kml' ? readKmlRows(xmlDocument) : readGpxRows(xmlDocument);
  } catch {
    return fail('damagedFile');
  }
  return succeed(createParsedFile(fileName, format, rows));
}
