import { v4 as createId } from 'uuid';
import { areCoordinatesEqual } from '../../domain/geo';
import { mergePlace } from '../../domain/mergePlace';
import type { Place, PlaceDraft, PlaceRecord } from '../../domain/place';
import { placeDraftSchema } from '../../domain/schemas';
import { createNameRef } from '../../domain/sourceRef';
import { getMediaFileNames } from '../../domain/visit';
import {
  deletePlaceRow,
  insertPlaces,
  reassignPlaceReferences,
  updatePlaceRow,
} from '../../storage/repositories/places';
import { deleteRank, insertRanks } from '../../storage/repositories/ranking';
import { selectPlaceVisits } from '../../storage/repositories/visits';
import { commitChange, type Transaction } from '../commitChange';
import type { Diary, DiaryData } from '../diary';
import { getPlaceRank, requirePlace } from '../selectors';
import { findArea } from './areas';

export function createPlaceRecord(
  draft: PlaceDraft,
  timestamp: string,
): PlaceRecord {
  return {
    ...draft,
    id: createId(),
    avatar: null,
    createdAt: timestamp,
    updatedAt: timestamp,
  };
}

export function getAvatarFileNames({ avatar }: PlaceRecord): string[] {
  return avatar?.kind === 'photo' ? [avatar.fileName] : [];
}

function isInAnyList(state: DiaryData, placeId: string): boolean {
  return state.lists.some(list => list.placeIds.includes(placeId));
}

/** Validates `draft` and looks up its area if it has none. */
async function completeDraft(
  diary: Diary,
  draft: PlaceDraft,
): Promise<PlaceDraft> {
  const validDraft = placeDraftSchema.parse(draft);
  return { ...validDraft, areaName: await findArea(diary, validDraft) };
}

/** Inserts `draft` within `transaction` and resolves to the new place's id. */
export async function writeNewPlace(
  diary: Diary,
  { connection, timestamp }: Transaction,
  draft: PlaceDraft,
): Promise<string> {
  const place = createPlaceRecord(await completeDraft(diary, draft), timestamp);
  await insertPlaces(connection, [place]);
  return place.id;
}

/** Merges `draft` into the place `placeId` within `transaction`. */
export async function writeMergedDraft(
  diary: Diary,
  { connection, state, timestamp }: Transaction,
  placeId: string,
  draft: PlaceDraft,
): Promise<void> {
  const merged = mergePlace(
    requirePlace(state, placeId),
    placeDraftSchema.parse(draft),
  );
  await updatePlaceRow(connection, {
    ...merged,
    ...(await completeDraft(diary, merged)),
    updatedAt: timestamp,
  });
}

/** Resolves to the new place's id. The caller checks for a duplicate first. */
export async function addPlace(
  diary: Diary,
  draft: PlaceDraft,
): Promise<string> {
  const change = await commitChange(diary, async transaction => {
    const placeId = await writeNewPlace(diary, transaction, draft);
    return { placeIds: [placeId], placeId };
  });
  return change.placeId;
}

/** An import without coordinates stores the file's city as the area, and in `sourceRef`. */
function hasImportedArea({ name, areaName, sourceRef }: Place): boolean {
  return areaName !== null && sourceRef === createNameRef(name, areaName);
}

/** A moved pin discards the old area, and a first pin an imported one, unless the same edit names another one. */
function applyEdits(place: Place, edits: Partial<PlaceDraft>): PlaceDraft {
  const edited = { ...place, ...edits };
  const hasMoved =
    (place.location !== null || hasImportedArea(place)) &&
    !areCoordinatesEqual(place.location, edited.location);
  return hasMoved && edited.areaName === place.areaName
    ? { ...edited, areaName: null }
    : edited;
}

/** Changing the status to Want clears the rank and keeps the visits. */
export async function updatePlace(
  diary: Diary,
  placeId: string,
  edits: Partial<PlaceDraft>,
): Promise<void> {
  await commitChange(diary, async ({ connection, state, timestamp }) => {
    const place = requirePlace(state, placeId);
    const draft = await completeDraft(diary, applyEdits(place, edits));
    await updatePlaceRow(connection, {
      ...place,
      ...draft,
      updatedAt: timestamp,
    });
    const losesRank = place.status === 'been' && draft.status === 'want';
    if (!losesRank) {
      return { placeIds: [placeId] };
    }
    await deleteRank(connection, placeId);
    const ranking = state.ranking.filter(id => id !== placeId);
    return { placeIds: [placeId], knownState: { ranking } };
  });
}

/** Merges an unsaved duplicate into the place that the diary already has. */
export async function mergeDraftIntoPlace(
  diary: Diary,
  placeId: string,
  draft: PlaceDraft,
): Promise<void> {
  await commitChange(diary, async transaction => {
    await writeMergedDraft(diary, transaction, placeId, draft);
    return { placeIds: [placeId] };
  });
}

/**
 * Merges the saved place `removedId`, with its unsaved `edits`, into `keptId`.
 * The kept place takes over the other's rank and avatar only if it has none.
 */
export async function mergeSavedPlaces(
  diary: Diary,
  keptId: string,
  removedId: string,
  edits: Partial<PlaceDraft> = {},
): Promise<void> {
  if (keptId === removedId) {
    throw new Error(`keptId and removedId are both "${keptId}".`);
  }
  await commitChange(diary, async ({ connection, state, timestamp }) => {
    const kept = requirePlace(state, keptId);
    const removed = requirePlace(state, removedId);
    const merged = await completeDraft(
      diary,
      mergePlace(kept, placeDraftSchema.parse(applyEdits(removed, edits))),
    );
    await updatePlaceRow(connection, {
      ...kept,
      ...merged,
      avatar: kept.avatar ?? removed.avatar,
      updatedAt: timestamp,
    });
    await reassignPlaceReferences(connection, removedId, keptId);
    await deleteRank(connection, removedId);
    const removedRank = getPlaceRank(state, removedId);
    const needsRank =
      merged.status === 'been' && getPlaceRank(state, keptId) === null;
    const ranking = state.ranking.filter(id => id !== removedId);
    if (needsRank && removedRank !== null) {
      await insertRanks(connection, [keptId], removedRank - 1);
      ranking.splice(removedRank - 1, 0, keptId);
    }
    await deletePlaceRow(connection, removedId);
    return {
      placeIds: [keptId, removedId],
      visits: true,
      knownState: { ranking },
      lists: isInAnyList(state, removedId),
      removedFileNames: kept.avatar ? getAvatarFileNames(removed) : [],
    };
  });
}

/** Deletes the place with its visits and media, and closes the gap in the ranking. */
export async function deletePlace(
  diary: Diary,
  placeId: string,
): Promise<void> {
  await commitChange(diary, async ({ connection, state }) => {
    const place = requirePlace(state, placeId);
    const visits = await selectPlaceVisits(connection, placeId);
    await deleteRank(connection, placeId);
    await deletePlaceRow(connection, placeId);
    const isKept = (id: string) => id !== placeId;
    return {
      placeIds: [placeId],
      visits: true,
      knownState: {
        ranking: state.ranking.filter(isKept),
        lists: state.lists.map(list => ({
          ...list,
          placeIds: list.placeIds.filter(isKept),
        })),
      },
      removedFileNames: [
        ...getAvatarFileNames(place),
        ...getMediaFileNames(visits.flatMap(visit => visit.media)),
      ],
    };
  });
}
