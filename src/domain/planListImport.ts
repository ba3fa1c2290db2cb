import {
  createDuplicateIndex,
  filterPlacesInDuplicateRadius,
} from './duplicates';
import type { SharedList } from './listLink';
import { createPlaceDraft, type Place, type PlaceDraft } from './place';
import {
  findListByName,
  MAX_LIST_NAME_LENGTH,
  type PlaceList,
} from './placeList';
import { shortenText } from './shortenText';

export interface ListImportEntry {
  draft: PlaceDraft;
  /** The saved place that `draft` duplicates. */
  savedPlace: Place | null;
}

interface ListImportPlan {
  /** The shared name, with a number if another list has that name. */
  name: string;
  /** In the link's order, without repeats. */
  entries: ListImportEntry[];
  /** The list that already has this name and every place, so that nothing is left to import. */
  savedList: PlaceList | null;
}

function createEntries(
  sharedList: SharedList,
  places: readonly Place[],
): ListImportEntry[] {
  // A link's places have a pin and no `sourceRef`, so only nearby places can match.
  const savedIndex = createDuplicateIndex(
    filterPlacesInDuplicateRadius(
      places,
      sharedList.places.map(place => place.location),
    ),
  );
  const draftIndex = createDuplicateIndex<PlaceDraft>([]);
  const entries: ListImportEntry[] = [];
  for (const draft of sharedList.places.map(createPlaceDraft)) {
    if (!draftIndex.findDuplicate(draft)) {
      draftIndex.add(draft);
      entries.push({ draft, savedPlace: savedIndex.findDuplicate(draft) });
    }
  }
  return entries;
}

function appendCopyNumber(name: string, copyNumber: number): string {
  const suffix = copyNumber === 1 ? '' : ` (${copyNumber})`;
  return shortenText(name, MAX_LIST_NAME_LENGTH - suffix.length) + suffix;
}

/** Computes what importing `sharedList` adds. An import never changes a saved place or list. */
export function planListImport(
  sharedList: SharedList,
  places: readonly Place[],
  lists: readonly PlaceList[],
): ListImportPlan {
  const entries = createEntries(sharedList, places);
  const hasEveryEntry = (list: PlaceList) =>
    entries.every(
      ({ savedPlace }) => savedPlace && list.placeIds.includes(savedPlace.id),
    );

  for (let copyNumber = 1; ; copyNumber += 1) {
    const name = appendCopyNumber(sharedList.name, copyNumber);
    const savedList = findListByName(lists, name);
    if (!savedList || hasEveryEntry(savedList)) {
      return { name, entries, savedList };
    }
  }
}
