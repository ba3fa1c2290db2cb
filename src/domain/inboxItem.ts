import { z } from 'zod';
import { toCoordinates } from './geo';
import { parseSharedPlace } from './parseSharedPlace';
import {
  createPlaceDraft,
  MAX_STORED_NOTE_LENGTH,
  PLACE_STATUSES,
  UNNAMED_PLACE_NAME,
  type PlaceDraft,
} from './place';
import { toPlaceName } from './sharing/placeName';
import { shortenText } from './shortenText';
import { cleanText } from './text';

/** One file that a native share sheet wrote. */
export const inboxItemSchema = z.object({
  version: z.literal(1),
  id: z.string().min(1),
  name: z.string(),
  status: z.enum(PLACE_STATUSES),
  note: z.string(),
  text: z.string().nullish(),
  url: z.string().nullish(),
  subject: z.string().nullish(),
  lat: z.number().nullish(),
  lng: z.number().nullish(),
  sharedAt: z.iso.datetime({ offset: true }),
});

export type InboxItem = z.infer<typeof inboxItemSchema>;

/** Everything that the other app shared, as one text. */
export function getSharedText({ text, url }: InboxItem): string {
  return cleanText([text, url].filter(Boolean).join('\n'));
}

/** Text that yields neither a position nor a link is kept in the note, so that nothing shared is lost. */
export function toPlaceDraft(item: InboxItem): PlaceDraft {
  const shared = parseSharedPlace(item);
  const name = toPlaceName(item.name) ?? shared.name ?? UNNAMED_PLACE_NAME;
  const location =
    toCoordinates(item.lat ?? NaN, item.lng ?? NaN) ?? shared.location;
  const sharedText = getSharedText(item);
  const keepsText = !location && !shared.sourceUrl && sharedText !== name;
  const note = cleanText(`${item.note}\n\n${keepsText ? sharedText : ''}`);
  return createPlaceDraft({
    name,
    status: item.status,
    note: shortenText(note, MAX_STORED_NOTE_LENGTH),
    location,
    locationHint: location ? null : shared.locationHint,
    sourceUrl: shared.sourceUrl,
    sourceRef: shared.sourceRef,
  });
}
