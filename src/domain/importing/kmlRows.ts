/**
 * Reads placemarks from the DOM. togeojson searches each one about 20 times for styles
 * and other unused properties, which takes three times as long as parsing the file.
 */
import type { Document, Element } from '@xmldom/xmldom';
import { toCoordinates } from '../geo';
import { isPresent, type PlaceRow } from './placeRows';
import {
  convertHtmlToText,
  findChild,
  findElements,
  getChildText,
  listChildElements,
} from './xml';

const COLLECTION_NAMES = ['MultiGeometry', 'MultiTrack'];
const LINE_AND_POLYGON_NAMES = ['LineString', 'LinearRing', 'Polygon', 'Track'];

/** The children of `parent`, with each geometry collection replaced by its members. */
function listShapes(parent: Element): Element[] {
  return listChildElements(parent).flatMap(child =>
    COLLECTION_NAMES.includes(child.localName ?? '')
      ? listShapes(child)
      : child,
  );
}

/** The `Data` and `SimpleData` values, by name. */
function readDataFields(extendedData: Element | undefined) {
  const fields = new Map<string | null, string | undefined>();
  for (const child of listChildElements(extendedData)) {
    if (child.localName === 'Data') {
      fields.set(child.getAttribute('name'), getChildText(child, 'value'));
    } else if (child.localName === 'SchemaData') {
      for (const field of listChildElements(child)) {
        fields.set(field.getAttribute('name'), field.textContent?.trim());
      }
    }
  }
  return fields;
}

/** Organic Maps writes types such as `amenity-cafe` and `cuisine-pizza`. */
function readFeatureTypes(extendedData: Element | undefined): string[] {
  return listChildElements(findChild(extendedData, 'featureTypes'))
    .map(value => value.textContent?.trim().split('-')[1])
    .filter(isPresent);
}

function readPlacemark(placemark: Element, index: number): PlaceRow {
  const extendedData = findChild(placemark, 'ExtendedData');
  const fields = readDataFields(extendedData);
  // My Maps appends every column to the description element, and keeps the user's text in a field.
  const readValue = (name: string) =>
    fields.has(name) ? fields.get(name) : getChildText(placemark, name);
  const address = readValue('address');
  const shapes = listShapes(placemark);
  const point = shapes.find(shape => shape.localName === 'Point');
  const isLineOrPolygon =
    !point &&
    shapes.some(shape =>
      LINE_AND_POLYGON_NAMES.includes(shape.localName ?? ''),
    );
  const [lng = NaN, lat = NaN] =
    getChildText(point, 'coordinates')?.split(',').map(Number.parseFloat) ?? [];
  return {
    rowNumber: index + 1,
    skipReason: isLineOrPolygon ? 'notAPoint' : undefined,
    name: readValue('name') ?? address,
    address,
    location: toCoordinates(lat, lng),
    notes: [convertHtmlToText(readValue('description') ?? '')],
    placeTypes: readFeatureTypes(extendedData),
    // The list of a placemark is the folder that contains it, or else its document.
    listNames: [getChildText(placemark.parentNode, 'name')].filter(isPresent),
    savedDate: getChildText(findChild(placemark, 'TimeStamp'), 'when'),
  };
}

export function readKmlRows(xmlDocument: Document): PlaceRow[] {
  return findElements(xmlDocument, 'Placemark').map(readPlacemark);
}
