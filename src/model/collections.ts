export function getUniqueValues<Value>(values: readonly Value[]): Value[] {
  return [...new Set(values)];
}

export function hasDuplicates(values: readonly unknown[]): boolean {
  return new Set(values).size < values.length;
}

export function sumValues(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

/** Returns `values` without `value` if it is present, otherwise with `value` appended. */
export function toggleValue<Value>(values: readonly Value[], value: Value): Value[] {
  return values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
}

/** Replaces the item that has the id of `newItem`, or appends `newItem` when there is none. */
export function upsertById<Item extends { id: string }>(
  items: readonly Item[],
  newItem: Item,
): Item[] {
  if (!items.some((item) => item.id === newItem.id)) return [...items, newItem];
  return items.map((item) => (item.id === newItem.id ? newItem : item));
}
