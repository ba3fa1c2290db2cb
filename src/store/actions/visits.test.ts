import { createPickedVideo } from '../../../test/fakeMedia';
import {
  getPlace,
  listMediaFileNames,
  seedPlace,
  seedPro,
  seedVisit,
  stagePhotos,
} from '../../../test/seed';
import {
  openTestDiary,
  setWritesFailing,
  type TestDiary,
} from '../../../test/testDiary';
import { getMediaFileNames } from '../../domain/visit';
import { getPlaceVisits, getVisit } from '../queries/visits';
import { stageMedia } from './media';
import { updatePlace } from './places';
import { deleteVisit } from './visits';

let diary: TestDiary;
let placeId: string;

beforeEach(async () => {
  diary = await openTestDiary();
  placeId = await seedPlace(diary, 'Osteria');
});

async function getStoredMedia(visitId: string) {
  return (await getVisit(diary, visitId))?.media ?? [];
}

describe('saveVisit', () => {
  it('stores every field', async () => {
    const fields = {
      date: '2026-12-31T23:30:00-06:00',
      dishes: [{ name: 'Ravioli', again: true }],
      spent: 1250,
      currency: 'EUR',
      note: 'Window table',
    };

    const visitId = await seedVisit(diary, placeId, fields);

    expect(await getVisit(diary, visitId)).toMatchObject(fields);
  });

  it('turns a Want place into Been', async () => {
    await seedVisit(diary, placeId);

    expect(getPlace(diary, placeId).status).toBe('been');
  });

  it('keeps the status Want when an old visit is edited', async () => {
    const id = await seedVisit(diary, placeId);
    await updatePlace(diary, placeId, { status: 'want' });

    await seedVisit(diary, placeId, { id, note: 'Edited' });

    expect(getPlace(diary, placeId).status).toBe('want');
  });

  it('updates both summaries when a visit moves to another place', async () => {
    const otherId = await seedPlace(diary, 'Other');
    const id = await seedVisit(diary, placeId);

    await seedVisit(diary, otherId, { id });

    expect(getPlace(diary, placeId).visitCount).toBe(0);
    expect(getPlace(diary, otherId).visitCount).toBe(1);
  });

  it('matches companions regardless of case and Unicode form', async () => {
    await seedVisit(diary, placeId, { companionNames: ['Zo\u00eb'] });
    await seedVisit(diary, placeId, { companionNames: [' ZOE\u0308 '] });

    expect(diary.store.getState().people).toMatchObject([{ name: 'Zoë' }]);
  });

  it('refuses a future date', async () => {
    await expect(
      seedVisit(diary, placeId, { date: '2027-01-10T12:01:00-06:00' }),
    ).rejects.toThrow(RangeError);
  });

  it('makes the first photo of the latest visit the cover', async () => {
    const media = await stagePhotos(diary, 2);
    await seedVisit(diary, placeId, { media });
    await seedVisit(diary, placeId, {
      date: '2025-01-01T12:00:00+00:00',
      media: await stagePhotos(diary, 1),
    });

    expect(getPlace(diary, placeId).cover?.fileName).toBe(media[0]?.fileName);
  });

  it('refuses a fourth photo on the free tier', async () => {
    const media = await stagePhotos(diary, 4);

    await expect(seedVisit(diary, placeId, { media })).rejects.toThrow(
      'freeLimit',
    );
  });

  it('stores a video with its duration for Pro', async () => {
    await seedPro(diary);
    const picked = await createPickedVideo(diary.services.fileSystem, 42.5);

    const visitId = await seedVisit(diary, placeId, {
      media: [await stageMedia(diary, picked)],
    });

    expect(await getStoredMedia(visitId)).toMatchObject([
      { kind: 'video', durationSec: 42.5 },
    ]);
  });

  it('keeps a 12-photo visit editable after Pro lapses', async () => {
    await seedPro(diary);
    const id = await seedVisit(diary, placeId, {
      media: await stagePhotos(diary, 12),
    });
    diary.services.clock.setTime(new Date('2029-01-01T00:00:00Z'));

    await seedVisit(diary, placeId, {
      id,
      note: 'Edited',
      media: await getStoredMedia(id),
    });

    expect(await getStoredMedia(id)).toHaveLength(12);
  });

  it('deletes the files of a removed photo', async () => {
    const id = await seedVisit(diary, placeId, {
      media: await stagePhotos(diary, 2),
    });
    const media = (await getStoredMedia(id)).slice(1);

    await seedVisit(diary, placeId, { id, media });

    expect(await listMediaFileNames(diary)).toEqual(
      getMediaFileNames(media).sort(),
    );
  });

  it('leaves no media file behind when the write fails', async () => {
    const media = await stagePhotos(diary, 1);
    await setWritesFailing(diary, true);

    await Promise.allSettled([seedVisit(diary, placeId, { media })]);

    expect(await listMediaFileNames(diary)).toEqual([]);
  });

  it('can save the same staged photos after a failed write', async () => {
    const media = await stagePhotos(diary, 1);
    await setWritesFailing(diary, true);
    await Promise.allSettled([seedVisit(diary, placeId, { media })]);
    await setWritesFailing(diary, false);

    await seedVisit(diary, placeId, { media });

    expect(await listMediaFileNames(diary)).toHaveLength(2);
  });
});

describe('deleteVisit', () => {
  it('removes the visit and its files', async () => {
    const visitId = await seedVisit(diary, placeId, {
      media: await stagePhotos(diary, 1),
    });

    await deleteVisit(diary, visitId);

    expect(await getPlaceVisits(diary, placeId)).toEqual([]);
    expect(await listMediaFileNames(diary)).toEqual([]);
  });
});
