interface Identified {
  id: string;
}

/** Replaces the item with the same id, or adds `item` at the start. */
export function upsertById<Item extends Identified>(
  items: Item[],
  item: Item,
): Item[] {
  return items.some(({id}) => id === item.id)
    ? items.map(existingItem =>
        existingItem.id === item.id ? item : existingItem,
      )
    : [item, ...items];
}

export function removeById<Item extends Identified>(
  items: Item[],
  id: string,
): Item[] {
  return items.filter(item => item.id !== id);
}
