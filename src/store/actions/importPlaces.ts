import { v4 as createId, validate as isUuid } from 'uuid';
import { splitIntoChunks } from '../../domain/collections';
import type { ImportedPlace } from '../../domain/importing/types';
import type { PlaceRecord } from '../../domain/place';
import type { PlaceList } from '../../domain/placeList';
import {
  getChosenStatus,
  getIncludedEntries,
  getRankedEntries,
  type ImportChoices,
  type ImportEntry,
} from '../../domain/planImport';
import { placeDraftSchema } from '../../domain/schemas';
import { toMatchKey } from '../../domain/text';
import type { Visit } from '../../domain/visit';
import { toMiddayVisitDate } from '../../domain/visitDate';
import type { ProgressListener } from '../../services/files';
import {
  insertLists,
  replaceListPlaces,
} from '../../storage/repositories/lists';
import {
  insertPlaces,
  updatePlaceRow,
} from '../../storage/repositories/places';
import { insertRanks } from '../../storage/repositories/ranking';
import { insertVisits } from '../../storage/repositories/visits';
import { commitChange, type Transaction } from '../commitChange';
import type { Diary } from '../diary';
import { readImportPlan } from '../queries/importPlan';
import { runInBackground } from '../runInBackground';
import { resolveMissingAreas } from './areas';

const ENTRIES_PER_PROGRESS_STEP = 250;

export interface ImportSummary {
  /** The places that were added or updated. */
  placeIds: string[];
  addedCount: number;
  updatedCount: number;
  visitCount: number;
  /** The lists that were created or extended. */
  listCount: number;
  rankedCount: number;
}

type PlaceIdLookup = (entry: ImportEntry) => string;

/** A new place from our own export keeps its id, by which a later import finds it. */
function createPlaceIdLookup(): PlaceIdLookup {
  const idsByEntry = new Map<ImportEntry, string>();
  return entry => {
    const { platemarkId } = entry.place;
    const id =
      entry.savedPlace?.id ??
      idsByEntry.get(entry) ??
      (platemarkId && isUuid(platemarkId) ? platemarkId : createId());
    idsByEntry.set(entry, id);
    return id;
  };
}

async function writePlaces(
  { connection, timestamp }: Transaction,
  entries: readonly ImportEntry[],
  choices: ImportChoices,
  getPlaceId: PlaceIdLookup,
): Promise<void> {
  function createRecord(entry: ImportEntry): PlaceRecord {
    const { savedAt } = entry.place;
    return {
      avatar: null,
      createdAt: savedAt !== null && savedAt < timestamp ? savedAt : timestamp,
      ...entry.savedPlace,
      ...placeDraftSchema.parse(entry.draft),
      id: getPlaceId(entry),
      status: getChosenStatus(entry, choices),
      updatedAt: timestamp,
    };
  }
  const newEntries = entries.filter(entry => !entry.savedPlace);
  await insertPlaces(connection, newEntries.map(createRecord));
  for (const entry of entries.filter(({ hasNewDetails }) => hasNewDetails)) {
    await updatePlaceRow(connection, createRecord(entry));
  }
}

function createVisits(
  { state, timestamp }: Transaction,
  placeId: string,
  days: readonly string[],
): Visit[] {
  return days.map(day => ({
    id: createId(),
    placeId,
    date: toMiddayVisitDate(day, new Date(timestamp)),
    dishes: [],
    personIds: [],
    spent: null,
    currency: state.settings.currency,
    note: '',
    media: [],
    createdAt: timestamp,
  }));
}

/** Appends to the lists of the same name and creates the others. Resolves to the number of both. */
async function writeLists(
  { connection, state, timestamp }: Transaction,
  entries: readonly ImportEntry[],
  getPlaceId: PlaceIdLookup,
): Promise<number> {
  const additionsByKey = new Map<
    string,
    Pick<PlaceList, 'name' | 'placeIds'>
  >();
  for (const entry of entries) {
    for (const name of entry.newListNames) {
      const key = toMatchKey(name);
      const addition = additionsByKey.get(key) ?? { name, placeIds: [] };
      addition.placeIds.push(getPlaceId(entry));
      additionsByKey.set(key, addition);
    }
  }
  const savedListsByKey = new Map(
    state.lists.map(list => [toMatchKey(list.name), list]),
  );
  const newLists: PlaceList[] = [];
  for (const [key, addition] of additionsByKey) {
    const savedList = savedListsByKey.get(key);
    if (savedList) {
      await replaceListPlaces(connection, savedList.id, [
        ...savedList.placeIds,
        ...addition.placeIds,
      ]);
    } else {
      newLists.push({ ...addition, id: createId(), createdAt: timestamp });
    }
  }
  await insertLists(connection, newLists);
  return additionsByKey.size;
}

/**
 * Imports the parsed `places` in one transaction, against the diary as it is then.
 * The file's ranking applies only if nothing is ranked yet. Areas resolve afterwards.
 */
export async function importPlaces(
  diary: Diary,
  places: readonly ImportedPlace[],
  choices: ImportChoices,
  onProgress?: ProgressListener,
): Promise<ImportSummary> {
  const { summary } = await commitChange(diary, async transaction => {
    const { connection, state } = transaction;
    const plan = await readImportPlan(diary, connection, places);
    const entries = getIncludedEntries(plan, choices);
    const getPlaceId = createPlaceIdLookup();

    let visitCount = 0;
    const chunks = splitIntoChunks(entries, ENTRIES_PER_PROGRESS_STEP);
    for (const [chunkIndex, chunk] of chunks.entries()) {
      await writePlaces(transaction, chunk, choices, getPlaceId);
      const visits = chunk.flatMap(entry =>
        createVisits(transaction, getPlaceId(entry), entry.newVisitDays),
      );
      await insertVisits(connection, visits);
      visitCount += visits.length;
      // The lists, the ranking and the commit are the last step.
      onProgress?.((chunkIndex + 1) / (chunks.length + 1));
    }
    const listCount = await writeLists(transaction, entries, getPlaceId);
    const rankedEntries =
      state.ranking.length === 0 ? getRankedEntries(plan, choices) : [];
    await insertRanks(connection, rankedEntries.map(getPlaceId), 0);

    const placeIds = entries.map(getPlaceId);
    const updatedCount = entries.filter(entry => entry.savedPlace).length;
    return {
      placeIds,
      visits: visitCount > 0,
      lists: listCount > 0,
      ranking: rankedEntries.length > 0,
      summary: {
        placeIds,
        addedCount: entries.length - updatedCount,
        updatedCount,
        visitCount,
        listCount,
        rankedCount: rankedEntries.length,
      },
    };
  });
  runInBackground(resolveMissingAreas(diary));
  return summary;
}
