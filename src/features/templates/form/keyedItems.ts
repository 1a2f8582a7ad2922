/** `key` identifies an item of a form's list while the list is reordered. It is not stored. */
export interface KeyedItem {
  key: string;
}

/** Replaces a list of the form with the result of `getItems` for its latest value. */
export type UpdateItems<Item> = (getItems: (items: Item[]) => Item[]) => void;

let keyCount = 0;

export function createItemKey(): string {
  keyCount += 1;
  return `item-${keyCount}`;
}

/** The other items keep their identity, so that their memoized components do not render. */
export function patchItem<Item extends KeyedItem>(
  items: Item[],
  key: string,
  changes: Partial<NoInfer<Item>>,
): Item[] {
  return items.map((item) => (item.key === key ? { ...item, ...changes } : item));
}

export function moveItem<Item>(items: Item[], fromIndex: number, toIndex: number): Item[] {
  const movedItems = items.slice(fromIndex, fromIndex + 1);
  return items.toSpliced(fromIndex, 1).toSpliced(toIndex, 0, ...movedItems);
}
