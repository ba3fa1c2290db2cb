/** Returns numbers in [0, 1), like `Math.random`. */
export type Random = () => number;

const MODULUS = 2 ** 31 - 1;

/** The Park-Miller generator, so that one `seed` always gives the same sequence. */
export function createRandom(seed: number): Random {
  let state = ((seed + 1) * 987_654_321) % MODULUS;
  return () => {
    state = (state * 48_271) % MODULUS;
    return state / MODULUS;
  };
}

/** Returns the item at `index`, wrapping around the end of `items`. */
export function getCyclicItem<Item>(items: readonly Item[], index: number) {
  const item = items[index % items.length];
  if (item === undefined) {
    throw new RangeError('items is empty.');
  }
  return item;
}

export function pickItem<Item>(random: Random, items: readonly Item[]): Item {
  return getCyclicItem(items, Math.floor(random() * items.length));
}

export function shuffleItems<Item>(
  random: Random,
  items: readonly Item[],
): Item[] {
  return items
    .map(item => ({ item, key: random() }))
    .sort((first, second) => first.key - second.key)
    .map(({ item }) => item);
}
