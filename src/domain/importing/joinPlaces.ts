import { isNameRef } from '../sharing/sourceRef';
import { removeDuplicateNames } from '../text';
import { isPresent, joinNotes } from './placeRows';
import type { ImportedPlace } from './types';

/** Completes `target` from `other`; where both have a value, `target` keeps its own. */
function mergeInto(target: ImportedPlace, other: ImportedPlace): void {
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
  if (other.note && !`\n${target.note ?? ''}\n`.includes(`\n${other.note}\n`)) {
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

function getBranchKey({ sourceRef, location }: ImportedPlace): string {
  return JSON.stringify([sourceRef, location?.lat, location?.lng]);
}

/**
 * Joins the places that share a `sourceRef`, in order of first appearance. Places that share only
 * a name and a locality stay apart when their locations differ, because they are branches.
 */
export function joinPlaces(places: ImportedPlace[]): ImportedPlace[] {
  const joinedPlaces: ImportedPlace[] = [];
  const firstPlacesByRef = new Map<string, ImportedPlace>();
  const branchesByKey = new Map<string, ImportedPlace>();

  for (const place of places) {
    const { sourceRef } = place;
    // Each row of our own export is a distinct place.
    if (sourceRef === null || place.platemarkId !== null) {
      joinedPlaces.push(place);
      continue;
    }
    const first = firstPlacesByRef.get(sourceRef);
    const canBeBranch =
      first?.location && place.location && isNameRef(sourceRef);
    const match = canBeBranch ? branchesByKey.get(getBranchKey(place)) : first;
    const joined = match ?? { ...place };
    if (match) {
      mergeInto(match, place);
    } else {
      joinedPlaces.push(joined);
    }
    firstPlacesByRef.set(sourceRef, first ?? joined);
    branchesByKey.set(getBranchKey(joined), joined);
  }
  return joinedPlaces;
}
