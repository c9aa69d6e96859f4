/** Compares by code unit, which is chronological order for dates, times and UTC instants. */
export function compareStrings(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

/** Returns a stably sorted copy, ascending by `getKey`. Hermes lacks `toSorted`. */
export function sortBy<Item>(items: readonly Item[], getKey: (item: Item) => string): Item[] {
  return [...items].sort((first, second) => compareStrings(getKey(first), getKey(second)));
}

/** A faster `lists.flat()` for a few long lists. Each list is an argument on the call stack. */
export function concatLists<Item>(lists: readonly (readonly Item[])[]): Item[] {
  return ([] as Item[]).concat(...lists);
}

/** Groups in insertion order. Hermes lacks `Map.groupBy`. */
export function groupBy<Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

export function indexById<Item extends { id: string }>(items: readonly Item[]): Map<string, Item> {
  return new Map(items.map((item) => [item.id, item]));
}

/** Returns the first matching item, consuming `items` only that far. */
export function findFirst<Item>(
  items: Iterable<Item>,
  isMatch: (item: Item) => boolean,
): Item | undefined {
  for (const item of items) {
    if (isMatch(item)) return item;
  }
  return undefined;
}

export function sumCounts(counts: readonly number[]): number {
  return counts.reduce((total, count) => total + count, 0);
}
