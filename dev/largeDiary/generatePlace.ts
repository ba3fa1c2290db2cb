import { v4 as createUuid } from 'uuid';
import { BUILT_IN_CUISINES } from '../../src/domain/cuisines';
import { CATEGORIES, PRICES, type PlaceRecord } from '../../src/domain/place';
import { getCyclicItem, pickItem, type Random } from '../random';
import type { City, Language } from './vocabulary';

const CITY_RADIUS_DEGREES = 0.09;

export function generateId(random: Random): string {
  return createUuid({
    random: Uint8Array.from({ length: 16 }, () => random() * 256),
  });
}

/** Picks early items more often than late ones, as people repeat their favourites. */
export function pickSkewedItem<Item>(
  random: Random,
  items: readonly Item[],
): Item {
  return getCyclicItem(items, Math.floor(random() ** 2 * items.length));
}

/** Up to `maxCount` distinct items. */
export function pickSkewedItems<Item>(
  random: Random,
  items: readonly Item[],
  maxCount: number,
): Item[] {
  const length = Math.floor(random() * (maxCount + 1));
  return [
    ...new Set(Array.from({ length }, () => pickSkewedItem(random, items))),
  ];
}

/** 40% are empty, 57% have 1 to 3 sentences and 3% have 25. */
export function generateNote(random: Random, language: Language): string {
  const kind = random();
  if (kind < 0.4) {
    return '';
  }
  const length = kind < 0.97 ? 1 + Math.floor(random() * 3) : 25;
  return Array.from({ length }, () =>
    pickItem(random, language.sentences),
  ).join(' ');
}

export function generatePlace(
  random: Random,
  city: City,
  createdAt: string,
): PlaceRecord {
  const { firstWords, secondWords } = city.language;
  const words = [pickItem(random, firstWords), pickItem(random, secondWords)];
  if (random() < 0.5) {
    words.push('&', pickItem(random, secondWords));
  }
  const createOffset = () => (random() - random()) * CITY_RADIUS_DEGREES;
  const location = {
    lat: city.center.lat + createOffset(),
    lng: city.center.lng + createOffset(),
  };
  const hasPin = random() < 0.98;
  const sourceId = random() < 0.4 ? Math.floor(random() * 1e15) : null;
  return {
    id: generateId(random),
    name: words.join(' '),
    location: hasPin ? location : null,
    locationHint: null,
    category: pickSkewedItem(random, CATEGORIES),
    cuisines: [
      ...new Set([
        pickItem(random, BUILT_IN_CUISINES),
        ...pickSkewedItems(random, BUILT_IN_CUISINES, 1),
      ]),
    ],
    price: random() < 0.85 ? pickItem(random, PRICES) : null,
    status: random() < 0.7 ? 'been' : 'want',
    areaName: hasPin ? `${pickItem(random, city.areas)}, ${city.name}` : null,
    sourceRef: sourceId ? `google:${sourceId}` : null,
    sourceUrl: sourceId ? `https://maps.google.com/?cid=${sourceId}` : null,
    avatar: null,
    note: generateNote(random, city.language),
    createdAt,
    updatedAt: createdAt,
  };
}
