/** Gives a function that makes the map show exactly the items that it is given, redrawing none that stays. */
export function createReconciler<Item>(
  draw: (item: Item) => { remove(): unknown },
): (items: readonly Item[]) => void {
  const shown = new Map<Item, { remove(): unknown }>();
  return (items) => {
    const missing = new Set(items);
    for (const [item, layer] of shown) {
      if (missing.delete(item)) continue;
      layer.remove();
      shown.delete(item);
    }
    for (const item of missing) shown.set(item, draw(item));
  };
}
