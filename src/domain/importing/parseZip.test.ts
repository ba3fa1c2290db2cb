import { strToU8, zipSync } from 'fflate';
import {
  parseValidFile,
  readImportFixture,
} from '../../../test/importFixtures';
import { parseImportFile } from '../parseImportFile';
import { MAX_IMPORT_BYTES, MAX_IMPORT_ROWS } from './types';

const DEFLATE_METHOD = 8;

function createZip(files: Record<string, string | Uint8Array>): Uint8Array {
  const entries = Object.entries(files).map(
    ([path, content]) =>
      [path, typeof content === 'string' ? strToU8(content) : content] as const,
  );
  return zipSync(Object.fromEntries(entries));
}

/** A ZIP whose first entry declares an unpacked size over the limit and fails when it is inflated. */
function createZipWithOversizedEntry(fileName: string): Uint8Array {
  const invalidDeflateData = new Uint8Array(30_000).fill(0xff);
  const zip = Buffer.from(
    zipSync({
      [fileName]: [invalidDeflateData, { level: 0 }],
      'places.csv': strToU8('Name\nFig'),
    }),
  );
  const directoryOffset = zip.indexOf('PK\x01\x02');
  zip.writeUInt16LE(DEFLATE_METHOD, directoryOffset + 10);
  zip.writeUInt32LE(MAX_IMPORT_BYTES + 1, directoryOffset + 24);
  return new Uint8Array(zip);
}

describe('a ZIP', () => {
  it("joins Mapstr's two files", () => {
    const zip = createZip({
      'mapstr.csv': readImportFixture('mapstr.csv'),
      'mapstr.geojson': readImportFixture('mapstr.geojson'),
    });

    expect(parseValidFile(zip)).toMatchObject({
      format: 'mapstr-zip',
      places: [
        {
          location: { lat: 48.8642319, lng: 2.3711058 },
          note: 'Menu du midi, 19 €\nRéserver',
          listNames: ['Bistrot', 'À essayer'],
          savedAt: '2025-11-08T12:31:07.412Z',
        },
        { name: 'L’Heure Cannelle', category: 'cafe' },
      ],
    });
  });

  it("joins Takeout's files by cid", () => {
    const zip = createZip({
      'Takeout/Maps/Saved Places.json': readImportFixture(
        'takeout-saved-places-old.json',
      ),
      'Takeout/Saved/Lunch.csv':
        'Title,Note,URL\nQuillfern,Soup,https://maps.google.com/?cid=11820394857261500123',
    });

    expect(parseValidFile(zip)).toMatchObject({
      format: 'takeout-zip',
      places: [
        { name: 'Quillfern Kitchen', note: 'Soup', listNames: ['Lunch'] },
        { name: 'Beispielgasse 4, Wien' },
      ],
    });
  });

  it("joins Beli's files and ignores its other tables", () => {
    const zip = createZip({
      'rankings.csv': readImportFixture('beli-rankings.csv'),
      'bookmarks.csv':
        'Business Name,City,Category,Bookmarked Date\nFig,York,BAR,2026-01-04',
      'notes_dishes.csv':
        'Field Type,Business Name,City,Note Text\nNotes,Marrowgate Diner,"Chicago, IL",Get the pie',
      'labels.csv': 'Label Name,Business Name,City\nDate night,Fig,York',
      'user_profile.csv': 'Name,Email\nAda,ada@mail.example',
      'devices.csv': 'Name,Type\nPhone,iOS',
    });

    expect(parseValidFile(zip)).toMatchObject({
      format: 'beli-zip',
      places: [
        { name: 'Marrowgate Diner', status: 'been', note: 'Get the pie' },
        { name: 'Thistledown Canteen' },
        { name: 'Larkspindle Bakery' },
        {
          name: 'Fig',
          status: 'want',
          category: 'bar',
          listNames: ['Date night'],
          rankPosition: null,
        },
      ],
    });
  });

  it('reads a KMZ inside it', () => {
    const zip = createZip({
      'My Maps/Trip.kmz': readImportFixture('organic-maps-backup.kmz'),
    });

    expect(parseValidFile(zip).places).toHaveLength(2);
  });

  it('reports an unreadable entry and reads the others', () => {
    expect(
      parseValidFile(
        createZip({ 'a/broken.json': '{', 'places.csv': 'Name\nFig' }),
      ),
    ).toMatchObject({
      places: [{ name: 'Fig' }],
      skippedRows: [{ fileName: 'broken.json', reason: 'unreadableFile' }],
    });
  });

  it('neither inflates a photo nor counts it towards the size limit', () => {
    expect(
      parseValidFile(createZipWithOversizedEntry('photo.jpg')).places,
    ).toMatchObject([{ name: 'Fig' }]);
  });

  it('is refused by its unpacked size without being inflated', () => {
    expect(
      parseImportFile('a.zip', createZipWithOversizedEntry('large.csv')),
    ).toEqual({ ok: false, error: 'fileTooLarge' });
  });

  it('applies the row limit to all entries together', () => {
    const csv = `Name\n${'a\n'.repeat(MAX_IMPORT_ROWS / 2 + 1)}`;

    expect(
      parseImportFile('a.zip', createZip({ 'a.csv': csv, 'b.csv': csv })),
    ).toEqual({ ok: false, error: 'tooManyRows' });
  });

  it.each([
    ['only photos', createZip({ 'photo.jpg': 'x' }), 'noPlaces'],
    [
      'a workbook',
      createZip({ 'xl/workbook.xml': '<workbook/>' }),
      'spreadsheetWorkbook',
    ],
    [
      'a truncated end',
      createZip({ 'a.csv': 'Name\nFig' }).slice(0, -30),
      'damagedFile',
    ],
    [
      'only text that is not UTF-8',
      createZip({ 'a.csv': Uint8Array.of(0xe9, 0x20) }),
      'notUtf8',
    ],
  ])('is refused with %s', (_description, zip, error) => {
    expect(parseImportFile('a.zip', zip)).toEqual({ ok: false, error });
  });
});
