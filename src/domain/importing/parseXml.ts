import { gpx } from '@tmcw/togeojson';
import type { Document } from '@xmldom/xmldom';
import { z } from 'zod';
import { fail, succeed, type Result } from '../result';
import { parseAngles } from '../sharing/coordinateText';
import { readKmlRows } from './kmlRows';
import { createParsedFile, isPresent, type PlaceRow } from './placeRows';
import type { ImportError, ParsedFile } from './types';
import { convertHtmlToText, findElements, parseXmlDocument } from './xml';

const text = z.string().optional().catch(undefined);

const waypointSchema = z.object({
  name: text,
  desc: text,
  cmt: text,
  type: text,
  time: text,
  osmand_address: text,
  osmand_icon: text,
  osmand_amenity_subtype: text,
});

function readGpxRows(xmlDocument: Document): PlaceRow[] {
  const locations = findElements(xmlDocument, 'wpt').map(waypoint => {
    const location = parseAngles(
      waypoint.getAttribute('lat')?.trim() ?? '',
      waypoint.getAttribute('lon')?.trim() ?? '',
    );
    if (!location) {
      // togeojson drops a waypoint without numeric coordinates, and its name with it.
      waypoint.setAttribute('lat', '0');
      waypoint.setAttribute('lon', '0');
    }
    return location;
  });
  const waypoints = gpx(xmlDocument).features.filter(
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
  // Counting tags refuses a large file before the slow construction of its DOM.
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
