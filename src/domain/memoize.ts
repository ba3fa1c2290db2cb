const MAX_CACHE_SIZE = 1000;

/** Caches the result of `compute` for texts that repeat, such as the terms of an imported file. */
export function memoizeByText<Value extends string | null>(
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

/** Caches the result of `compute` for each number, for as long as the returned function lives. */
export function memoizeByNumber<Value extends object>(
  compute: (key: number) => Value,
): (key: number) => Value {
  const cache = new Map<number, Value>();
  return key => {
    let value = cache.get(key);
    if (!value) {
      value = compute(key);
      cache.set(key, value);
    }
    return value;
  };
}
