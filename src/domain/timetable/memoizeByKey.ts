/** Returns a version of `computeValue` that computes the value of each key once. */
export function memoizeByKey<Key, Value>(computeValue: (key: Key) => Value): (key: Key) => Value {
  const cache = new Map<Key, Value>();
  return (key) => {
    const cachedValue = cache.get(key);
    if (cachedValue !== undefined) return cachedValue;
    const value = computeValue(key);
    cache.set(key, value);
    return value;
  };
}
