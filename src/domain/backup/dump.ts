import { z } from 'zod';
import {
  CATEGORIES,
  MAX_STORED_NOTE_LENGTH,
  PLACE_STATUSES,
  PRICES,
} from '../place';
import { coordinatesSchema, currencySchema, visitDateSchema } from '../schemas';
import { settingsSchema } from '../settings';

export const DUMP_FILE_NAME = 'platemark-backup.json';
export const DUMP_FORMAT = 'platemark-backup';

/** Increase it with any change that an earlier release would refuse or drop, and keep reading the earlier versions. */
export const DUMP_VERSION = 1;

// The forms' length limits and clean-up do not apply here, so every stored value is restored unchanged.

const idSchema = z.string().regex(/^[\w-]{1,64}$/);
const fileNameSchema = z.string().regex(/^[\w-]{1,100}\.\w{1,10}$/);
const nameSchema = z.string().min(1);
const timestampSchema = z
  .string()
  .regex(/^\d{4}-\d{2}-\d{2}T/)
  .refine(timestamp => !Number.isNaN(Date.parse(timestamp)));

/** `max` counts UTF-16 code units, of which a character has up to two. */
const noteSchema = z.string().max(2 * MAX_STORED_NOTE_LENGTH);

const avatarSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('emoji'), emoji: nameSchema }),
  z.object({ kind: z.literal('photo'), fileName: fileNameSchema }),
]);

const placeSchema = z.object({
  id: idSchema,
  name: nameSchema,
  location: coordinatesSchema.nullable(),
  locationHint: coordinatesSchema.nullable(),
  category: z.enum(CATEGORIES),
  cuisines: z.array(nameSchema),
  price: z.literal(PRICES).nullable(),
  status: z.enum(PLACE_STATUSES),
  areaName: z.string().nullable(),
  sourceRef: z.string().nullable(),
  sourceUrl: z.string().nullable(),
  avatar: avatarSchema.nullable(),
  note: noteSchema,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

const mediaSchema = z.object({
  id: idSchema,
  kind: z.enum(['photo', 'video']),
  fileName: fileNameSchema,
  thumbnailFileName: fileNameSchema,
  width: z.number(),
  height: z.number(),
  durationSec: z.number().nullable(),
});

const visitSchema = z.object({
  id: idSchema,
  placeId: idSchema,
  date: visitDateSchema,
  dishes: z.array(z.object({ name: nameSchema, again: z.boolean() })),
  personIds: z.array(idSchema),
  spent: z.int().nonnegative().nullable(),
  currency: currencySchema,
  note: noteSchema,
  media: z.array(mediaSchema),
  createdAt: timestampSchema,
});

const comparisonSchema = z.object({
  id: idSchema,
  winnerId: idSchema,
  loserId: idSchema.nullable(),
  tie: z.boolean(),
  at: timestampSchema,
});

const personSchema = z.object({
  id: idSchema,
  name: nameSchema,
  createdAt: timestampSchema,
});

const listSchema = z.object({
  id: idSchema,
  name: nameSchema,
  placeIds: z.array(idSchema),
  createdAt: timestampSchema,
});

/** The settings that belong to the diary. Parsing drops those that belong to the device. */
export const dumpSettingsSchema = settingsSchema.pick({
  currency: true,
  theme: true,
  mapCamera: true,
  comfortCuisines: true,
  adventurousCuisines: true,
});

/** The fields that every version of the format has. */
export const dumpHeaderSchema = z.object({
  format: z.literal(DUMP_FORMAT),
  version: z.int().positive(),
});

export const dumpSchema = dumpHeaderSchema.extend({
  createdAt: timestampSchema,
  settings: dumpSettingsSchema,
  places: z.array(placeSchema),
  /** Place ids, best first. */
  ranking: z.array(idSchema),
  comparisons: z.array(comparisonSchema),
  people: z.array(personSchema),
  visits: z.array(visitSchema),
  lists: z.array(listSchema),
});

/** The JSON document of a backup: the whole diary, without the entitlement. */
export type Dump = z.infer<typeof dumpSchema>;

export interface DiaryCounts {
  places: number;
  visits: number;
  /** The photos and videos of visits. */
  media: number;
  lists: number;
  people: number;
}

export function countDumpRecords(dump: Dump): DiaryCounts {
  return {
    places: dump.places.length,
    visits: dump.visits.length,
    media: dump.visits.reduce((sum, visit) => sum + visit.media.length, 0),
    lists: dump.lists.length,
    people: dump.people.length,
  };
}
