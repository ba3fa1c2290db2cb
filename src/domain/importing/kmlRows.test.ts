import { readKmlRows } from './kmlRows';
import { parseXmlDocument } from './xml';

const LINE = '<LineString><coordinates>1,2 3,4</coordinates></LineString>';
const POINT = '<Point><coordinates> -3.17, 55.97,0 </coordinates></Point>';

function readPlacemark(content: string) {
  const [row] = readKmlRows(
    parseXmlDocument(`<kml><Placemark>${content}</Placemark></kml>`),
  );
  return row;
}

it('takes the point of a MultiGeometry', () => {
  expect(
    readPlacemark(`<MultiGeometry>${LINE}${POINT}</MultiGeometry>`),
  ).toMatchObject({
    location: { lat: 55.97, lng: -3.17 },
    skipReason: undefined,
  });
});

it('skips a MultiGeometry without a point', () => {
  expect(
    readPlacemark(`<MultiGeometry>${LINE}</MultiGeometry>`)?.skipReason,
  ).toBe('notAPoint');
});

it('keeps a point with unreadable coordinates, without a location', () => {
  expect(
    readPlacemark('<Point><coordinates>unknown</coordinates></Point>'),
  ).toMatchObject({ location: null, skipReason: undefined });
});

it('prefers a Data field to the element of the same name', () => {
  const row = readPlacemark(
    `<description>description: Soup<br/>Rating: 4</description>
     <ExtendedData><Data name="description"><value>Soup</value></Data></ExtendedData>`,
  );

  expect(row?.notes).toEqual(['Soup']);
});

it('reads a SimpleData field', () => {
  const row = readPlacemark(
    '<ExtendedData><SchemaData><SimpleData name="name">Fig</SimpleData></SchemaData></ExtendedData>',
  );

  expect(row?.name).toBe('Fig');
});

it('reads the saved date from the TimeStamp', () => {
  const row = readPlacemark('<TimeStamp><when>2026-03-01</when></TimeStamp>');

  expect(row?.savedDate).toBe('2026-03-01');
});
