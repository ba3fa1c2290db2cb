import { findBuiltInCuisine } from '../cuisines';
import { memoizeByValue } from '../memoize';
import {
  MAX_CUISINE_LENGTH,
  PRICES,
  type Category,
  type PlaceStatus,
  type Price,
} from '../place';
import { toSingleLine } from '../shortenText';
import { toSearchKey } from '../text';

/** The key under which headers and tags are equal: ignores case, accents and word separators. */
export function toTermKey(term: string): string {
  return toSearchKey(term.replace(/[_\-.:?*]/g, ' '));
}

/** Builds a lookup from each value's comma-separated synonyms. */
export function createTermLookup<Value extends string>(
  synonyms: Record<Value, string>,
): (term: string) => Value | null {
  const valuesByKey = new Map<string, Value>();
  for (const value in synonyms) {
    for (const synonym of synonyms[value].split(',')) {
      valuesByKey.set(toTermKey(synonym), value);
    }
  }
  return memoizeByValue(term => valuesByKey.get(toTermKey(term)) ?? null);
}

/** Includes OpenStreetMap's amenity values and Beli's category codes. */
export const findCategory = createTermLookup<Category>({
  restaurant:
    'restaurant, restaurants, res, fast food, food court, ristorante, restaurante, ресторан',
  cafe: 'cafe, cafes, caffè, coffee, coffee shop, cof, tea, tea shop, bakery, bak, pastry, dessert, des, ice cream, кафе',
  bar: 'bar, bars, pub, biergarten, brewery, wine, wine bar, beer, cocktail, cocktails, cocktail bar, nightclub, бар',
});

const findCuisineBySynonym = createTermLookup({
  Bakery: 'bak, bread, pastry, boulangerie',
  Barbecue: 'bbq, barbeque',
  Burgers: 'burger, hamburger',
  Cocktails: 'cocktail, cocktail bar',
  Coffee: 'cof, coffee shop',
  Dessert: 'des, desserts, cake',
  'Ice cream': 'gelato, icecream',
  Italian: 'italien, italiano, italienisch',
  Japanese: 'japonais',
  Noodles: 'noodle',
  Nordic: 'scandinavian',
  Pizza: 'pizzeria, italian pizza',
  Salads: 'salad',
  Sandwiches: 'sandwich',
  Seafood: 'fish',
  Sichuan: 'szechuan',
  Steak: 'steak house, steakhouse',
  Tea: 'tea shop',
  Wine: 'wine bar',
});

/** Reads the name of a list or tag, such as Google's "Want to go". */
export const findListStatus = createTermLookup<PlaceStatus>({
  been: 'been, been there, visited, tried, already tried, déjà testé, testé, besucht, visité, visitado, visitato',
  want: `want, want to go, want to try, to try, to go, to visit, wishlist, not visited, not yet, à essayer, à tester, à visiter,
    envie d'y aller, möchte ich hin, quiero ir, quero ir, da visitare, da provare, хочу посетить, 行ってみたい`,
});

const findAnswerStatus = createTermLookup<PlaceStatus>({
  been: 'yes, y, true, 1, x, ✓, ✔, ✅, done, oui, ja, sí, sim, да',
  want: 'no, n, false, 0, non, nein, não, нет',
});

/** Reads a Status cell, or the yes or no of a Visited column. */
export function findStatus(cell: string): PlaceStatus | null {
  return findListStatus(cell) ?? findAnswerStatus(cell);
}

/** Returns the built-in cuisine that a tag such as `coffee_shop` or "🍕 Pizza" stands for. */
export const findCuisine = memoizeByValue((tag: string) => {
  const words = tag.replace(/[\p{Extended_Pictographic}\ufe0f_-]/gu, ' ');
  return findBuiltInCuisine(words) ?? findCuisineBySynonym(words);
});

/** Returns the built-in spelling of `tag`, else `tag` as the user's own cuisine: `sri_lankan` becomes "Sri lankan". */
export const toCuisine = memoizeByValue((tag: string) => {
  const words = tag.replaceAll('_', ' ').trim();
  return (
    findCuisine(tag) ??
    toSingleLine(
      words.charAt(0).toUpperCase() + words.slice(1),
      MAX_CUISINE_LENGTH,
    )
  );
});

/** Reads a level from 1 to 4, or as many currency symbols. */
export function parsePrice(cell: string): Price | null {
  const level = /^[$€£¥₽₩₹]+$/.test(cell)
    ? cell.length
    : Number(cell.normalize('NFKC').replace(',', '.'));
  return PRICES.find(price => price === level) ?? null;
}
