import { createPickedPhoto } from '../../../test/fakeMedia';
import {
  getPlace,
  listMediaFileNames,
  seedPlace,
  seedPro,
} from '../../../test/seed';
import {
  loadStoredData,
  openTestDiary,
  setWritesFailing,
  type TestDiary,
} from '../../../test/testDiary';
import { removeAvatar, setEmojiAvatar, setPhotoAvatar } from './avatars';
import { getAvatarFileNames } from './places';

let diary: TestDiary;
let placeId: string;

beforeEach(async () => {
  diary = await openTestDiary();
  placeId = await seedPlace(diary, 'Osteria');
  await seedPro(diary);
});

async function pickAndSetPhoto() {
  const photo = await createPickedPhoto(diary.services.fileSystem);
  await setPhotoAvatar(diary, placeId, photo.path);
}

function expirePro() {
  jest.spyOn(diary.services.clock, 'now').mockReturnValue(new Date(2040, 0));
}

describe('setEmojiAvatar', () => {
  it('stores the emoji', async () => {
    await setEmojiAvatar(diary, placeId, '🍕');

    const { places } = await loadStoredData(diary);
    expect(places.get(placeId)?.avatar).toEqual({ kind: 'emoji', emoji: '🍕' });
  });

  it('removes the file of the previous avatar', async () => {
    await pickAndSetPhoto();

    await setEmojiAvatar(diary, placeId, '🍕');

    expect(await listMediaFileNames(diary)).toEqual([]);
  });

  it('rejects after Pro has expired', async () => {
    expirePro();

    await expect(setEmojiAvatar(diary, placeId, '🍕')).rejects.toThrow(
      'requires Pro',
    );
  });
});

describe('setPhotoAvatar', () => {
  it('keeps only the file of the latest photo', async () => {
    await pickAndSetPhoto();

    await pickAndSetPhoto();

    const fileNames = await listMediaFileNames(diary);
    expect(fileNames).toHaveLength(1);
    expect(getAvatarFileNames(getPlace(diary, placeId))).toEqual(fileNames);
  });

  it('leaves no temporary file', async () => {
    const { fileSystem } = diary.services;

    await pickAndSetPhoto();

    expect(await fileSystem.listDirectory(fileSystem.cacheDirectory)).toEqual(
      [],
    );
  });

  it('keeps the previous file when the write fails', async () => {
    await pickAndSetPhoto();
    const expectedFileNames = await listMediaFileNames(diary);
    await setWritesFailing(diary, true);

    await expect(pickAndSetPhoto()).rejects.toBeDefined();

    expect(await listMediaFileNames(diary)).toEqual(expectedFileNames);
  });

  it('stores no file after Pro has expired', async () => {
    expirePro();

    await expect(pickAndSetPhoto()).rejects.toThrow('requires Pro');

    expect(await listMediaFileNames(diary)).toEqual([]);
  });
});

describe('removeAvatar', () => {
  it('removes the avatar and its file after Pro has expired', async () => {
    await pickAndSetPhoto();
    expirePro();

    await removeAvatar(diary, placeId);

    expect(getPlace(diary, placeId).avatar).toBeNull();
    expect(await listMediaFileNames(diary)).toEqual([]);
  });
});
