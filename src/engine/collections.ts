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
