import Papa from 'papaparse';
import { appendToGroup } from './collections';
import { addFormulaGuard, joinCellValues, PLACES_CSV_HEADER } from './csvCells';
import type { Person } from './person';
import type { Place } from './place';
import type { PlaceList } from './placeList';
import { getScore } from './score';
import type { Visit } from './visit';
import { getVisitDay } from './visitDate';

const VISITS_CSV_HEADER = [
  'Date',
  'Time',
  'Time zone',
  'Place',
  'Area',
  'Dishes',
  'Order again',
  'Companions',
  'Spent',
  'Currency',
  'Note',
  'Photos',
  'Videos',
  'Place ID',
] as const;

// Part of the file format, so they are not translated.
const STATUS_CELLS = { been: 'Been', want: 'Want' };
const CATEGORY_CELLS = { restaurant: 'Restaurant', cafe: 'Café', bar: 'Bar' };

/** About ten centimetres. A smaller value would be written with an exponent. */
const MIN_DEGREES = 0.000001;

/** LibreOffice can split an unquoted cell at these characters too. */
const OTHER_DELIMITERS = /[;\t]/;

/** Only a string gets the formula guard, so a negative number stays a number. */
type Cell = string | number | null | undefined;

interface ExportedDiary {
  places: ReadonlyMap<string, Place>;
  ranking: readonly string[];
  people: readonly Person[];
  lists: readonly PlaceList[];
}

/** RFC 4180, with a byte order mark so that Excel reads UTF-8. */
function formatCsv<Column extends string>(
  header: readonly Column[],
  rows: readonly Record<Column, Cell>[],
): string {
  const records = rows.map(row =>
    header.map(column => {
      const cell = row[column];
      return typeof cell === 'string' ? addFormulaGuard(cell) : cell;
    }),
  );
  const text = Papa.unparse([header, ...records], {
    quotes: cell => OTHER_DELIMITERS.test(String(cell)),
  });
  return `${Papa.BYTE_ORDER_MARK}${text}\r\n`;
}

function joinNames(items: readonly ({ name: string } | undefined)[]): string {
  return joinCellValues(items.flatMap(item => item?.name ?? []));
}

function toDegreesCell(degrees: number): number {
  return Math.abs(degrees) < MIN_DEGREES ? 0 : degrees;
}

/** One row per place: the ranked ones, best first, then the others in the order in which they were added. */
export function formatPlacesCsv({
  places,
  ranking,
  lists,
}: ExportedDiary): string {
  const listsByPlaceId = new Map<string, PlaceList[]>();
  for (const list of lists) {
    list.placeIds.forEach(id => appendToGroup(listsByPlaceId, id, list));
  }
  const orderedPlaces = [...new Set([...ranking, ...places.keys()])].flatMap(
    id => places.get(id) ?? [],
  );
  return formatCsv(
    PLACES_CSV_HEADER,
    orderedPlaces.map((place, index) => {
      const rank = index < ranking.length ? index + 1 : null;
      return {
        Name: place.name,
        Status: STATUS_CELLS[place.status],
        Rank: rank,
        Score: rank && getScore(rank, ranking.length)?.toFixed(1),
        Category: CATEGORY_CELLS[place.category],
        Cuisines: joinCellValues(place.cuisines),
        Price: place.price,
        Area: place.areaName,
        Latitude: place.location && toDegreesCell(place.location.lat),
        Longitude: place.location && toDegreesCell(place.location.lng),
        Lists: joinNames(listsByPlaceId.get(place.id) ?? []),
        Visits: place.visitCount,
        'Last visit': place.lastVisitDate && getVisitDay(place.lastVisitDate),
        Note: place.note,
        'Source URL': place.sourceUrl,
        'Source ID': place.sourceRef,
        Added: place.createdAt,
        'Platemark ID': place.id,
      };
    }),
  );
}

/** One row per visit, in the order of `visits`, in each visit's own local time. */
export function formatVisitsCsv(
  { places, people }: ExportedDiary,
  visits: readonly Visit[],
): string {
  const peopleById = new Map(people.map(person => [person.id, person]));
  return formatCsv(
    VISITS_CSV_HEADER,
    visits.map(visit => ({
      Date: getVisitDay(visit.date),
      Time: visit.date.slice('YYYY-MM-DDT'.length, 'YYYY-MM-DDTHH:mm'.length),
      'Time zone': `UTC${visit.date.slice(-'+HH:mm'.length)}`,
      Place: places.get(visit.placeId)?.name,
      Area: places.get(visit.placeId)?.areaName,
      Dishes: joinNames(visit.dishes),
      'Order again': joinNames(visit.dishes.filter(dish => dish.again)),
      Companions: joinNames(visit.personIds.map(id => peopleById.get(id))),
      Spent: visit.spent === null ? null : (visit.spent / 100).toFixed(2),
      Currency: visit.spent === null ? null : visit.currency,
      Note: visit.note,
      Photos: visit.media.filter(item => item.kind === 'photo').length,
      Videos: visit.media.filter(item => item.kind === 'video').length,
      'Place ID': visit.placeId,
    })),
  );
}
