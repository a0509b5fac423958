import { distanceM, type Position } from '@/lib/geo/sphere';

interface Measured<Item> {
  item: Item;
  distanceM: number;
}

/** Nearest first. */
export function byDistance<Item extends Position>(
  items: readonly Item[],
  origin: Position,
): Measured<Item>[] {
  return items
    .map((item) => ({ item, distanceM: distanceM(origin, item) }))
    .sort((a, b) => a.distanceM - b.distanceM);
}
