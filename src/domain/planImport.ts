import { matchPlaces, type MatchedPlace } from './importing/matchPlaces';
import type { ImportedPlace } from './importing/types';
import { mergePlace } from './mergePlace';
import {
  UNNAMED_PLACE_NAME,
  type PlaceDraft,
  type PlaceRecord,
  type PlaceStatus,
} from './place';
import type { PlaceList } from './placeList';
import { toMatchKey } from './text';

/** What the diary holds before the import. */
interface ImportContext {
  places: readonly PlaceRecord[];
  lists: readonly PlaceList[];
  visitDaysByPlaceId: ReadonlyMap<string, readonly string[]>;
  /** The local date, as `YYYY-MM-DD`. */
  today: string;
}

export interface ImportEntry extends MatchedPlace<PlaceRecord> {
  /** The new place, or `savedPlace` with what the file adds to it. */
  draft: PlaceDraft;
  /** Null when the file does not say. */
  fileStatus: PlaceStatus | null;
  /** Whether `draft` differs from `savedPlace`. */
  hasNewDetails: boolean;
  /** The days up to today on which the place has no visit yet. */
  newVisitDays: string[];
  futureVisitDays: string[];
  /** The lists that do not have the place yet. */
  newListNames: string[];
}

/** The user's changes to a plan. Each index is that of an `ImportEntry`. */
export interface ImportChoices {
  excludedIndexes: ReadonlySet<number>;
  statusesByIndex: ReadonlyMap<number, PlaceStatus>;
  /** The status of the new places for which neither the file nor the user gives one. */
  defaultStatus: PlaceStatus;
}

export const DEFAULT_IMPORT_CHOICES: ImportChoices = {
  excludedIndexes: new Set(),
  statusesByIndex: new Map(),
  defaultStatus: 'want',
};

function createDraft(
  place: ImportedPlace,
  status: PlaceStatus,
  note: string,
): PlaceDraft {
  return {
    name: place.name ?? UNNAMED_PLACE_NAME,
    location: place.location,
    locationHint: place.locationHint,
    category: place.category,
    cuisines: place.cuisines,
    price: place.price,
    status,
    areaName: place.areaName,
    sourceRef: place.sourceRef,
    sourceUrl: place.sourceUrl,
    note,
  };
}

/** A place has no address field, so the note keeps the address that the user needs to set the pin. */
function createNewPlaceNote({ name, note, address, location }: ImportedPlace) {
  const needsAddress = !location && address !== null && address !== name;
  return [note, needsAddress && address].filter(Boolean).join('\n\n');
}

const MERGED_FIELDS = [
  'location',
  'price',
  'status',
  'areaName',
  'sourceRef',
  'sourceUrl',
  'note',
] as const;

function hasGainedDetails(saved: PlaceDraft, merged: PlaceDraft): boolean {
  return (
    merged.cuisines.length > saved.cuisines.length ||
    MERGED_FIELDS.some(field => merged[field] !== saved[field])
  );
}

function createMembershipTest(lists: readonly PlaceList[]) {
  const placeIdsByKey = new Map(
    lists.map(list => [toMatchKey(list.name), new Set(list.placeIds)]),
  );
  return (listName: string, placeId: string) =>
    placeIdsByKey.get(toMatchKey(listName))?.has(placeId) ?? false;
}

/** Computes what each distinct place of a file adds to the diary, in the file's order. */
export function planImport(
  places: readonly ImportedPlace[],
  context: ImportContext,
): ImportEntry[] {
  const { today, visitDaysByPlaceId } = context;
  const isInList = createMembershipTest(context.lists);

  return matchPlaces(places, context.places).map(match => {
    const { index, place, savedPlace } = match;
    const pastDays = place.visitDates.filter(day => day <= today);
    const futureVisitDays = place.visitDates.slice(pastDays.length);
    // A booking does not make a place Been.
    const isOnlyBooked =
      futureVisitDays.length > 0 &&
      pastDays.length === 0 &&
      place.rankPosition === null;
    const fileStatus =
      isOnlyBooked && place.status === 'been' ? null : place.status;
    const status = fileStatus ?? 'want';
    const draft = savedPlace
      ? mergePlace(savedPlace, createDraft(place, status, place.note ?? ''))
      : createDraft(place, status, createNewPlaceNote(place));
    const savedDays = savedPlace && visitDaysByPlaceId.get(savedPlace.id);

    return {
      index,
      place,
      savedPlace,
      draft,
      fileStatus,
      hasNewDetails: savedPlace !== null && hasGainedDetails(savedPlace, draft),
      newVisitDays: pastDays.filter(day => !savedDays?.includes(day)),
      futureVisitDays,
      newListNames: place.listNames.filter(
        name => !savedPlace || !isInList(name, savedPlace.id),
      ),
    };
  });
}

/** False for a saved place to which the file adds nothing. */
export function hasChanges(entry: ImportEntry): boolean {
  return (
    !entry.savedPlace ||
    entry.hasNewDetails ||
    entry.newVisitDays.length > 0 ||
    entry.newListNames.length > 0
  );
}

/** The user chooses the status of new places only. */
export function getChosenStatus(
  entry: ImportEntry,
  { statusesByIndex, defaultStatus }: ImportChoices,
): PlaceStatus {
  return entry.savedPlace
    ? entry.draft.status
    : (statusesByIndex.get(entry.index) ?? entry.fileStatus ?? defaultStatus);
}

/** The entries that the import writes. */
export function getIncludedEntries(
  entries: readonly ImportEntry[],
  { excludedIndexes }: ImportChoices,
): ImportEntry[] {
  return entries.filter(
    entry => hasChanges(entry) && !excludedIndexes.has(entry.index),
  );
}

/** The Been entries that the file ranks and the user has not excluded, best first. */
export function getRankedEntries(
  entries: readonly ImportEntry[],
  choices: ImportChoices,
): ImportEntry[] {
  return entries
    .filter(
      entry =>
        entry.place.rankPosition !== null &&
        !choices.excludedIndexes.has(entry.index) &&
        getChosenStatus(entry, choices) === 'been',
    )
    .sort(
      (first, second) =>
        (first.place.rankPosition ?? 0) - (second.place.rankPosition ?? 0),
    );
}
