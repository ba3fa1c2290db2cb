import { BUILT_IN_CUISINES, createCuisinePredicate } from './cuisines';
import type { Category } from './place';
import { removeDuplicateNames, toSearchKey } from './text';

const MAX_SUGGESTION_COUNT = 12;

const TYPICAL_CUISINES: Record<Category, string[]> = {
  restaurant: ['Italian', 'Japanese', 'Mexican', 'Chinese', 'Indian', 'Pizza'],
  cafe: ['Coffee', 'Bakery', 'Brunch', 'Dessert', 'Tea'],
  bar: ['Cocktails', 'Wine', 'Beer', 'Tapas'],
};

interface CuisineQuery {
  text: string;
  category: Category;
  selectedCuisines: readonly string[];
  /** The cuisines in the diary, most common first. */
  usedCuisines: readonly string[];
}

/** Unselected cuisines that contain `text`, those that start with it first. */
export function suggestCuisines({
  text,
  category,
  selectedCuisines,
  usedCuisines,
}: CuisineQuery): string[] {
  const typicalCuisines = TYPICAL_CUISINES[category];
  const preferredCuisines =
    category === 'restaurant'
      ? [...usedCuisines, ...typicalCuisines]
      : [...typicalCuisines, ...usedCuisines];
  const isSelected = createCuisinePredicate(selectedCuisines);
  const textKey = toSearchKey(text);
  const matches = [...preferredCuisines, ...BUILT_IN_CUISINES].filter(
    name => !isSelected(name) && toSearchKey(name).includes(textKey),
  );
  const prefixMatches = matches.filter(name =>
    toSearchKey(name).startsWith(textKey),
  );
  return removeDuplicateNames([...prefixMatches, ...matches]).slice(
    0,
    MAX_SUGGESTION_COUNT,
  );
}
