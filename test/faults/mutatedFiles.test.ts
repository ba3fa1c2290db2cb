import fs from 'node:fs';
import fc from 'fast-check';
import { mergeInbox } from '../../src/store/actions/inbox';
import {
  discardStagedBackup,
  stageBackup,
} from '../../src/store/actions/restore';
import {
  createPickedDocument,
  ignoreProgress,
  listCachedFiles,
  openProDiary,
  VERSION_1_ARCHIVE_PATH,
} from '../backupDiary';
import { listInboxFileNames } from '../inbox';
import { openTestDiary } from '../testDiary';

// The link, share, amount, import and dump parsers have such properties in their own tests.

/** The file at `path` with up to three ranges of bytes replaced. */
function createMutations(path: string): fc.Arbitrary<Uint8Array> {
  const original = fs.readFileSync(path);
  const edit = fc.record({
    start: fc.noBias(fc.nat(original.length)),
    deleteCount: fc.nat(2),
    insertion: fc.array(fc.nat(255), { maxLength: 2 }),
  });
  return fc.array(edit, { minLength: 1, maxLength: 3 }).map(edits => {
    const bytes = [...original];
    for (const { start, deleteCount, insertion } of edits) {
      bytes.splice(start, deleteCount, ...insertion);
    }
    return Uint8Array.from(bytes);
  });
}

it('stages or refuses a mutated archive, and leaves no file behind', async () => {
  const diary = await openProDiary();

  await fc.assert(
    fc.asyncProperty(createMutations(VERSION_1_ARCHIVE_PATH), async bytes => {
      const document = createPickedDocument(diary, bytes);

      const staged = await stageBackup(diary, document, ignoreProgress);
      if (staged.ok) {
        await discardStagedBackup(diary, staged.value);
      }

      expect(listCachedFiles(diary)).toEqual([]);
    }),
    { seed: 1, numRuns: 300 },
  );
});

it.each(['ios', 'android'])(
  'saves or sets aside a mutated inbox file of %s',
  async platform => {
    const mutations = createMutations(
      `test/fixtures/inbox-v1/${platform}.json`,
    );

    await fc.assert(
      fc.asyncProperty(mutations, async bytes => {
        const diary = await openTestDiary();
        const directory = await diary.services.fileSystem.getInboxDirectory();
        fs.mkdirSync(directory);
        fs.writeFileSync(`${directory}/share.json`, bytes);

        const { addedPlaceIds } = await mergeInbox(diary);
        diary.services.closeConnections();

        expect(await listInboxFileNames(diary)).toEqual(
          addedPlaceIds.length === 1 ? [] : ['share.json.unreadable'],
        );
      }),
      { seed: 1, numRuns: 50 },
    );
  },
);
