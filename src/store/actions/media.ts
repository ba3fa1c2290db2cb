import { v4 as createId } from 'uuid';
import type { Media } from '../../domain/visit';
import type { PickedMedia } from '../../services/media';
import { discardFiles } from '../../storage/discardFiles';
import { getMediaDirectory, removeMediaFiles } from '../../storage/mediaFiles';
import { readOrphanedFileNames } from '../../storage/orphanedMedia';
import {
  countReferencedFiles,
  selectReferencedFileNames,
} from '../../storage/repositories/media';
import { createTemporaryDirectory } from '../../storage/temporaryFiles';
import type { Diary } from '../diary';

const PHOTO_MAX_EDGE_PIXELS = 2048;
const THUMBNAIL_MAX_EDGE_PIXELS = 480;

/** Media that is ready to be attached. Its files are in `stagingDirectory` until a visit is saved. */
export interface StagedMedia extends Media {
  stagingDirectory: string;
}

export function isStagedMedia(media: Media): media is StagedMedia {
  return 'stagingDirectory' in media;
}

export function getStagedPath(media: StagedMedia, fileName: string): string {
  return `${media.stagingDirectory}/${fileName}`;
}

function getVideoExtension(path: string): string {
  return /\.([a-z0-9]{2,4})$/i.exec(path)?.[1]?.toLowerCase() ?? 'mp4';
}

/** Resizes a picked photo, or keeps a picked video, and makes its thumbnail. Consumes the picked file. */
export async function stageMedia(
  diary: Diary,
  picked: PickedMedia,
): Promise<StagedMedia> {
  const { fileSystem, mediaProcessor } = diary.services;
  const isVideo = picked.kind === 'video';
  const temporaryPaths = [picked.path];
  try {
    const image = isVideo
      ? await mediaProcessor.extractVideoFrame(picked.path)
      : await mediaProcessor.resizeImage(picked.path, PHOTO_MAX_EDGE_PIXELS);
    temporaryPaths.push(image.path);
    const thumbnail = await mediaProcessor.resizeImage(
      image.path,
      THUMBNAIL_MAX_EDGE_PIXELS,
    );
    temporaryPaths.push(thumbnail.path);
    const id = createId();
    const media: StagedMedia = {
      id,
      kind: picked.kind,
      fileName: `${id}.${isVideo ? getVideoExtension(picked.path) : 'jpg'}`,
      thumbnailFileName: `${id}-thumbnail.jpg`,
      width: image.width,
      height: image.height,
      durationSec: picked.durationSec,
      stagingDirectory: await createTemporaryDirectory(fileSystem),
    };
    await fileSystem.moveFile(
      isVideo ? picked.path : image.path,
      getStagedPath(media, media.fileName),
    );
    await fileSystem.moveFile(
      thumbnail.path,
      getStagedPath(media, media.thumbnailFileName),
    );
    return media;
  } finally {
    await discardFiles(fileSystem, temporaryPaths);
  }
}

/** Removes the staged files among `media`. Never rejects: the next launch removes what is left. */
export async function discardStagedMedia(
  diary: Diary,
  media: readonly Media[],
): Promise<void> {
  await discardFiles(
    diary.services.fileSystem,
    media.filter(isStagedMedia).map(item => item.stagingDirectory),
  );
}

/** Removes files left by an interrupted action. The media of a lost database stays. */
export async function removeUnreferencedMedia(diary: Diary): Promise<void> {
  const { fileSystem } = diary.services;
  const orphanedNames = await readOrphanedFileNames(fileSystem);
  // Files are added under the database lock, so a listed file's transaction ends before the query runs.
  const entries = await fileSystem.listDirectory(getMediaDirectory(fileSystem));
  const fileNames = entries
    .map(entry => entry.name)
    .filter(name => !orphanedNames.has(name));
  // Each reference has its own file, so equal counts mean that none is left over.
  if (
    fileNames.length ===
    (await diary.database.runExclusive(countReferencedFiles))
  ) {
    return;
  }
  const referencedNames = await diary.database.runExclusive(
    selectReferencedFileNames,
  );
  await removeMediaFiles(
    fileSystem,
    fileNames.filter(name => !referencedNames.has(name)),
  );
}
