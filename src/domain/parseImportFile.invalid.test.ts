import fc from 'fast-check';
import { strToU8 } from 'fflate';
import expectedFiles from '../../test/fixtures/import/expected.json';
import { parseValidFile, readImportFixture } from '../../test/importFixtures';
import {
  MAX_IMPORT_BYTES,
  MAX_IMPORT_ROWS,
  type ImportedPlace,
} from './importing/types';
import { parseImportFile } from './parseImportFile';
import { MAX_STORED_NOTE_LENGTH } from './place';
import { placeDraftSchema } from './schemas';

function isStorable(place: ImportedPlace): boolean {
  return placeDraftSchema.safeParse({
    ...place,
    name: place.name ?? (place.location && 'Dropped pin'),
    status: place.status ?? 'want',
    note: place.note ?? '',
  }).success;
}

const repeatPastRowLimit = (row: string) => row.repeat(MAX_IMPORT_ROWS + 1);

it.each([
  ['an empty file', '', 'noPlaces'],
  ['a header without rows', 'Name,Note\n,\n', 'noPlaces'],
  ['prose', 'Dear diary,\ntoday I ate soup.', 'missingHeader'],
  ['an unclosed quote', 'Name,Note\nFig,"Good\nOak,Fine\n', 'unclosedQuote'],
  [
    'a note too long to store',
    `Name,Note\nFig,${'a'.repeat(MAX_STORED_NOTE_LENGTH + 1)}`,
    'noteTooLong',
  ],
  ['truncated JSON', '{"features": [', 'damagedFile'],
  ['truncated KML', '<kml><Placemark><name>Fig', 'damagedFile'],
  ['other JSON', '{"version": 1}', 'unsupportedFormat'],
  ['a web page', '<html><body>Sign in</body></html>', 'unsupportedFormat'],
  ['too many CSV rows', `Name\n${repeatPastRowLimit('a\n')}`, 'tooManyRows'],
  [
    'too many features',
    `{"features":[${repeatPastRowLimit('{},')}{}]}`,
    'tooManyRows',
  ],
  [
    'too many placemarks',
    `<kml>${repeatPastRowLimit('<Placemark/>')}</kml>`,
    'tooManyRows',
  ],
])('refuses %s', (_description, text, error) => {
  expect(parseImportFile('file', strToU8(text))).toEqual({
    ok: false,
    error,
  });
});

it.each(['latin1', 'utf16le'] as const)('refuses text in %s', encoding => {
  expect(
    parseImportFile('file', Buffer.from('Name\nCafé Fig', encoding)),
  ).toEqual({ ok: false, error: 'notUtf8' });
});

it('refuses a file over the size limit', () => {
  expect(parseImportFile('file', new Uint8Array(MAX_IMPORT_BYTES + 1))).toEqual(
    { ok: false, error: 'fileTooLarge' },
  );
});

it('accepts a file at the row limit', () => {
  const rows = Array.from(
    { length: MAX_IMPORT_ROWS },
    (_, index) => `Place ${index}`,
  );

  expect(parseValidFile(`Name\n${rows.join('\n')}\n`).places).toHaveLength(
    MAX_IMPORT_ROWS,
  );
});

it.each(Object.keys(expectedFiles))(
  'returns storable places or an error code for any mutation of %s',
  fileName => {
    const original = readImportFixture(fileName);
    const edit = fc.tuple(
      fc.nat(original.length),
      fc.nat(20),
      fc.array(fc.nat(127), { maxLength: 4 }),
    );

    fc.assert(
      fc.property(fc.array(edit, { minLength: 1, maxLength: 3 }), edits => {
        const bytes = [...original];
        for (const [start, deleteCount, insertion] of edits) {
          bytes.splice(start, deleteCount, ...insertion);
        }

        const result = parseImportFile(fileName, Uint8Array.from(bytes));

        const invalidPlaces = (result.ok ? result.value.places : []).filter(
          place => !isStorable(place),
        );
        expect(invalidPlaces).toEqual([]);
      }),
      { seed: 1, numRuns: 150 },
    );
  },
);
