import { containsListLink } from './decodeListLink';
import { parseSharedPlace, type SharedPlace } from './parseSharedPlace';
import { cleanText } from './text';

/** What the text of a search field stands for. */
export type PlaceQuery =
  | { kind: 'blank' }
  | { kind: 'listLink'; text: string }
  | { kind: 'sharedPlace'; place: SharedPlace }
  | { kind: 'name'; name: string };

export function parsePlaceQuery(input: string): PlaceQuery {
  const text = cleanText(input);
  if (text === '') {
    return { kind: 'blank' };
  }
  if (containsListLink(text)) {
    return { kind: 'listLink', text };
  }
  const place = parseSharedPlace({ text });
  return place.location || place.sourceUrl
    ? { kind: 'sharedPlace', place }
    : { kind: 'name', name: text };
}

/** Inputs have no paste event. Typing adds one character at a time, and a paste adds more. */
export function isPaste(previousText: string, text: string): boolean {
  return text.length > previousText.length + 1;
}
