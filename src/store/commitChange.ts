import type { Place } from '../domain/place';
import type { SqlConnection } from '../services/database';
import { runTransaction } from '../storage/database';
import { getMediaPath, removeMediaFiles } from '../storage/mediaFiles';
import { selectEntitlement } from '../storage/repositories/entitlement';
import { selectLists } from '../storage/repositories/lists';
import { selectReferencedFileNames } from '../storage/repositories/media';
import { selectPeople } from '../storage/repositories/people';
import { selectPlacesByIds } from '../storage/repositories/places';
import {
  updateAllPlaceSummaries,
  updatePlaceSummaries,
} from '../storage/repositories/placeSummaries';
import { selectRanking } from '../storage/repositories/ranking';
import { selectSettings } from '../storage/repositories/settings';
import type { Diary, DiaryState } from './diary';
import { loadDiaryData } from './loadDiaryData';

export interface Transaction {
  connection: SqlConnection;
  /** The state before this transaction. No other action runs until it ends. */
  state: DiaryState;
  /** The transaction's time, in ISO 8601. */
  timestamp: string;
  /** Copies a file into the media directory. A failed transaction removes it again. */
  addMediaFile: (sourcePath: string, fileName: string) => Promise<void>;
  /** Like `addMediaFile`, but consumes the source, which a failed transaction does not put back. */
  moveMediaFile: (sourcePath: string, fileName: string) => Promise<void>;
}

/** What a transaction wrote, and so what the store reads back. */
export interface Change {
  /** Places that were added, edited or deleted, or whose visits changed. Their summaries are recomputed. */
  placeIds?: readonly string[];
  visits?: boolean;
  ranking?: boolean;
  people?: boolean;
  lists?: boolean;
  settings?: boolean;
  entitlement?: boolean;
  everything?: boolean;
  /** State that the action already knows, which spares reading thousands of rows back. */
  knownState?: Partial<Pick<DiaryState, 'places' | 'ranking' | 'lists'>>;
  /** Media files that are deleted after the commit. */
  removedFileNames?: readonly string[];
}

async function reloadPlaces(
  { connection, state }: Transaction,
  placeIds: readonly string[],
): Promise<ReadonlyMap<string, Place>> {
  const places = new Map(state.places);
  const deletedIds = new Set(placeIds);
  for (const place of await selectPlacesByIds(connection, placeIds)) {
    places.set(place.id, place);
    deletedIds.delete(place.id);
  }
  deletedIds.forEach(placeId => places.delete(placeId));
  return places;
}

async function readChangedState(
  diary: Diary,
  transaction: Transaction,
  change: Change,
): Promise<Partial<DiaryState>> {
  const { connection, state } = transaction;
  const visitRevision = state.visitRevision + 1;
  if (change.everything) {
    const data = await loadDiaryData(connection, diary.services.locale);
    return { ...data, visitRevision };
  }
  return {
    ...change.knownState,
    ...(change.placeIds?.length && {
      places: await reloadPlaces(transaction, change.placeIds),
    }),
    ...(change.visits && { visitRevision }),
    ...(change.ranking && { ranking: await selectRanking(connection) }),
    ...(change.people && { people: await selectPeople(connection) }),
    ...(change.lists && { lists: await selectLists(connection) }),
    ...(change.settings && {
      settings: await selectSettings(connection, state.settings),
    }),
    ...(change.entitlement && {
      entitlement: await selectEntitlement(connection),
    }),
  };
}

/** Cleans up after a failed transaction. A repeated save adds names that rows already refer to, and those stay. */
async function removeAddedFiles(
  { services }: Diary,
  connection: SqlConnection,
  fileNames: readonly string[],
): Promise<void> {
  if (fileNames.length === 0) {
    return;
  }
  // If the query fails, the next launch removes the unreferenced files.
  const keptNames = await selectReferencedFileNames(connection).catch(
    () => new Set(fileNames),
  );
  await removeMediaFiles(
    services.fileSystem,
    fileNames.filter(name => !keptNames.has(name)),
  );
}

/** `commitChange` for a caller that already holds the connection. */
export async function commitChangeWithConnection<Written extends Change>(
  diary: Diary,
  connection: SqlConnection,
  write: (transaction: Transaction) => Promise<Written>,
): Promise<Written> {
  const { clock, fileSystem } = diary.services;
  const addedFileNames: string[] = [];
  const transaction: Transaction = {
    connection,
    state: diary.store.getState(),
    timestamp: clock.now().toISOString(),
    addMediaFile: (sourcePath, fileName) => {
      addedFileNames.push(fileName);
      return fileSystem.copyFile(
        sourcePath,
        getMediaPath(fileSystem, fileName),
      );
    },
    moveMediaFile: (sourcePath, fileName) => {
      addedFileNames.push(fileName);
      return fileSystem.moveFile(
        sourcePath,
        getMediaPath(fileSystem, fileName),
      );
    },
  };
  const { change, changedState } = await runTransaction(
    connection,
    async () => {
      const written = await write(transaction);
      await (written.everything
        ? updateAllPlaceSummaries(connection)
        : updatePlaceSummaries(connection, written.placeIds ?? []));
      return {
        change: written,
        changedState: await readChangedState(diary, transaction, written),
      };
    },
  ).catch(async (error: unknown) => {
    await removeAddedFiles(diary, connection, addedFileNames);
    throw error;
  });
  diary.store.setState(changedState);
  await removeMediaFiles(fileSystem, change.removedFileNames ?? []);
  return change;
}

/**
 * Runs `write` as one transaction, then updates the store from the rows it changed.
 * If anything fails, the database, the media directory and the store stay as they were.
 * Resolves to what `write` returned, which can carry further fields for the caller.
 */
export function commitChange<Written extends Change>(
  diary: Diary,
  write: (transaction: Transaction) => Promise<Written>,
): Promise<Written> {
  return diary.database.runExclusive(connection =>
    commitChangeWithConnection(diary, connection, write),
  );
}
