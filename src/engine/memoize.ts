/** Caches `calculateValue` by the key of its argument, for the lifetime of the returned function. */
export function memoizeByKey<Argument, Value>(
  getKey: (argument: Argument) => string | number,
  calculateValue: (argument: Argument) => Value
): (argument: Argument) => Value {
  const cache = new Map<string | number, Value>();
  return (argument) => {
    const key = getKey(argument);
    let value = cache.get(key);
    if (value === undefined) {
      value = calculateValue(argument);
      cache.set(key, value);
    }
    return value;
  };
}
