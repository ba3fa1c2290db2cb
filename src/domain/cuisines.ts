import type { PlaceDraft } from './place';
import { toMatchKey } from './text';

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

/** Returns the built-in spelling of `name`, or null for a user's own cuisine. */
export function findBuiltInCuisine(name: string): string | null {
  return builtInCuisinesByKey.get(toMatchKey(name))?.name ?? null;
}

export function getCuisineEmoji(cuisine: string): string {
  return (
    builtInCuisinesByKey.get(toMatchKey(cuisine))?.emoji ??
    CATEGORY_EMOJI.restaurant
  );
}

/** The emoji of the first built-in cuisine of `place`, else that of its category. */
export function getPlaceEmoji(
  place: Pick<PlaceDraft, 'cuisines' | 'category'>,
): string {
  for (const cuisine of place.cuisines) {
    const builtIn = builtInCuisinesByKey.get(toMatchKey(cuisine));
    if (builtIn) {
      return builtIn.emoji;
    }
  }
  return CATEGORY_EMOJI[place.category];
}
