import { normalizeCuisines } from './cuisines';
import type { PlaceDraft } from './place';
import { containsLines } from './text';

function appendNote(existingNote: string, newNote: string): string {
  if (newNote === '' || containsLines(existingNote, newNote)) {
    return existingNote;
  }
  return existingNote === '' ? newNote : `${existingNote}\n\n${newNote}`;
}

/** Fills the empty fields of `existing`, unites cuisines, appends a new note and keeps Been over Want. */
export function mergePlace<Existing extends PlaceDraft>(
  existing: Existing,
  incoming: PlaceDraft,
): Existing {
  return {
    ...existing,
    location: existing.location ?? incoming.location,
    locationHint: existing.locationHint ?? incoming.locationHint,
    cuisines: normalizeCuisines([...existing.cuisines, ...incoming.cuisines]),
    price: existing.price ?? incoming.price,
    status: incoming.status === 'been' ? 'been' : existing.status,
    areaName: existing.areaName ?? incoming.areaName,
    sourceRef: existing.sourceRef ?? incoming.sourceRef,
    sourceUrl: existing.sourceUrl ?? incoming.sourceUrl,
    note: appendNote(existing.note, incoming.note),
  };
}
