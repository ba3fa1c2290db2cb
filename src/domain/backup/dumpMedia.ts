import type { Media } from '../visit';
import type { Dump } from './dump';

/** A photo, video or avatar that a backup omits because its file is missing. */
export interface OmittedMedia {
  kind: Media['kind'] | 'avatar';
  placeId: string;
}

/** The files that `dump` refers to. A name repeats only if two records share a file. */
export function listDumpFileNames(dump: Dump): string[] {
  return [
    ...dump.places.flatMap(({ avatar }) =>
      avatar?.kind === 'photo' ? [avatar.fileName] : [],
    ),
    ...dump.visits
      .flatMap(visit => visit.media)
      .flatMap(({ fileName, thumbnailFileName }) =>
        fileName === thumbnailFileName
          ? [fileName]
          : [fileName, thumbnailFileName],
      ),
  ];
}

/**
 * Removes the media and avatars whose file is not in `existingNames`.
 * An item that lacks only its thumbnail is kept, with its own file as the thumbnail.
 */
export function omitMissingMedia(
  dump: Dump,
  existingNames: ReadonlySet<string>,
): { dump: Dump; omittedMedia: OmittedMedia[] } {
  const omittedMedia: OmittedMedia[] = [];

  function keepIfPresent(item: Media, placeId: string): Media[] {
    if (!existingNames.has(item.fileName)) {
      omittedMedia.push({ kind: item.kind, placeId });
      return [];
    }
    return existingNames.has(item.thumbnailFileName)
      ? [item]
      : [{ ...item, thumbnailFileName: item.fileName }];
  }

  const visits = dump.visits.map(visit => ({
    ...visit,
    media: visit.media.flatMap(item => keepIfPresent(item, visit.placeId)),
  }));
  const places = dump.places.map(place => {
    const { avatar } = place;
    if (avatar?.kind !== 'photo' || existingNames.has(avatar.fileName)) {
      return place;
    }
    omittedMedia.push({ kind: 'avatar', placeId: place.id });
    return { ...place, avatar: null };
  });
  return { dump: { ...dump, places, visits }, omittedMedia };
}

/** Replaces each file name that is a key of `newNames`. */
export function renameDumpFiles(
  dump: Dump,
  newNames: ReadonlyMap<string, string>,
): Dump {
  const getNewName = (fileName: string) => newNames.get(fileName) ?? fileName;
  return {
    ...dump,
    places: dump.places.map(place =>
      place.avatar?.kind === 'photo'
        ? {
            ...place,
            avatar: {
              kind: 'photo',
              fileName: getNewName(place.avatar.fileName),
            },
          }
        : place,
    ),
    visits: dump.visits.map(visit => ({
      ...visit,
      media: visit.media.map(item => ({
        ...item,
        fileName: getNewName(item.fileName),
        thumbnailFileName: getNewName(item.thumbnailFileName),
      })),
    })),
  };
}
