import { z } from 'zod';
import { normalizeCuisines } from './cuisines';
import { toCoordinates, type Coordinates } from './geo';
import { PRICES, type PlaceDraft } from './place';
import { cuisineSchema, listNameSchema, placeNameSchema } from './schemas';

// A list link is this prefix followed by the base64url of the zlib-deflated JSON payload.
export const LIST_LINK_PREFIX = 'platemark://list?d=';

export const MAX_LINK_PLACE_COUNT = 50;
export const MAX_LINK_LENGTH = 32 * 1024;
export const MAX_PAYLOAD_BYTES = 256 * 1024;

const payloadPlaceSchema = z
  .object({
    n: placeNameSchema,
    lat: z.number(),
    lng: z.number(),
    c: z.array(cuisineSchema).overwrite(normalizeCuisines),
    p: z.literal(PRICES).nullable(),
  })
  .refine(({ lat, lng }) => toCoordinates(lat, lng) !== null, 'outOfRange');

export const linkPayloadSchema = z.object({
  v: z.literal(1),
  name: listNameSchema,
  places: z.array(payloadPlaceSchema).max(MAX_LINK_PLACE_COUNT),
});

export type LinkPayload = z.infer<typeof linkPayloadSchema>;

export interface SharedListPlace extends Pick<
  PlaceDraft,
  'name' | 'cuisines' | 'price'
> {
  location: Coordinates;
}

/** The content of a list link. */
export interface SharedList {
  name: string;
  places: SharedListPlace[];
}
