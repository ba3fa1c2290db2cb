import type { Coordinates } from '../geo';
import { parseCoordinateText } from './coordinateText';
import { removeLinks } from './link';

/** What the text around the links of a share says about the place. */
interface SharedText {
  /** The first line, which can be a placeholder such as "Dropped pin". */
  title: string | null;
  address: string | null;
  location: Coordinates | null;
}

const MAX_LINE_COUNT = 20;
const MAX_LINE_LENGTH = 300;

const APP_NAME = String.raw`(?:(?:Google|Apple|Yandex|Organic)[ .]Maps|CoMaps|OpenStreetMap|OsmAnd|Waze|Яндекс[ .]?Карт\S*)`;
const APP_MENTION = new RegExp(APP_NAME, 'i');
const PAGE_TITLE = new RegExp(`^(.+) [-–—|·] ${APP_NAME}$`, 'i');
const INVITATION = new RegExp(
  `^Check out (?!my |this )(.+?)(?: (?:on|in) ${APP_NAME})?[.!]?$`,
  'i',
);

/** Inside a sentence, only a pair with four or more decimals is taken for a position. */
const PRECISE_PAIR = /\(?(?<![\d.])-?\d{1,3}\.\d{4,}, ?-?\d{1,3}\.\d{4,}\)?/;

/** Returns the name inside a known sentence, nothing for an app's other boilerplate, and any other line whole. */
function removeBoilerplate(line: string): string {
  const name = (PAGE_TITLE.exec(line) ?? INVITATION.exec(line))?.[1];
  return name ?? (APP_MENTION.test(line) ? '' : line);
}

function trimSeparators(line: string): string {
  return line.replace(/^[\s:,.)>|·–—]+(?=\s|$)|[\s:,(<|·–—-]+$/g, '').trim();
}

export function parseSharedText(text: string): SharedText {
  const lines = (removeLinks(text).match(/\S.*/g) ?? [])
    .slice(0, MAX_LINE_COUNT)
    .map(line => line.slice(0, MAX_LINE_LENGTH));

  let location: Coordinates | null = null;
  const textLines: string[] = [];
  for (const line of lines) {
    const pair = parseCoordinateText(line)
      ? line
      : (PRECISE_PAIR.exec(line)?.[0] ?? '');
    location ??= parseCoordinateText(pair);
    textLines.push(removeBoilerplate(trimSeparators(line.replace(pair, ''))));
  }
  const [title = null, address = null] = textLines.filter(Boolean);
  return { title, address, location };
}
