import { MS_PER_DAY } from '../../src/domain/calendar';
import type { Comparison } from '../../src/domain/comparison';
import type { Person } from '../../src/domain/person';
import type { PlaceRecord } from '../../src/domain/place';
import type { PlaceList } from '../../src/domain/placeList';
import type { Media, Visit } from '../../src/domain/visit';
import {
  createRandom,
  getCyclicItem,
  pickItem,
  shuffleItems,
  type Random,
} from '../random';
import {
  generateId,
  generateNote,
  generatePlace,
  pickSkewedItem,
  pickSkewedItems,
} from './generatePlace';
import {
  HOME_CITY,
  LIST_NAMES,
  OTHER_CITIES,
  PERSON_NAMES,
  type City,
} from './vocabulary';

export const LARGE_PLACE_COUNT = 5000;
const VISITS_PER_PLACE = 4;

const HISTORY_MS = 10 * 365 * MS_PER_DAY;
const PLACES_PER_PERSON = 50;
const PLACES_PER_LIST = 100;
const COMPARISONS_PER_RANK = 8;

export interface GeneratedDiary {
  places: PlaceRecord[];
  /** Best first. */
  ranking: string[];
  comparisons: Comparison[];
  visits: Visit[];
  people: Person[];
  lists: PlaceList[];
}

function generateItems<Item>(
  length: number,
  generateItem: (index: number) => Item,
): Item[] {
  return Array.from({ length }, (_, index) => generateItem(index));
}

function generatePhoto(random: Random): Media {
  const id = generateId(random);
  return {
    id,
    kind: 'photo',
    fileName: `${id}.jpg`,
    thumbnailFileName: `${id}-thumbnail.jpg`,
    width: 2048,
    height: 1536,
    durationSec: null,
  };
}

function generateVisit(
  random: Random,
  { place, city }: { place: PlaceRecord; city: City },
  people: readonly Person[],
  createdAt: string,
): Visit {
  const { language } = city;
  return {
    id: generateId(random),
    placeId: place.id,
    date: `${createdAt.slice(0, 19)}${city.utcOffset}`,
    dishes: pickSkewedItems(random, language.dishes, 4).map(name => ({
      name,
      again: random() < 0.4,
    })),
    personIds: pickSkewedItems(random, people, 3).map(person => person.id),
    spent: random() < 0.7 ? 500 + Math.floor(random() * 15_000) : null,
    currency: city.currency,
    note: generateNote(random, language),
    media: generateItems(Math.floor(random() ** 2 * 4), () =>
      generatePhoto(random),
    ),
    createdAt,
  };
}

/** Ten years up to `now`, with half of the places in one city. The same arguments give the same diary. */
export function generateDiary(
  placeCount: number,
  seed: number,
  now: Date,
): GeneratedDiary {
  const random = createRandom(seed);
  const getTimestamp = (fraction: number) =>
    new Date(
      now.getTime() - MS_PER_DAY - (1 - fraction) * HISTORY_MS,
    ).toISOString();
  const createdAt = getTimestamp(0);
  const createName = (names: string[], index: number) =>
    `${getCyclicItem(names, index)} ${Math.floor(index / names.length) + 1}`;

  const entries = generateItems(placeCount, index => {
    const city = random() < 0.5 ? HOME_CITY : pickItem(random, OTHER_CITIES);
    const place = generatePlace(random, city, getTimestamp(index / placeCount));
    return { place, city };
  });
  const places = entries.map(({ place }) => place);
  const beenEntries = shuffleItems(
    random,
    entries.filter(({ place }) => place.status === 'been'),
  );
  const people = generateItems(placeCount / PLACES_PER_PERSON, index => ({
    id: generateId(random),
    name: createName(PERSON_NAMES, index),
    createdAt,
  }));
  const ranking = shuffleItems(random, beenEntries)
    .filter(() => random() < 0.97)
    .map(({ place }) => place.id);
  const visitCount = placeCount * VISITS_PER_PLACE;

  return {
    places,
    people,
    ranking,
    comparisons: ranking.flatMap(winnerId =>
      generateItems(COMPARISONS_PER_RANK, () => ({
        id: generateId(random),
        winnerId,
        loserId: pickItem(random, ranking),
        tie: false,
        at: createdAt,
      })).filter(({ loserId }) => loserId !== winnerId),
    ),
    visits: generateItems(visitCount, index =>
      generateVisit(
        random,
        pickSkewedItem(random, beenEntries),
        people,
        getTimestamp(index / visitCount),
      ),
    ),
    // The last list holds a tenth of the places, as an imported one can.
    lists: generateItems(placeCount / PLACES_PER_LIST, index => ({
      id: generateId(random),
      name: createName(LIST_NAMES, index),
      placeIds: shuffleItems(random, places)
        .slice(
          0,
          index === placeCount / PLACES_PER_LIST - 1 ? placeCount / 10 : 25,
        )
        .map(place => place.id),
      createdAt,
    })),
  };
}
