import fc from 'fast-check';
import {
  createPlaceDraft,
  MAX_STORED_NOTE_LENGTH,
} from '../../src/domain/place';
import { placeNameSchema } from '../../src/domain/schemas';
import { cleanText } from '../../src/domain/text';
import { createList, importList } from '../../src/store/actions/lists';
import {
  mergeDraftIntoPlace,
  updatePlace,
} from '../../src/store/actions/places';
import { getVisit } from '../../src/store/queries/visits';
import {
  createArchiveBytes,
  openProDiary,
  restoreArchive,
} from '../backupDiary';
import { getPlace, seedPlace, seedVisit, WICKER_PARK } from '../seed';
import type { TestDiary } from '../testDiary';

const LONE_SURROGATE = '\ud83c';

const anyName = fc
  .string({
    unit: fc.oneof(
      fc.constantFrom(
        '\0',
        LONE_SURROGATE,
        '\udf55',
        "'",
        '"',
        '\\',
        '%',
        ',',
        '\n',
        '\ufeff',
      ),
      fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
    ),
    maxLength: 12,
  })
  .filter(text => cleanText(text) !== '');

let diary: TestDiary;

beforeEach(async () => {
  diary = await openProDiary();
});

async function restoreOwnBackup() {
  await restoreArchive(diary, await createArchiveBytes(diary));
}

it('reads any text back from a backup as it was validated', async () => {
  await fc.assert(
    fc.asyncProperty(anyName, async text => {
      diary = await openProDiary();
      const placeId = await seedPlace(diary, text, { note: text });
      const visitId = await seedVisit(diary, placeId, {
        note: text,
        dishes: [{ name: text, again: false }],
        companionNames: [text],
      });
      await createList(diary, text);

      await restoreOwnBackup();

      const expected = cleanText(text);
      expect({
        ...diary.store.getState(),
        place: getPlace(diary, placeId),
        visit: await getVisit(diary, visitId),
      }).toMatchObject({
        place: { name: expected, note: expected },
        visit: { note: expected, dishes: [{ name: expected }] },
        people: [{ name: expected }],
        lists: [{ name: expected }],
      });
    }),
    { seed: 1, numRuns: 30 },
  );
});

it('recognises a companion whose name has a lone surrogate', async () => {
  const placeId = await seedPlace(diary, 'Fig');
  const companionNames = [`Maya ${LONE_SURROGATE}`];

  await seedVisit(diary, placeId, { companionNames });
  await seedVisit(diary, placeId, { companionNames });

  expect(diary.store.getState().people).toHaveLength(1);
});

it('recognises a shared place whose name has a lone surrogate', async () => {
  diary.store.setState({ isOnline: false });
  const name = placeNameSchema.parse(`Fig ${LONE_SURROGATE}`);
  const places = [{ name, location: WICKER_PARK, cuisines: [], price: null }];

  await importList(diary, { name: 'Dates', places });
  await importList(diary, { name: 'Dates', places });

  expect(diary.store.getState().places.size).toBe(1);
});

it('keeps a merged note that is only part of a line of the saved note', async () => {
  const placeId = await seedPlace(diary, 'Fig', {
    note: 'Not worth the queue',
  });
  const draft = createPlaceDraft({ name: 'Fig', note: 'worth the queue' });

  await mergeDraftIntoPlace(diary, placeId, draft);

  expect(getPlace(diary, placeId).note).toBe(
    'Not worth the queue\n\nworth the queue',
  );
});

describe('a note of the maximum stored length', () => {
  const note = '🍕'.repeat(MAX_STORED_NOTE_LENGTH);
  let placeId: string;

  beforeEach(async () => {
    placeId = await seedPlace(diary, 'Fig', { note });
  });

  it('is restored from a backup', async () => {
    await restoreOwnBackup();

    expect(getPlace(diary, placeId).note).toHaveLength(note.length);
  });

  it('leaves its place editable', async () => {
    await updatePlace(diary, placeId, { status: 'been' });

    expect(getPlace(diary, placeId).status).toBe('been');
  });

  it('refuses a merge that would lengthen it', async () => {
    const draft = createPlaceDraft({ name: 'Fig', note: 'More' });

    await expect(mergeDraftIntoPlace(diary, placeId, draft)).rejects.toThrow(
      'tooLong',
    );
  });
});
