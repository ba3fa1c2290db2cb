import { isPresent } from '../collections';
import { isNameRef } from '../sourceRef';
import { containsLines, removeDuplicateNames } from '../text';
import { joinNotes } from './placeRows';
import type { ImportedPlace } from './types';

/** Completes `target` from `other`; where both have a value, `target` keeps its own. */
export function mergeImportedPlace(
  target: ImportedPlace,
  other: ImportedPlace,
): void {
  target.name ??= other.name;
  target.location ??= other.location;
  target.locationHint = target.location
    ? null
    : (target.locationHint ?? other.locationHint);
  target.price ??= other.price;
  target.areaName ??= other.areaName;
  target.address ??= other.address;
  target.sourceUrl ??= other.sourceUrl;
  target.savedAt =
    [target.savedAt, other.savedAt].filter(isPresent).sort()[0] ?? null;
  target.rankPosition ??= other.rankPosition;
  if (target.category === 'restaurant') {
    target.category = other.category;
  }
  if (target.status !== 'been') {
    target.status = other.status ?? target.status;
  }
  if (other.note && !containsLines(target.note ?? '', other.note)) {
    target.note = joinNotes([target.note, other.note]);
  }
  target.cuisines = removeDuplicateNames([
    ...target.cuisines,
    ...other.cuisines,
  ]);
  target.listNames = removeDuplicateNames([
    ...target.listNames,
    ...other.listNames,
  ]);
  target.visitDates = [
    ...new Set([...target.visitDates, ...other.visitDates]),
  ].sort();
}

function getBranchKey({
  sourceRef,
  name,
  location,
}: ImportedPlace): string | null {
  return (
    location && `${sourceRef ?? name ?? ''}@${location.lat},${location.lng}`
  );
}

/**
 * Joins the rows that describe one place, in order of first appearance: those that share a `sourceRef`,
 * or a name and an exact location. Branches, which share a name and a locality but not a location, stay apart.
 */
export function joinPlaces(places: ImportedPlace[]): ImportedPlace[] {
  const joinedPlaces: ImportedPlace[] = [];
  const firstPlacesByRef = new Map<string, ImportedPlace>();
  const branchesByKey = new Map<string, ImportedPlace>();

  function findMatch(place: ImportedPlace): ImportedPlace | undefined {
    const { sourceRef, location } = place;
    if (sourceRef !== null) {
      const first = firstPlacesByRef.get(sourceRef);
      if (!first?.location || !location || !isNameRef(sourceRef)) {
        return first;
      }
    }
    return branchesByKey.get(getBranchKey(place) ?? '');
  }

  for (const place of places) {
    // Each row of our own export is a distinct place.
    const match = place.platemarkId === null ? findMatch(place) : undefined;
    const joined = match ?? { ...place };
    if (match) {
      mergeImportedPlace(match, place);
    } else {
      joinedPlaces.push(joined);
    }
    if (joined.sourceRef !== null && !firstPlacesByRef.has(joined.sourceRef)) {
      firstPlacesByRef.set(joined.sourceRef, joined);
    }
    const branchKey = getBranchKey(joined);
    if (branchKey !== null) {
      branchesByKey.set(branchKey, joined);
    }
  }
  return joinedPlaces;
}
