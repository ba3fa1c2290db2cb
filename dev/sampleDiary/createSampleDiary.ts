import dayjs, { type Dayjs } from 'dayjs';
import type { Category, Price } from '../../src/domain/place';
import { toVisitDate } from '../../src/domain/visitDate';
import { DEFAULT_COORDINATES } from '../fakes/geolocation';
import { createRandom, pickItem, type Random } from '../random';
import type { DiarySeed, PlaceSeed, VisitSeed } from './diarySeed';
import type { FoodName } from './images/foods';
import { MENUS } from './menus';
import {
  NAMES_WITHOUT_PHOTOS,
  PLACE_NOTES,
  RANKED_PLACE_ROWS,
  SAMPLE_LISTS,
  UNRANKED_PLACE_ROWS,
  WANT_PLACE_ROWS,
  type PlaceRow,
} from './places';

const HISTORY_DAY_COUNT = 730;
const MAX_PHOTO_COUNT = 3;
/** Only the best places have several photos per visit, which keeps the seeding fast. */
const MULTI_PHOTO_RANK_COUNT = 10;

/** Relative odds of eating out, from Sunday and from January. */
const WEEKDAY_WEIGHTS = [2, 1, 1, 1, 2, 4, 4];
const MONTH_WEIGHTS = [2, 2, 2, 2, 4, 3, 3, 2, 2, 3, 2, 3];
const LAST_YEAR_WEIGHT = 2;

const VISIT_HOURS: Record<Category, number> = {
  cafe: 9,
  restaurant: 18,
  bar: 20,
};
const DOLLARS_PER_PERSON: Record<Price, number> = {
  1: 11,
  2: 24,
  3: 42,
  4: 80,
};

const COMPANION_GROUPS = [
  [],
  ['Maya'],
  ['Maya'],
  ['Maya'],
  ['Maya', 'Theo'],
  ['Theo'],
  ['Priya'],
  ['Priya', 'Jonas'],
  ['Mum', 'Dad'],
  ['Inés'],
];

const VISIT_NOTES = [
  'Window table. Stayed far longer than planned.',
  'Twenty minutes in the queue, and worth every one.',
  'Even better than last time.',
  'Sat at the counter and watched them work.',
  'Loud on a busy night. Ask for the back room.',
  'Ordered too much again. No regrets.',
  'Came in out of the rain and got the last two seats.',
  'Service was slow, but they made up for it.',
];

/** The days before `today`, each repeated in proportion to its odds. */
function listWeightedDays(today: Dayjs): Dayjs[] {
  return Array.from({ length: HISTORY_DAY_COUNT }, (_, index) => {
    const day = today.subtract(index + 1, 'day');
    const weight =
      (WEEKDAY_WEIGHTS[day.day()] ?? 1) *
      (MONTH_WEIGHTS[day.month()] ?? 1) *
      (day.year() === today.year() - 1 ? LAST_YEAR_WEIGHT : 1);
    return Array<Dayjs>(weight).fill(day);
  }).flat();
}

function createVisit(
  random: Random,
  [name, cuisine, price]: PlaceRow,
  day: Dayjs,
  maxPhotoCount: number,
): VisitSeed {
  const { category } = MENUS[cuisine];
  const menu = Object.entries<FoodName>(MENUS[cuisine].dishes);
  const order = menu.filter((_, index) => index === 0 || random() < 0.65);
  const companions = pickItem(random, COMPANION_GROUPS);
  const dollars =
    DOLLARS_PER_PERSON[price] * (companions.length + 1) * (0.8 + random() / 2);
  const minuteOfDay =
    VISIT_HOURS[category] * 60 + 15 * Math.floor(random() * 9);
  const photoCount = NAMES_WITHOUT_PHOTOS.includes(name) ? 0 : maxPhotoCount;
  return {
    date: toVisitDate(day.add(minuteOfDay, 'minute').toDate()),
    dishes: order.map(([dishName], index) => ({
      name: dishName,
      again: index === 0 || random() < 0.3,
    })),
    companions,
    spent: random() < 0.9 ? Math.round(dollars * 4) * 25 : undefined,
    note: random() < 0.5 ? pickItem(random, VISIT_NOTES) : '',
    photos: order.slice(0, photoCount).map(([, foodName]) => foodName),
  };
}

function createPlace(row: PlaceRow, createdAt: Dayjs): PlaceSeed {
  const [name, cuisine, price, area, lat, lng] = row;
  return {
    name,
    category: MENUS[cuisine].category,
    cuisines: [cuisine],
    price,
    location: { lat, lng },
    areaName: `${area}, Chicago`,
    note: PLACE_NOTES[name] ?? '',
    createdAt: createdAt.toISOString(),
  };
}

function createVisitedPlace(
  random: Random,
  row: PlaceRow,
  days: Dayjs[],
  maxPhotoCount: number,
): PlaceSeed {
  const firstDay = dayjs(Math.min(...days.map(Number)));
  return {
    ...createPlace(row, firstDay),
    visits: days.map(day => createVisit(random, row, day, maxPhotoCount)),
  };
}

/** 55 invented places in Chicago and 150 visits in the two years before `now`. */
export function createSampleDiary(now: Date): DiarySeed {
  const random = createRandom(1);
  const today = dayjs(now).startOf('day');
  const weightedDays = listWeightedDays(today);

  const rankedPlaces = RANKED_PLACE_ROWS.map((row, rankIndex) => {
    const [, , , , , , visitCount = 0] = row;
    const days = Array.from({ length: visitCount }, () =>
      pickItem(random, weightedDays),
    );
    const photoCount = rankIndex < MULTI_PHOTO_RANK_COUNT ? MAX_PHOTO_COUNT : 1;
    return createVisitedPlace(random, row, days, photoCount);
  });
  const unrankedPlaces = UNRANKED_PLACE_ROWS.map((row, index) => {
    const day = today.subtract(1 + 3 * index, 'day');
    return createVisitedPlace(random, row, [day], 2);
  });
  const wantPlaces = WANT_PLACE_ROWS.map((row, index) =>
    createPlace(row, today.subtract(3 + 11 * index, 'day')),
  );
  const placeWithoutPin: PlaceSeed = {
    name: 'Pierogi Comet',
    cuisines: ['Polish'],
    location: null,
    locationHint: { lat: 41.9345, lng: -87.7165 },
    note: 'Theo’s tip. Somewhere on Milwaukee Avenue.',
    createdAt: today.subtract(9, 'day').toISOString(),
  };

  return {
    rankedPlaces,
    places: [...unrankedPlaces, ...wantPlaces, placeWithoutPin],
    lists: SAMPLE_LISTS,
    settings: { mapCamera: { center: DEFAULT_COORDINATES, zoom: 13.6 } },
  };
}
