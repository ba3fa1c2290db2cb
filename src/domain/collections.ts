export function splitIntoChunks<Item>(
  items: readonly Item[],
  chunkSize: number,
): Item[][] {
  const chunks: Item[][] = [];
  for (let start = 0; start < items.length; start += chunkSize) {
    chunks.push(items.slice(start, start + chunkSize));
  }
  return chunks;
}

export function appendToGroup<Key, Item>(
  groups: Map<Key, Item[]>,
  key: Key,
  item: Item,
): void {
  const group = groups.get(key);
  if (group) {
    group.push(item);
  } else {
    groups.set(key, [item]);
  }
}

/** Groups `items` by key, keeping their order. Hermes has no `Map.groupBy`. */
export function groupByKey<Key, Item>(
  items: Iterable<Item>,
  getKey: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    appendToGroup(groups, getKey(item), item);
  }
  return groups;
}

/** Caches the result of `compute` for each immutable argument, for as long as the argument lives. */
export function memoizeByIdentity<
  Argument extends object,
  Value extends object,
>(compute: (argument: Argument) => Value): (argument: Argument) => Value {
  const cache = new WeakMap<Argument, Value>();
  return argument => {
    let value = cache.get(argument);
    if (!value) {
      value = compute(argument);
      cache.set(argument, value);
    }
    return value;
  };
}
