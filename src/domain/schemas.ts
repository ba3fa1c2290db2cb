import { z } from 'zod';
import { normalizeCuisines } from './cuisines';
import { toCoordinates } from './geo';
import { MAX_PERSON_NAME_LENGTH } from './person';
import {
  CATEGORIES,
  MAX_AREA_NAME_LENGTH,
  MAX_CUISINE_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_PLACE_NAME_LENGTH,
  MAX_STORED_NOTE_LENGTH,
  PLACE_STATUSES,
  PRICES,
} from './place';
import { MAX_LIST_NAME_LENGTH } from './placeList';
import { cleanText, countCharacters } from './text';
import { MAX_DISH_NAME_LENGTH } from './visit';
import { VISIT_DATE_PATTERN } from './visitDate';

// The rules of each input, shared by forms, actions and data from outside.
// An issue's message is a code (`required`, `tooLong`) that a screen turns into a sentence.

export function createTextSchema(maxLength: number) {
  return z
    .string()
    .overwrite(cleanText)
    .refine(text => countCharacters(text) <= maxLength, 'tooLong');
}

function createNameSchema(maxLength: number) {
  return createTextSchema(maxLength).min(1, 'required');
}

export const placeNameSchema = createNameSchema(MAX_PLACE_NAME_LENGTH);
const areaNameSchema = createNameSchema(MAX_AREA_NAME_LENGTH);
export const cuisineSchema = createNameSchema(MAX_CUISINE_LENGTH);
export const personNameSchema = createNameSchema(MAX_PERSON_NAME_LENGTH);
export const listNameSchema = createNameSchema(MAX_LIST_NAME_LENGTH);
const dishNameSchema = createNameSchema(MAX_DISH_NAME_LENGTH);
const noteSchema = createTextSchema(MAX_NOTE_LENGTH);
export const currencySchema = z.string().regex(/^[A-Z]{3}$/);

export const coordinatesSchema = z
  .object({ lat: z.number(), lng: z.number() })
  .refine(({ lat, lng }) => toCoordinates(lat, lng) !== null, 'outOfRange');

export const visitDateSchema = z
  .string()
  .regex(VISIT_DATE_PATTERN)
  .refine(date => !Number.isNaN(Date.parse(date)), 'invalidDate');

export const placeDraftSchema = z.object({
  name: placeNameSchema,
  location: coordinatesSchema.nullable(),
  locationHint: coordinatesSchema.nullable(),
  category: z.enum(CATEGORIES),
  cuisines: z.array(cuisineSchema).overwrite(normalizeCuisines),
  price: z.literal(PRICES).nullable(),
  status: z.enum(PLACE_STATUSES),
  areaName: areaNameSchema.nullable(),
  sourceRef: z.string().overwrite(cleanText).nullable(),
  sourceUrl: z.string().overwrite(cleanText).nullable(),
  note: createTextSchema(MAX_STORED_NOTE_LENGTH),
});

export const visitFieldsSchema = z.object({
  date: visitDateSchema,
  dishes: z.array(z.object({ name: dishNameSchema, again: z.boolean() })),
  spent: z.int().nonnegative().nullable(),
  currency: currencySchema,
  note: noteSchema,
});
