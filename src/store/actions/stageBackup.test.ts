import fs from 'node:fs';
import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import {
  createPickedDocument,
  ignoreProgress,
  listCachedFiles,
  openFullDiary,
  VERSION_1_ARCHIVE_PATH,
} from '../../../test/backupDiary';
import { readSnapshot } from '../../../test/diarySnapshot';
import { listMediaFileNames } from '../../../test/seed';
import { openTestDiary, type TestDiary } from '../../../test/testDiary';
import {
  countDumpRecords,
  DUMP_FILE_NAME,
  DUMP_VERSION,
  type Dump,
} from '../../domain/backup/dump';
import { selectReferencedFileNames } from '../../storage/repositories/media';
import { getDiaryCounts } from '../queries/counts';
import { restoreBackup, stageBackup, type RestoreError } from './restore';

const ARCHIVE = new Uint8Array(fs.readFileSync(VERSION_1_ARCHIVE_PATH));
const ENTRIES = unzipSync(ARCHIVE);
const { [DUMP_FILE_NAME]: DUMP_BYTES = new Uint8Array(), ...MEDIA_ENTRIES } =
  ENTRIES;
const DUMP_TEXT = strFromU8(DUMP_BYTES);
const DUMP = JSON.parse(DUMP_TEXT) as Dump;

let diary: TestDiary;

beforeEach(async () => {
  diary = await openFullDiary();
});

function zipDumpText(text: string): Uint8Array {
  return zipSync({ ...MEDIA_ENTRIES, [DUMP_FILE_NAME]: strToU8(text) });
}

function zipDump(fields: Partial<Dump>): Uint8Array {
  return zipDumpText(JSON.stringify({ ...DUMP, ...fields }));
}

function stageBytes(bytes: Uint8Array, name?: string) {
  const document = createPickedDocument(diary, bytes, name);
  return stageBackup(diary, document, ignoreProgress);
}

describe.each<[string, RestoreError, Uint8Array]>([
  ['a truncated archive', 'damagedArchive', ARCHIVE.subarray(0, -300)],
  ['a zip without a dump', 'notBackup', zipSync(MEDIA_ENTRIES)],
  ['a dump of another format', 'notBackup', zipDumpText('{"version":1}')],
  ['a newer version', 'newerVersion', zipDump({ version: DUMP_VERSION + 1 })],
  [
    'a missing media file',
    'missingMedia',
    zipSync({ [DUMP_FILE_NAME]: DUMP_BYTES }),
  ],
  ['a dangling place id', 'danglingId', zipDump({ ranking: ['absent'] })],
  ['a dangling person id', 'danglingId', zipDump({ people: [] })],
  [
    'an entry with ../ in its name',
    'unsafeEntry',
    zipSync({ ...ENTRIES, '../photo.jpg': strToU8('photo') }),
  ],
  [
    'a media file name with ../',
    'invalidData',
    zipDumpText(DUMP_TEXT.replace('"fileName":"', '"fileName":"../')),
  ],
  ['truncated JSON', 'invalidData', zipDumpText(DUMP_TEXT.slice(0, 200))],
  [
    'a repeated id',
    'invalidData',
    zipDump({ lists: [...DUMP.lists, ...DUMP.lists] }),
  ],
  [
    'a ranked Want place',
    'invalidData',
    zipDump({ ranking: DUMP.places.map(place => place.id) }),
  ],
])('%s', (_description, expectedError, bytes) => {
  it(`is refused as ${expectedError}`, async () => {
    expect(await stageBytes(bytes)).toEqual({
      ok: false,
      error: expectedError,
    });
  });

  it('leaves the diary unchanged', async () => {
    const expected = await readSnapshot(diary);

    await stageBytes(bytes);

    expect(await readSnapshot(diary)).toEqual(expected);
  });

  it('leaves no temporary file', async () => {
    await stageBytes(bytes);

    expect(listCachedFiles(diary)).toEqual([]);
  });
});

it('refuses a file of another type as notBackup', async () => {
  expect(await stageBytes(strToU8('Name,Status'), 'places.csv')).toEqual({
    ok: false,
    error: 'notBackup',
  });
});

it('refuses when there is too little free space', async () => {
  jest
    .spyOn(diary.services.fileSystem, 'getFreeByteCount')
    .mockResolvedValue(1000);

  expect(await stageBytes(ARCHIVE)).toEqual({
    ok: false,
    error: 'notEnoughSpace',
  });
});

it('refuses a dump that is too large to parse', async () => {
  jest
    .spyOn(diary.services.zipArchive, 'listEntries')
    .mockResolvedValue([{ name: DUMP_FILE_NAME, byteCount: 1024 ** 3 }]);

  expect(await stageBytes(ARCHIVE)).toEqual({ ok: false, error: 'tooLarge' });
});

it('refuses an extraction that truncated a file without an error', async () => {
  const { zipArchive } = diary.services;
  const entries = await zipArchive.listEntries(VERSION_1_ARCHIVE_PATH);
  jest
    .spyOn(zipArchive, 'listEntries')
    .mockResolvedValue(
      entries.map(entry => ({ ...entry, byteCount: entry.byteCount + 1 })),
    );

  expect(await stageBytes(ARCHIVE)).toEqual({
    ok: false,
    error: 'extractionFailed',
  });
});

it('accepts a backup that was unzipped and zipped again', async () => {
  const bytes = zipSync({
    __MACOSX: { [`._${DUMP_FILE_NAME}`]: strToU8('metadata') },
    'My backup': ENTRIES,
  });

  expect(await stageBytes(bytes)).toMatchObject({ value: { dump: DUMP } });
});

it('rejects without Pro', async () => {
  diary = await openTestDiary();

  await expect(stageBytes(ARCHIVE)).rejects.toThrow('requires Pro');
});

it('refuses a mutated dump or restores all of it', async () => {
  const values: unknown[] = [];
  JSON.parse(DUMP_TEXT, (_key, value: unknown) => {
    values.push(value);
    return value;
  });
  // The dump's own values give mutations that have a valid type, such as another record's id.
  const mutations = fc.tuple(
    // Index 0 is the root, without which there is no JSON.
    fc.integer({ min: 1, max: values.length - 1 }),
    fc.oneof(
      fc.jsonValue(),
      fc.constantFrom(...values),
      fc.constant(undefined),
    ),
  );

  await fc.assert(
    fc.asyncProperty(mutations, async ([mutatedIndex, replacement]) => {
      let index = 0;
      const text = JSON.stringify(DUMP, (_key, value: unknown) =>
        index++ === mutatedIndex ? replacement : value,
      );
      const staged = await stageBytes(zipDumpText(text));
      if (!staged.ok) {
        return;
      }

      await restoreBackup(diary, staged.value, ignoreProgress);

      const referencedNames = await diary.database.runExclusive(
        selectReferencedFileNames,
      );
      expect(await getDiaryCounts(diary)).toEqual(
        countDumpRecords(staged.value.dump),
      );
      expect(await listMediaFileNames(diary)).toEqual(
        [...referencedNames].sort(),
      );
    }),
    { seed: 1, numRuns: 400 },
  );
});
