const MAX_CACHE_SIZE = 1000;

/** Caches the results of `compute`, because a file repeats the same few terms in thousands of rows. */
export function memoize<Value extends string | null>(
  compute: (text: string) => Value,
): (text: string) => Value {
  const cache = new Map<string, Value>();
  return text => {
    let value = cache.get(text);
    if (value === undefined) {
      if (cache.size === MAX_CACHE_SIZE) {
        cache.clear();
      }
      value = compute(text);
      cache.set(text, value);
    }
    return value;
  };
}
