import {
  listMediaFileNames,
  seedPlace,
  seedVisit,
  stagePhotos,
} from '../../../test/seed';
import { openTestDiary, type TestDiary } from '../../../test/testDiary';
import { getMediaFileNames } from '../../domain/visit';
import { getMediaPath } from '../../storage/mediaFiles';
import { removeUnreferencedMedia } from './media';

let diary: TestDiary;

beforeEach(async () => {
  diary = await openTestDiary();
});

function writeUnreferencedFile() {
  const { fileSystem } = diary.services;
  return fileSystem.writeText(getMediaPath(fileSystem, 'unreferenced.jpg'), '');
}

describe('stageMedia', () => {
  it('removes the picked original', async () => {
    const { fileSystem } = diary.services;

    await stagePhotos(diary, 1);

    const entries = await fileSystem.listDirectory(fileSystem.cacheDirectory);
    expect(entries.filter(entry => !entry.isDirectory)).toEqual([]);
  });
});

describe('removeUnreferencedMedia', () => {
  it('removes only the files that no row refers to', async () => {
    const media = await stagePhotos(diary, 1);
    await seedVisit(diary, await seedPlace(diary, 'Osteria'), { media });
    await writeUnreferencedFile();

    await removeUnreferencedMedia(await openTestDiary(diary.services));

    expect(await listMediaFileNames(diary)).toEqual(
      getMediaFileNames(media).sort(),
    );
  });
});
