import KDBush from 'kdbush';

import { boxAround, splitAtAntimeridian } from '@/lib/geo/box';
import { distanceM, type Position } from '@/lib/geo/sphere';

type Grouped = Position & { group: string };

/** Finds the wanted items of a place's own group that lie within the radius, nearest first. */
export function indexNearby<Item extends Grouped>(
  items: Item[],
  radiusM: number,
): (place: Grouped, isWanted: (item: Item) => boolean) => Item[] {
  const index = new KDBush(items.length);
  for (const { lat, lon } of items) index.add(lon, lat);
  index.finish();

  return (place, isWanted) => {
    const found: { item: Item; at: number; metres: number }[] = [];
    for (const { west, south, east, north } of splitAtAntimeridian(boxAround(place, radiusM))) {
      for (const at of index.range(west, south, east, north)) {
        const item = items[at];
        if (item?.group !== place.group || !isWanted(item)) continue;
        const metres = distanceM(place, item);
        if (metres <= radiusM) found.push({ item, at, metres });
      }
    }
    return found.sort((a, b) => a.metres - b.metres || a.at - b.at).map(({ item }) => item);
  };
}
