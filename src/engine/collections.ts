/** Groups in order of first appearance. Hermes has no `Map.groupBy`. */
export function groupByKey<Item>(
  items: readonly Item[],
  getKey: (item: Item) => string
): Map<string, Item[]> {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

export function sumBy<Item>(items: readonly Item[], getNumber: (item: Item) => number): number {
  return items.reduce((total, item) => total + getNumber(item), 0);
}

/** Replaces the record that has the same `id`, or appends `record`. */
export function upsertRecord<Item extends { id: string }>(
  records: readonly Item[],
  record: Item
): Item[] {
  if (!records.some(({ id }) => id === record.id)) return [...records, record];
  return records.map((existing) => (existing.id === record.id ? record : existing));
}

/** Orders by UTF-16 code unit, independent of locale. Suits ISO dates and IDs. */
export function compareStrings(left: string, right: string): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}

/** Returns the fields of `edited` whose primitive values differ from those of `original`. */
export function getChangedFields<Fields extends object>(
  original: Partial<Fields>,
  edited: Fields
): Partial<Fields> {
  const entries = Object.entries(edited).filter(
    ([key, value]) => value !== original[key as keyof Fields]
  );
  return Object.fromEntries(entries) as Partial<Fields>;
}

export function hasChangedFields<Fields extends object>(
  original: Partial<Fields>,
  edited: Fields
): boolean {
  return Object.keys(getChangedFields(original, edited)).length > 0;
}
