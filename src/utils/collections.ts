/** Groups `items` by key and keeps their order within each group. */
export function groupItems<Item, Key>(
  items: Item[],
  getKey: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) {
      group.push(item);
    } else {
      groups.set(key, [item]);
    }
  }
  return groups;
}

export function groupByEmployee<Item extends { employeeId: string }>(
  items: Item[],
): Map<string, Item[]> {
  return groupItems(items, ({ employeeId }) => employeeId);
}

export function mapValues<Key, Value, Result>(
  map: Map<Key, Value>,
  mapValue: (value: Value) => Result,
): Map<Key, Result> {
  return new Map(Array.from(map, ([key, value]) => [key, mapValue(value)]));
}

export function splitIntoBatches<Item>(
  items: Item[],
  batchSize: number,
): Item[][] {
  return Array.from(
    { length: Math.ceil(items.length / batchSize) },
    (_, index) => items.slice(index * batchSize, (index + 1) * batchSize),
  );
}

export function sumValues<Item>(
  items: Item[],
  getValue: (item: Item) => number,
): number {
  return items.reduce((total, item) => total + getValue(item), 0);
}
