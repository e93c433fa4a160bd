/** Returns a function that finds an item of `items` by id and throws for an unknown id. */
export function createLookup(itemType, items) {
  const itemsById = new Map(items.map((item) => [item.id, item]));
  return (id) => {
    if (!itemsById.has(id)) {
      throw new Error(`Unknown ${itemType} id "${id}"`);
    }
    return itemsById.get(id);
  };
}
