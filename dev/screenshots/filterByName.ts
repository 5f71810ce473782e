/** Keeps the items that have one of `filters` among their names, or all if there is no filter. */
export function filterByName<Item>(
  items: Item[],
  filters: string[],
  listNames: (item: Item) => string[],
): Item[] {
  const knownNames = new Set(items.flatMap(listNames));
  const unknownFilter = filters.find(filter => !knownNames.has(filter));
  if (unknownFilter !== undefined) {
    throw new Error(`filter=${unknownFilter} matches nothing. See --help.`);
  }
  if (filters.length === 0) return items;
  return items.filter(item => listNames(item).some(name => filters.includes(name)));
}
