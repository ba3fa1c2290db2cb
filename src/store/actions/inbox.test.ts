import fs from 'node:fs';
import {
  listInboxFileNames,
  sharePlace,
  writeInboxFile,
} from '../../../test/inbox';
import { seedPlace, WICKER_PARK } from '../../../test/seed';
import {
  openTestDiary,
  setWritesFailing,
  type TestDiary,
} from '../../../test/testDiary';
import { getAllPlaces } from '../selectors';
import { mergeInbox } from './inbox';

let diary: TestDiary;

beforeEach(async () => {
  diary = await openTestDiary();
});

function getPlaces() {
  return getAllPlaces(diary.store.getState());
}

it.each([
  [
    'ios.json',
    {
      name: 'Quillfern Kitchen',
      status: 'been',
      note: 'Ask for the terrace',
      location: { lat: 51.513412, lng: -0.131877 },
    },
  ],
  [
    'android.json',
    {
      name: 'Saffron Ledger',
      status: 'want',
      location: null,
      sourceUrl: 'https://maps.app.goo.gl/XyZ789',
    },
  ],
])('merges the version 1 file %s', async (fileName, expected) => {
  const content = fs.readFileSync(`test/fixtures/inbox-v1/${fileName}`, 'utf8');
  await writeInboxFile(diary, fileName, content);

  await mergeInbox(diary);

  expect(getPlaces()).toMatchObject([expected]);
});

it('removes a merged file', async () => {
  await sharePlace(diary, { name: 'Osteria' });

  await mergeInbox(diary);

  expect(await listInboxFileNames(diary)).toEqual([]);
});

it('merges shares in the order in which they were made', async () => {
  await sharePlace(diary, {
    id: 'a',
    name: 'Later',
    sharedAt: '2027-01-02T00:00:00Z',
  });
  await sharePlace(diary, {
    id: 'b',
    name: 'Earlier',
    sharedAt: '2027-01-01T00:00:00Z',
  });

  await mergeInbox(diary);

  expect(getPlaces()).toMatchObject([{ name: 'Earlier' }, { name: 'Later' }]);
});

it('adds a place once when its file outlives the commit', async () => {
  await sharePlace(diary, { name: 'Osteria' });
  jest
    .spyOn(diary.services.fileSystem, 'remove')
    .mockRejectedValueOnce(new Error('The process was killed.'));
  await mergeInbox(diary);

  await mergeInbox(diary);

  expect(getPlaces()).toHaveLength(1);
  expect(await listInboxFileNames(diary)).toEqual([]);
});

it('adds a place once when two merges overlap', async () => {
  await sharePlace(diary, { name: 'Osteria' });

  await Promise.all([mergeInbox(diary), mergeInbox(diary)]);

  expect(getPlaces()).toHaveLength(1);
});

it('leaves a share that arrives during a merge for the next one', async () => {
  await sharePlace(diary, { name: 'First' });
  const unsubscribe = diary.store.subscribe(() => {
    unsubscribe();
    void sharePlace(diary, { name: 'Second' });
  });
  await mergeInbox(diary);

  await mergeInbox(diary);

  expect(getPlaces()).toMatchObject([{ name: 'First' }, { name: 'Second' }]);
});

it('keeps a share whose write fails', async () => {
  await sharePlace(diary, { id: 'a', name: 'Osteria' });
  await setWritesFailing(diary, true);

  const outcome = await mergeInbox(diary);

  expect(outcome.failedCount).toBe(1);
  expect(await listInboxFileNames(diary)).toEqual(['a.json']);
});

it('ignores a partially written file', async () => {
  await writeInboxFile(diary, 'a.tmp', '{"version":1,');

  const outcome = await mergeInbox(diary);

  expect(outcome.unreadableCount).toBe(0);
  expect(await listInboxFileNames(diary)).toEqual(['a.tmp']);
});

describe.each(['{"version":1,', '{"version":2}', ''])(
  'the unreadable file "%s"',
  content => {
    beforeEach(() => writeInboxFile(diary, 'a.json', content));

    it('is reported once', async () => {
      const outcomes = [await mergeInbox(diary), await mergeInbox(diary)];

      expect(outcomes.map(outcome => outcome.unreadableCount)).toEqual([1, 0]);
    });

    it('is kept under another name', async () => {
      await mergeInbox(diary);

      expect(await listInboxFileNames(diary)).toEqual(['a.json.unreadable']);
    });

    it('does not block another share', async () => {
      await sharePlace(diary, { name: 'Osteria' });

      await mergeInbox(diary);

      expect(getPlaces()).toHaveLength(1);
    });
  },
);

it('merges a 1 MB share without guessing a position', async () => {
  await sharePlace(diary, {
    name: 'Menu',
    text: '12, 34 dumplings '.repeat(62_000),
  });

  await mergeInbox(diary);

  expect(getPlaces()).toMatchObject([{ name: 'Menu', location: null }]);
});

it('leaves a duplicate in the inbox for the user to decide', async () => {
  const placeId = await seedPlace(diary, 'Osteria', { location: WICKER_PARK });
  await sharePlace(diary, { id: 'a', name: 'OSTERIA', ...WICKER_PARK });

  const outcome = await mergeInbox(diary);

  expect(outcome.duplicates).toMatchObject([{ existingPlaceId: placeId }]);
  expect(await listInboxFileNames(diary)).toEqual(['a.json']);
});
