import { z } from 'zod';
import { normalizeCuisines } from './cuisines';
import { areCoordinatesEqual } from './geo';
import {
  MAX_AREA_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  type PlaceDraft,
} from './place';
import { createTextSchema, cuisineSchema, placeDraftSchema } from './schemas';
import { cleanText, countCharacters } from './text';

/** Splits typed text such as "Thai, vegan" into names. */
export function splitCuisines(text: string): string[] {
  return text.split(/[,;]/).map(cleanText).filter(Boolean);
}

export function isValidCuisineText(text: string): boolean {
  return splitCuisines(text).every(
    name => cuisineSchema.safeParse(name).success,
  );
}

/** A note that merging or importing made longer than `MAX_NOTE_LENGTH` can keep its length. */
export function getNoteLimit(initialNote: string): number {
  return Math.max(MAX_NOTE_LENGTH, countCharacters(initialNote));
}

/** Turns the form's values into a draft. A cuisine that was typed but not yet added is kept. */
export function createPlaceFormSchema(initialNote: string) {
  return placeDraftSchema
    .extend({
      cuisineText: z.string().refine(isValidCuisineText, 'tooLong'),
      areaName: createTextSchema(MAX_AREA_NAME_LENGTH),
      note: createTextSchema(getNoteLimit(initialNote)),
    })
    .transform(
      ({ cuisineText, cuisines, areaName, ...fields }): PlaceDraft => ({
        ...fields,
        cuisines: normalizeCuisines([
          ...cuisines,
          ...splitCuisines(cuisineText),
        ]),
        areaName: areaName === '' ? null : areaName,
      }),
    );
}

export type PlaceFormValues = z.input<ReturnType<typeof createPlaceFormSchema>>;

export function toPlaceFormValues(draft: PlaceDraft): PlaceFormValues {
  return {
    name: draft.name,
    location: draft.location,
    locationHint: draft.locationHint,
    category: draft.category,
    cuisines: draft.cuisines,
    cuisineText: '',
    price: draft.price,
    status: draft.status,
    areaName: draft.areaName ?? '',
    sourceRef: draft.sourceRef,
    sourceUrl: draft.sourceUrl,
    note: draft.note,
  };
}

/** Only the fields that the user changed, so that saving keeps what changed elsewhere in the meantime. */
export function getPlaceEdits(
  initial: PlaceDraft,
  edited: PlaceDraft,
): Partial<PlaceDraft> {
  const { name, location, category, cuisines, price, status, areaName, note } =
    edited;
  return {
    ...(name !== initial.name && { name }),
    ...(!areCoordinatesEqual(location, initial.location) && { location }),
    ...(category !== initial.category && { category }),
    ...(cuisines.join('\n') !== initial.cuisines.join('\n') && { cuisines }),
    ...(price !== initial.price && { price }),
    ...(status !== initial.status && { status }),
    ...(areaName !== initial.areaName && { areaName }),
    ...(note !== initial.note && { note }),
  };
}
