import { v4 as createId } from 'uuid';
import type { Avatar } from '../../domain/place';
import { discardFiles } from '../../storage/discardFiles';
import { updatePlaceRow } from '../../storage/repositories/places';
import { assertPro } from '../assertPro';
import { commitChange, type Change, type Transaction } from '../commitChange';
import type { Diary } from '../diary';
import { requirePlace } from '../selectors';
import { getAvatarFileNames } from './places';

/** Sharp enough for the cover of a place that has no visit photo. */
const AVATAR_MAX_EDGE_PIXELS = 960;

async function writeAvatar(
  { connection, state, timestamp }: Transaction,
  placeId: string,
  avatar: Avatar | null,
): Promise<Change> {
  const place = requirePlace(state, placeId);
  await updatePlaceRow(connection, { ...place, avatar, updatedAt: timestamp });
  return { placeIds: [placeId], removedFileNames: getAvatarFileNames(place) };
}

/** Rejects without Pro. */
export async function setEmojiAvatar(
  diary: Diary,
  placeId: string,
  emoji: string,
): Promise<void> {
  assertPro(diary, 'avatars');
  await commitChange(diary, transaction =>
    writeAvatar(transaction, placeId, { kind: 'emoji', emoji }),
  );
}

/** Stores a resized copy of the photo at `pickedPath`, and consumes that file. Rejects without Pro. */
export async function setPhotoAvatar(
  diary: Diary,
  placeId: string,
  pickedPath: string,
): Promise<void> {
  const { fileSystem, mediaProcessor } = diary.services;
  const temporaryPaths = [pickedPath];
  try {
    assertPro(diary, 'avatars');
    const image = await mediaProcessor.resizeImage(
      pickedPath,
      AVATAR_MAX_EDGE_PIXELS,
    );
    temporaryPaths.push(image.path);
    const fileName = `${createId()}-avatar.jpg`;
    await commitChange(diary, async transaction => {
      await transaction.addMediaFile(image.path, fileName);
      return writeAvatar(transaction, placeId, { kind: 'photo', fileName });
    });
  } finally {
    await discardFiles(fileSystem, temporaryPaths);
  }
}

/** Also works after Pro has lapsed. */
export async function removeAvatar(
  diary: Diary,
  placeId: string,
): Promise<void> {
  await commitChange(diary, transaction =>
    writeAvatar(transaction, placeId, null),
  );
}
