import { setPhotoAvatar } from '../../src/store/actions/avatars';
import { createList } from '../../src/store/actions/lists';
import { openProDiary } from '../backupDiary';
import { createPickedPhoto } from '../fakeMedia';
import { seedPlace, seedRankedPlace, seedVisit, stagePhotos } from '../seed';

export type LinkedIds = Awaited<ReturnType<typeof openLinkedDiary>>['ids'];

/**
 * A Pro diary in which the place Fig has every kind of reference: the first rank, a photo avatar,
 * an entry in the list Dates, and a visit with a photo and the companions Maya and Theo.
 */
export async function openLinkedDiary() {
  const diary = await openProDiary();
  const fig = await seedRankedPlace(diary, 'Fig');
  const kumo = await seedRankedPlace(diary, 'Kumo');
  const wantPlace = await seedPlace(diary, 'Lula');
  const visit = await seedVisit(diary, fig, {
    companionNames: ['Maya', 'Theo'],
    media: await stagePhotos(diary, 1),
  });
  const avatar = await createPickedPhoto(diary.services.fileSystem);
  await setPhotoAvatar(diary, fig, avatar.path);
  const list = await createList(diary, 'Dates', [fig, kumo]);
  const [maya = '', theo = ''] = diary.store
    .getState()
    .people.map(person => person.id);
  return { diary, ids: { fig, kumo, wantPlace, visit, list, maya, theo } };
}
