const MAX_CACHE_SIZE = 1000;

/** Caches the result of `compute` for up to `MAX_CACHE_SIZE` keys. A full cache is cleared. */
export function memoizeByValue<
  Key extends string | number,
  Value extends object | string | null,
>(compute: (key: Key) => Value): (key: Key) => Value {
  const cache = new Map<Key, Value>();
  return key => {
    let value = cache.get(key);
    if (value === undefined) {
      if (cache.size === MAX_CACHE_SIZE) {
        cache.clear();
      }
      value = compute(key);
      cache.set(key, value);
    }
    return value;
  };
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
