import { memoizeByValue } from './memoize';
import type { PlaceDraft } from './place';
import { removeDuplicateNames, toMatchKey } from './text';

/** The built-in cuisines and their emoji. Users can add any other name. */
const CUISINE_EMOJI = {
  American: '🍔',
  Argentinian: '🥩',
  Asian: '🥢',
  Bakery: '🥐',
  Barbecue: '🍖',
  Beer: '🍺',
  Brazilian: '🥩',
  Breakfast: '🥞',
  British: '🥧',
  Brunch: '🍳',
  'Bubble tea': '🧋',
  Burgers: '🍔',
  Caribbean: '🍍',
  Chicken: '🍗',
  Chinese: '🥡',
  Cocktails: '🍸',
  Coffee: '☕',
  Dessert: '🍰',
  'Dim sum': '🥟',
  Ethiopian: '🫓',
  Filipino: '🍢',
  French: '🥖',
  Georgian: '🥟',
  German: '🥨',
  Greek: '🫒',
  'Ice cream': '🍨',
  Indian: '🍛',
  Indonesian: '🍢',
  Italian: '🍝',
  Japanese: '🍱',
  Kebab: '🥙',
  Korean: '🍲',
  Lebanese: '🧆',
  Mediterranean: '🫒',
  Mexican: '🌮',
  'Middle Eastern': '🧆',
  Moroccan: '🥘',
  Noodles: '🍜',
  Nordic: '🐟',
  Peruvian: '🍋',
  Pizza: '🍕',
  Polish: '🥟',
  Portuguese: '🐙',
  Ramen: '🍜',
  Salads: '🥗',
  Sandwiches: '🥪',
  Seafood: '🦞',
  Sichuan: '🌶️',
  Spanish: '🥘',
  Steak: '🥩',
  Sushi: '🍣',
  Tapas: '🍤',
  Tea: '🍵',
  Thai: '🥥',
  Turkish: '🥙',
  Vegan: '🌱',
  Vegetarian: '🥦',
  Vietnamese: '🍜',
  Wine: '🍷',
};

const CATEGORY_EMOJI = { restaurant: '🍽️', cafe: '☕', bar: '🍸' };

export const BUILT_IN_CUISINES = Object.keys(CUISINE_EMOJI);

const builtInCuisinesByKey = new Map(
  Object.entries(CUISINE_EMOJI).map(([name, emoji]) => [
    toMatchKey(name),
    { name, emoji },
  ]),
);

/** The match key of a cuisine, cached because filters compare it for every place. */
export const getCuisineKey = memoizeByValue(toMatchKey);

/** Returns a predicate for the cuisines that equal one of `cuisines` in any spelling. */
export function createCuisinePredicate(
  cuisines: readonly string[],
): (cuisine: string) => boolean {
  const keys = new Set(cuisines.map(getCuisineKey));
  return cuisine => keys.has(getCuisineKey(cuisine));
}

/** Returns the built-in spelling of `name`, or null for a user's own cuisine. */
export function findBuiltInCuisine(name: string): string | null {
  return builtInCuisinesByKey.get(getCuisineKey(name))?.name ?? null;
}

/** Gives built-in cuisines their built-in spelling and removes repeats. */
export function normalizeCuisines(cuisines: readonly string[]): string[] {
  return removeDuplicateNames(
    cuisines.map(name => findBuiltInCuisine(name) ?? name),
  );
}

/** On Hermes, each call of `localeCompare` constructs a native collator. */
const collator = new Intl.Collator();

/** The distinct cuisines of `places` with the number of places that have each, most common first. */
export function countCuisines(
  places: readonly Pick<PlaceDraft, 'cuisines'>[],
): { name: string; placeCount: number }[] {
  const countsByKey = new Map<string, { name: string; placeCount: number }>();
  for (const place of places) {
    for (const name of place.cuisines) {
      const key = getCuisineKey(name);
      const count = countsByKey.get(key) ?? { name, placeCount: 0 };
      count.placeCount += 1;
      countsByKey.set(key, count);
    }
  }
  return [...countsByKey.values()].sort(
    (first, second) =>
      second.placeCount - first.placeCount ||
      collator.compare(first.name, second.name),
  );
}

export function getCuisineEmoji(cuisine: string): string {
  return (
    builtInCuisinesByKey.get(getCuisineKey(cuisine))?.emoji ??
    CATEGORY_EMOJI.restaurant
  );
}

/** The emoji of the first built-in cuisine of `place`, else that of its category. */
export function getPlaceEmoji(
  place: Pick<PlaceDraft, 'cuisines' | 'category'>,
): string {
  for (const cuisine of place.cuisines) {
    const builtIn = builtInCuisinesByKey.get(getCuisineKey(cuisine));
    if (builtIn) {
      return builtIn.emoji;
    }
  }
  return CATEGORY_EMOJI[place.category];
}
