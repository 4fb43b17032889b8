/** Collects items, and passes them to `flush` in one array when `defer` calls back. */
export function createBatcher<Item>(
  flush: (items: Item[]) => void,
  defer: (callback: () => void) => void,
): (item: Item) => void {
  const items: Item[] = [];
  return item => {
    items.push(item);
    if (items.length === 1) {
      defer(() => flush(items.splice(0)));
    }
  };
}
