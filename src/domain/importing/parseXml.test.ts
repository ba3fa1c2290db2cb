import { strToU8 } from 'fflate';
import {
  parseValidFile,
  readImportFixture,
} from '../../../test/importFixtures';
import { parseImportFile } from '../parseImportFile';

const DAMAGED = { ok: false, error: 'damagedFile' };

const createKml = (content: string) =>
  `<kml><Placemark><name>Fig</name>${content}</Placemark></kml>`;

const createDescribedKml = (description: string) =>
  createKml(`<description>${description}</description>`);

const parseText = (text: string) => parseImportFile('file', strToU8(text));

describe('KML', () => {
  it.each([
    ['HTML entities', '<![CDATA[Caf&eacute; &amp; 1 < 2]]>', 'Café & 1 < 2'],
    ['character references', 'Soup &#x1F35C; &#233;', 'Soup 🍜 é'],
    ['a bare ampersand', 'Fish & chips', 'Fish & chips'],
    ['a bare angle bracket', 'I <3 soup, a<b', 'I <3 soup, a<b'],
    [
      'text around CDATA',
      'Try <![CDATA[the soup]]> first',
      'Try the soup first',
    ],
    ['inline elements', '<b>Cash</b> <i>only</i>', 'Cash only'],
    ['a comment', 'Cash <!-- <b> -->only', 'Cash only'],
    ['an unclosed script tag', '<script>Cash only', 'Cash only'],
  ])('reads a description with %s', (_case, description, note) => {
    expect(
      parseValidFile(createDescribedKml(description)).places,
    ).toMatchObject([{ note }]);
  });

  it('keeps markup inside CDATA when it removes the styles', () => {
    const { places } = parseValidFile(
      '<kml><Placemark><Style><IconStyle/></Style><name><![CDATA[The <Style> Bar]]></name></Placemark></kml>',
    );

    expect(places).toMatchObject([{ name: 'The <Style> Bar' }]);
  });

  it('reads the point of a MultiGeometry', () => {
    const kml = createKml(
      '<MultiGeometry><LineString><coordinates>5,6 7,8</coordinates></LineString><Point><coordinates>2,1</coordinates></Point></MultiGeometry>',
    );

    expect(parseValidFile(kml).places).toMatchObject([
      { location: { lat: 1, lng: 2 } },
    ]);
  });

  it.each([
    '<Polygon><LinearRing><coordinates>1,2 3,4 5,6 1,2</coordinates></LinearRing></Polygon>',
    '<gx:Track><gx:coord>1 2 0</gx:coord><gx:coord>3 4 0</gx:coord></gx:Track>',
  ])('skips the placemark of %s', shape => {
    const kml = `<kml><Placemark>${shape}</Placemark><Placemark><name>Fig</name></Placemark></kml>`;

    expect(parseValidFile(kml).skippedRows).toMatchObject([
      { rowNumber: 1, reason: 'notAPoint' },
    ]);
  });

  it('reads an address from ExtendedData', () => {
    const kml = createKml(
      '<ExtendedData><Data name="address"><value>9 Sample Wynd</value></Data></ExtendedData>',
    );

    expect(parseValidFile(kml).places).toMatchObject([
      { address: '9 Sample Wynd' },
    ]);
  });

  it('ignores styles, schemas, overlays and network links', () => {
    const kml = `<kml><Document>
      <Style id="pin"><IconStyle><hotSpot x="1" y="2"/></IconStyle></Style>
      <StyleMap id="pins"/>
      <Schema><SimpleField name="stars" type="int"/></Schema>
      <GroundOverlay><name>Plan</name></GroundOverlay>
      <NetworkLink><Link><href>other.kml</href></Link></NetworkLink>
      <Placemark><name>Fig</name></Placemark>
    </Document></kml>`;

    expect(parseValidFile(kml).places).toMatchObject([{ name: 'Fig' }]);
  });
});

describe('GPX', () => {
  it.each([
    ['lat = "1"\nlon=\'2\'', { lat: 1, lng: 2 }],
    ['lat="N 1.5" lon="W 2.5"', { lat: 1.5, lng: -2.5 }],
    ['lat="" lon="2"', null],
  ])(
    'gives each waypoint its own location after %j',
    (attributes, location) => {
      const gpx = `<gpx><wpt ${attributes}><name>Fig</name></wpt><wpt lat="3" lon="4"><name>Oak</name></wpt></gpx>`;

      expect(parseValidFile(gpx).places).toMatchObject([
        { name: 'Fig', location },
        { name: 'Oak', location: { lat: 3, lng: 4 } },
      ]);
    },
  );

  it.each([
    '<link href="https://example.com/?a>b"><text>Menu</text></link>',
    '<extensions><ogr:Кухня>1</ogr:Кухня></extensions>',
  ])('reads a waypoint with %s', element => {
    const gpx = `<gpx xmlns:ogr="ogr"><wpt lat="1" lon="2">${element}<name>Fig</name></wpt></gpx>`;

    expect(parseValidFile(gpx).places).toMatchObject([{ name: 'Fig' }]);
  });

  it("reads the address of OsmAnd's extension", () => {
    expect(
      parseValidFile(readImportFixture('osmand-favorites.gpx')).places[0],
    ).toMatchObject({ address: '見本通り, 台東区' });
  });
});

describe('markup that holds no data', () => {
  it.each([
    ['a quote in a processing instruction', '<?editor mode="?>'],
    ['a tag in a processing instruction', '<?editor <a> ?>'],
    ['a DTD with brackets', '<!DOCTYPE kml [<!-- [1] --><!ENTITY a "<b>">]>'],
    ['a comment that starts with >', '<!--></a>-->'],
  ])('ignores %s', (_case, prolog) => {
    expect(parseValidFile(prolog + createKml('')).places).toMatchObject([
      { name: 'Fig' },
    ]);
  });
});

describe('malformed XML', () => {
  it.each([
    ['an end tag with a longer name', createKml('<Poin></Point>')],
    ['a missing end tag', createKml('<Point>')],
    ['unclosed CDATA', createDescribedKml('<![CDATA[Cash')],
    ['an unclosed comment', createKml('<!-- Cash')],
    [
      'more than 100 levels of nesting',
      createKml('<a>'.repeat(99) + '</a>'.repeat(99)),
    ],
    ['more than a million elements', createKml('<a/>'.repeat(1_000_000))],
    [
      'nesting deeper than the call stack',
      createKml('<a>'.repeat(100_000) + '</a>'.repeat(100_000)),
    ],
  ])('refuses %s', (_case, text) => {
    expect(parseText(text)).toEqual(DAMAGED);
  });

  it('refuses a file that is truncated anywhere inside its root', () => {
    const kml = createDescribedKml('<![CDATA[Cash]]><b id="1">only</b>');

    for (let length = '<kml>'.length; length < kml.length; length += 1) {
      expect(parseText(kml.slice(0, length))).toEqual(DAMAGED);
    }
  });

  it('does not expand the entities of a DTD', () => {
    const doctype = '<!DOCTYPE kml [<!ENTITY a "ha"><!ENTITY b "&a;&a;">]>';

    expect(
      parseValidFile(doctype + createDescribedKml('&b;')).places,
    ).toMatchObject([{ note: '&b;' }]);
  });
});
