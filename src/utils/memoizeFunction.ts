/** Caches the results of the pure function `computeValue`. They are kept for as long as the returned function is. */
export function memoizeFunction<Key, Value>(
  computeValue: (key: Key) => Value,
): (key: Key) => Value {
  const values = new Map<Key, Value>();
  return (key) => {
    let value = values.get(key);
    if (value === undefined) {
      value = computeValue(key);
      values.set(key, value);
    }
    return value;
  };
}
